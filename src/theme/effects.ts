import {colors} from './colors';

export interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

export const gradients = {
  primary: [
    {offset: 0, color: '#E22A32'},
    {offset: 1, color: '#A5121A'},
  ],
  highlight: [
    {offset: 0, color: '#FBE7B2'},
    {offset: 1, color: '#C5972F'},
  ],
  redTint: [
    {offset: 0, color: colors.primary, opacity: 0.22},
    {offset: 0.7, color: colors.primary, opacity: 0},
  ],
  glow: [
    {offset: 0, color: colors.glow, opacity: 0.28},
    {offset: 0.5, color: colors.glow, opacity: 0.1},
    {offset: 1, color: colors.glow, opacity: 0},
  ],
  /** Keeps white text readable on the lower half of any picture. */
  imageScrim: [
    {offset: 0.15, color: colors.background, opacity: 0},
    {offset: 0.55, color: colors.background, opacity: 0.68},
    {offset: 1, color: colors.background, opacity: 0.94},
  ],
  /** Keeps a white label readable at the start of a tile's picture. */
  tileScrim: [
    {offset: 0, color: colors.background, opacity: 0.8},
    {offset: 1, color: colors.background, opacity: 0.3},
  ],
  /** Blends the lower edge of a picture into its card, behind the first line of a headline. */
  cardScrim: [
    {offset: 0.42, color: colors.card, opacity: 0},
    {offset: 0.58, color: colors.card, opacity: 0.2},
    {offset: 0.76, color: colors.card, opacity: 0.66},
    {offset: 0.99, color: colors.card},
  ],
  /** Dims a header picture and blends its lower edge into the screen. */
  headerScrim: [
    {offset: 0, color: colors.background, opacity: 0.55},
    {offset: 0.6, color: colors.background, opacity: 0.76},
    {offset: 1, color: colors.background},
  ],
  /** Blends the upper and lower edges of a picture into the screen. */
  edgeScrim: [
    {offset: 0.02, color: colors.background},
    {offset: 0.4, color: colors.background, opacity: 0.5},
    {offset: 0.65, color: colors.background, opacity: 0.5},
    {offset: 0.98, color: colors.background},
  ],
} satisfies Record<string, GradientStop[]>;

export type GradientName = keyof typeof gradients;

export const shadows = {
  liveGlow: '0 4px 18px rgba(255, 20, 20, 0.16)',
  primaryGlow: '0 4px 16px rgba(255, 20, 20, 0.3)',
  highlightGlow: '0 4px 24px rgba(241, 212, 141, 0.3)',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.6)',
} as const;

export const opacities = {pressed: 0.65, disabled: 0.45} as const;

export const SKEW_DEGREES = -16;
