export const colors = {
  background: '#000000',
  tabBar: '#050505',
  card: '#0E0E10',
  sheet: '#15161B',
  control: '#262830',
  skeleton: '#1A1B21',
  scrim: 'rgba(0, 0, 0, 0.62)',
  transparent: 'transparent',

  border: 'rgba(255, 255, 255, 0.08)',
  controlBorder: 'rgba(255, 255, 255, 0.16)',
  connector: '#4A4C55',
  liveBorder: 'rgba(255, 52, 52, 0.28)',
  glow: '#FF1414',

  primary: '#C91D24',
  // `primary` on black has a contrast of only 3.6:1, so red text uses this.
  primaryText: '#FF5B57',
  selectedFill: '#2B0709',
  selectedBorder: '#E22A32',

  text: '#FFFFFF',
  bodyText: '#D6D6D6',
  mutedText: '#9B9B9B',

  highlight: '#F1D48D',
  highlightFill: '#1F1B12',
  highlightBorder: 'rgba(241, 212, 141, 0.36)',
  onHighlight: '#3A2A05',
  success: '#C0E048',
  successFill: '#1A1F09',
  successBorder: 'rgba(192, 224, 72, 0.36)',
  warning: '#FCB23A',
  warningFill: '#241907',
  warningBorder: 'rgba(252, 178, 58, 0.36)',
  info: '#7CC4FF',
  infoFill: '#101C27',
  infoBorder: 'rgba(124, 196, 255, 0.36)',
  winFill: '#1B7A47',
} as const;

export type ColorName = keyof typeof colors;

/** Fills behind white initials. Each has a contrast of at least 4.5:1. */
export const monogramColors = [
  '#235FC7',
  '#1B7A47',
  '#B0570C',
  '#7A3FB5',
  '#0E7285',
  '#B02A62',
] as const;
