import type { TextStyle } from 'react-native';

export const fonts = {
  serif: 'Cardo_400Regular',
  serifItalic: 'Cardo_400Regular_Italic',
  serifBold: 'Cardo_700Bold',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
} as const;

/** The limit on the system text size, as a factor. */
export const MAX_FONT_SCALE = 2;

export const textStyles = {
  display: { fontFamily: fonts.serifBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.serifBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.serifBold, fontSize: 22, lineHeight: 28 },
  name: { fontFamily: fonts.serifBold, fontSize: 19, lineHeight: 25 },
  prose: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 28 },
  meaning: { fontFamily: fonts.serifItalic, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.sansMedium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
