import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, shadows, spacing} from 'theme';

const COMPOSE_BUTTON_HEIGHT = 52;

export const styles = StyleSheet.create({
  sorts: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  // The last card and the footer's Retry scroll clear of the compose button.
  list: {paddingBottom: COMPOSE_BUTTON_HEIGHT + spacing.sm},
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  // Opaque, so that no card shows through the pressed or disabled button.
  composeFrame: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.control,
    boxShadow: shadows.overlay,
  },
  composeButton: {
    height: COMPOSE_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
  },
});
