import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  compactInput: {minHeight: 48},
  // Longer text scrolls inside the field, which keeps the caret above the keyboard.
  bodyInput: {maxHeight: 200},
  options: {gap: spacing.md},
  lockedOption: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  images: {flexDirection: 'row', gap: spacing.sm},
  imageTile: {width: '23.5%', flexShrink: 1, aspectRatio: 1},
  addImageTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.mutedText,
    backgroundColor: colors.card,
  },
  uploadError: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.selectedFill,
  },
  uploadErrorText: {flex: 1},
});
