import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { INPUT_PROPS } from '@/components/input-styles';
import { colors, radii, spacing } from '@/theme';

import { CODE_LENGTH, parseCodeInput } from './sign-in-input';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeCode: (code: string) => void;
}

/** One native input, which receives typing, paste and autofill, under six cells that display it. */
export function CodeInput({ code, hasError, onChangeCode }: CodeInputProps): ReactElement {
  const { t } = useTranslation('account');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <TextInput
        {...INPUT_PROPS}
        aria-label={t('signIn.codeLabel')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChangeCode(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === activeIndex && styles.activeCell,
              hasError && styles.errorCell,
            ]}
          >
            <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.digit}>
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The text and the caret are small enough for the first cell to cover them. An invisible input
  // receives no touches, and `caretHidden` disables Android's Paste menu.
  input: {
    paddingHorizontal: spacing.md,
    color: colors.textPrimary,
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cells: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'none' },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  errorCell: { borderColor: colors.error },
  digit: { fontSize: 24, lineHeight: 32 },
});
