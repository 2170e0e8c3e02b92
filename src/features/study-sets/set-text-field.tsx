import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/text-field';
import {
  countCodePoints,
  MAX_SET_THEME_LENGTH,
  MAX_SET_TITLE_LENGTH,
  type StudySetFields,
} from '@/features/sync/study-data-rules';
import { useValidationMessage } from '@/features/sync/use-sync-messages';

const MAX_LENGTHS = { title: MAX_SET_TITLE_LENGTH, theme: MAX_SET_THEME_LENGTH };

interface SetTextFieldProps {
  control: Control<StudySetFields>;
  name: keyof typeof MAX_LENGTHS;
}

export function SetTextField({ control, name }: SetTextFieldProps): ReactElement {
  const { t } = useTranslation(['studySets', 'study']);
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isMultiline = name === 'theme';
  // The schema trims the text before it checks the length.
  const length = countCodePoints(value.trim());

  return (
    <TextField
      ref={ref}
      label={t(`editor.${name}`)}
      placeholder={t(`editor.${name}Placeholder`)}
      hint={t('study:characterCount', { length, maxLength: MAX_LENGTHS[name] })}
      errorMessage={getValidationMessage(error?.message)}
      value={value}
      multiline={isMultiline}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      style={isMultiline && styles.multiline}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 84, paddingTop: 12 } });
