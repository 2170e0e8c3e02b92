import { StyleSheet, type TextInputProps } from 'react-native';

import { colors, fonts, layout, MAX_FONT_SCALE, radii, spacing } from '@/theme';

export const INPUT_PROPS = {
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const satisfies TextInputProps;

export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accentBorder },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: fonts.sans,
    fontSize: 16,
    // The frame's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
