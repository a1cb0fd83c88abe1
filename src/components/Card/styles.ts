import {StyleSheet} from 'react-native';
import {colors, radii, shadows} from 'theme';

export const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  glow: {borderColor: colors.liveBorder, boxShadow: shadows.liveGlow},
});
