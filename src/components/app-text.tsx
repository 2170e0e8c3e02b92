import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  padOverhang,
  textStyles,
  type ColorName,
  type TextVariant,
} from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const SERIF_FONTS: string[] = [fonts.serif, fonts.serifItalic, fonts.serifBold];

/** Do not nest it: Android applies the inner `lineHeight` to the whole paragraph. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const isSerif = SERIF_FONTS.includes(textStyles[variant].fontFamily);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {isSerif && typeof children === 'string' ? padOverhang(children) : children}
    </Text>
  );
}
