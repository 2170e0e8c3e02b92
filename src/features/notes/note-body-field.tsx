import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/app-text';
import { INPUT_PROPS, inputStyles } from '@/components/input-styles';
import { useAnnouncement } from '@/components/use-announcement';
import type { NoteFields } from '@/features/sync/study-data-rules';
import { useValidationMessage } from '@/features/sync/use-sync-messages';
import { layout, spacing, textStyles } from '@/theme';

interface NoteBodyFieldProps {
  control: Control<NoteFields>;
  autoFocus: boolean;
}

/** The input has no `maxLength`, which counts UTF-16 units and silently truncates pasted text. */
export function NoteBodyField({ control, autoFocus }: NoteBodyFieldProps): ReactElement {
  const { t } = useTranslation('notes');
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
    formState: { isSubmitted },
  } = useController({ control, name: 'body' });
  // A blank body is an error only once the user tries to save it.
  const showsError = isSubmitted || value.trim() !== '';
  const errorMessage = showsError ? getValidationMessage(error?.message) : undefined;
  useAnnouncement(errorMessage);

  return (
    <>
      <TextInput
        {...INPUT_PROPS}
        ref={ref}
        multiline
        autoFocus={autoFocus}
        aria-label={t('editor.body')}
        placeholder={t('editor.placeholder')}
        value={value}
        style={[inputStyles.input, textStyles.prose, styles.input]}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {errorMessage !== undefined && (
        <AppText variant="caption" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: layout.screenPadding,
    // iOS ignores `paddingVertical` at the top of a multiline input.
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  error: { paddingHorizontal: layout.screenPadding, paddingVertical: spacing.sm },
});
