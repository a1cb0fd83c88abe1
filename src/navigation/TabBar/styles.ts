import {StyleSheet} from 'react-native';
import {colors, radii, shadows, TAB_BAR_HEIGHT} from 'theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 36,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.selectedBorder,
    boxShadow: shadows.primaryGlow,
  },
});
