import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from './api-error';

/** Returns the app's one mapping from an error code to the text that users see. */
export function useErrorMessage(): (code: ApiErrorCode) => string {
  const { t } = useTranslation('errors');
  return (code) => t([code, 'unknown']);
}
