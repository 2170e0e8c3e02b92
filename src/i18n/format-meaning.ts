import { i18n } from './index';

const CAVEAT = 'uncertain; perhaps ';
/** Matches a meaning that describes where the name comes from instead of translating it. */
const ORIGIN_PATTERN = /^uncertain; perhaps (from |an? \w+ name$)/;

/** Quotes a name's meaning, leaving a leading caveat outside: `uncertain; perhaps “friend”`. */
export function formatMeaning(meaning: string): string {
  if (ORIGIN_PATTERN.test(meaning)) return meaning;
  const caveat = meaning.startsWith(CAVEAT) ? CAVEAT : '';
  return caveat + i18n.t('quoted', { text: meaning.slice(caveat.length) });
}
