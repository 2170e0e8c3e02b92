import { i18n } from './index';

/** Quotes a name's meaning, leaving a leading caveat outside: `uncertain; perhaps “friend”`. */
export function formatMeaning(meaning: string): string {
  const caveat = /^uncertain(; perhaps )?/.exec(meaning)?.[0] ?? '';
  const text = meaning.slice(caveat.length);
  return text === '' ? caveat : caveat + i18n.t('quoted', { text });
}
