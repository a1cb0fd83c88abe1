import type {TextStyle} from 'react-native';

// Each weight is a family of its own, named after its file and its PostScript name, which both
// platforms resolve. Never set `fontWeight`: Android would fall back to the system font.
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const textVariants = {
  display: {fontFamily: fonts.black, fontSize: 30, lineHeight: 38},
  title: {fontFamily: fonts.black, fontSize: 26, lineHeight: 33},
  headline: {fontFamily: fonts.black, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.black, fontSize: 18, lineHeight: 24},
  subheading: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 21},
  body: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  label: {fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19},
  bodySmall: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  captionBold: {fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: fonts.extraBold, fontSize: 11, lineHeight: 15},
  overline: {
    fontFamily: fonts.black,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The largest system text scale for content, and for parts whose width is fixed. */
export const maxFontScales = {content: 2, compact: 1.3} as const;
