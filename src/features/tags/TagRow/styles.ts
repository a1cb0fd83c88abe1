import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', gap: 3},
  segment: {
    width: 14,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.connector,
  },
  filledSegment: {backgroundColor: colors.highlight},
  meterText: {marginLeft: spacing.xs},
});
