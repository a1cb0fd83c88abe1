export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radii = {
  small: 8,
  control: 12,
  card: 18,
  sheet: 24,
  full: 999,
} as const;

export const SCREEN_MARGIN = spacing.lg;
export const TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 58;
