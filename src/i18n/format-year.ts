import { i18n } from './index';

/** Formats -1000 as "1000 BC" and 30 as "AD 30". */
export function formatYear(year: number): string {
  return i18n.t(year < 0 ? 'year.bc' : 'year.ad', { year: Math.abs(year) });
}

export function formatApproximateYear(year: number): string {
  return i18n.t('year.approximate', { year: formatYear(year) });
}
