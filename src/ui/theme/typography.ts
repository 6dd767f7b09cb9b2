import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  value: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Upper bound on the system font scale; WCAG 1.4.4 requires 200%. */
export const MAX_FONT_SCALE = 2;

/** Upper bound for `title` text and for pinned headers, which would otherwise fill the screen. */
export const MAX_HEADER_FONT_SCALE = 1.2;
