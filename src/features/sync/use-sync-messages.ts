import { useTranslation } from 'react-i18next';

import type { en } from '@/i18n/locales/en';
import { useErrorMessage } from '@/services/api/use-error-message';

import {
  MAX_NOTE_LENGTH,
  MAX_SET_FIGURE_COUNT,
  MAX_SET_THEME_LENGTH,
  MAX_SET_TITLE_LENGTH,
  RecordLimitError,
} from './study-data-rules';

type ValidationKey = `validation.${keyof typeof en.sync.validation}`;

const LIMITS = {
  maxNoteLength: MAX_NOTE_LENGTH,
  maxTitleLength: MAX_SET_TITLE_LENGTH,
  maxThemeLength: MAX_SET_THEME_LENGTH,
  maxFigureCount: MAX_SET_FIGURE_COUNT,
};

/** Returns the text for the `message` of an issue of `noteFieldsSchema` or `studySetFieldsSchema`. */
export function useValidationMessage(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation('sync');
  return (message) => message && t(message as ValidationKey, LIMITS);
}

/** Returns the text for the rejection of a save or delete action. */
export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  return (error) =>
    error instanceof RecordLimitError ? getErrorMessage(error.code) : t('storageFailed');
}
