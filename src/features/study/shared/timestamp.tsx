import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';

function formatDate(date: Date, t: TFunction<'study'>): string {
  if (isToday(date)) return t('date.today', { time: format(date, 'p') });
  if (isYesterday(date)) return t('date.yesterday', { time: format(date, 'p') });
  return format(date, isThisYear(date) ? 'MMM d' : 'PP');
}

/** Displays `value` (ISO 8601) in the device's time zone. */
export function Timestamp({ value }: { value: string }): ReactElement {
  const { t } = useTranslation('study');
  return (
    <AppText variant="caption" color="textMuted">
      {formatDate(new Date(value), t)}
    </AppText>
  );
}
