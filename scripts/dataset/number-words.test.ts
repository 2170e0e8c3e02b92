import { extractYearCounts } from './number-words';

it.each([
  ['Enosh lived ninety years', [90]],
  ['nine hundred sixty-nine years', [969]],
  ['one hundred nineteen years', [119]],
  ['one hundred years old, two years after the flood', [100, 2]],
  ['Seven years of plenty', [7]],
  ['seven ears of grain', []],
])('extracts the year counts of "%s"', (text, expectedCounts) => {
  expect(extractYearCounts(text)).toEqual(expectedCounts);
});
