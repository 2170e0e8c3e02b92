import { formatMeaning } from './format-meaning';

test.each([
  ['praise', '“praise”'],
  ['uncertain; perhaps friend', 'uncertain; perhaps “friend”'],
  ['uncertain; perhaps an Egyptian name', 'uncertain; perhaps an Egyptian name'],
])('formats "%s" as "%s"', (meaning, expectedText) => {
  expect(formatMeaning(meaning)).toBe(expectedText);
});
