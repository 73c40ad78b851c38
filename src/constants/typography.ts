import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const FontFamily = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FontFamily.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FontFamily.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FontFamily.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FontFamily.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FontFamily.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FontFamily.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FontFamily.semiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FontFamily.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** For text in bars of fixed height, such as the header and the tab bar. */
export const MAX_BAR_FONT_SCALE = 1.3;
