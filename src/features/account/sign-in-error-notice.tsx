import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { toApiError } from '@/services/api/api-error';
import { useErrorMessage } from '@/services/api/use-error-message';

const MAX_DISPLAYED_MINUTES = 90;

export function SignInErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const { code, retryAfterSeconds } = toApiError(error);

  if (code === 'rate_limited' && retryAfterSeconds !== null) {
    const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
    const message =
      minuteCount <= MAX_DISPLAYED_MINUTES
        ? t('signIn.rateLimitedMinutes', { count: minuteCount })
        : t('signIn.rateLimitedHours', { count: Math.ceil(minuteCount / 60) });
    return <Notice severity="error" icon="time-outline" message={message} />;
  }
  const icon = code === 'unreachable' ? 'cloud-offline-outline' : undefined;
  return <Notice severity="error" icon={icon} message={getErrorMessage(code)} />;
}
