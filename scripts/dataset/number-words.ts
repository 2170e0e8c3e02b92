const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES_BY_WORD = new Map([
  ...UNITS.split(' ').map((word, index) => [word, index + 1] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
]);

const WORD_PATTERN = `(?:${[...VALUES_BY_WORD.keys(), 'hundred'].join('|')})\\b`;
const YEAR_COUNT_PATTERN = new RegExp(`\\b(?:${WORD_PATTERN}[ -])+(?=years)`, 'g');

function parseNumberWords(phrase: string): number {
  return phrase
    .split(/[ -]/)
    .reduce(
      (sum, word) => (word === 'hundred' ? sum * 100 : sum + (VALUES_BY_WORD.get(word) ?? 0)),
      0,
    );
}

/** Returns the counts below 1,000 that `text` spells in WEB's style: "nine hundred sixty-two years". */
export function extractYearCounts(text: string): number[] {
  return (text.toLowerCase().match(YEAR_COUNT_PATTERN) ?? []).map(parseNumberWords);
}
