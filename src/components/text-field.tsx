import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { INPUT_PROPS, inputStyles } from './input-styles';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  errorMessage?: string;
  /** Displayed beside the label, such as a character count. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  errorMessage,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" color={hasError ? 'error' : 'textMuted'}>
          {hint}
        </AppText>
      </View>
      <View
        style={[inputStyles.frame, isFocused && inputStyles.focusedFrame, hasError && styles.error]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          {...INPUT_PROPS}
          aria-label={label}
          style={[inputStyles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      {hasError && (
        <AppText variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  error: { borderColor: colors.error },
  multiline: { textAlignVertical: 'top' },
});
