import { dataset } from './dataset';
import { MAX_RESULT_COUNT, searchFigures } from './search-figures';

const searchIds = (query: string) => searchFigures(query).map((figure) => figure.id);

test('finds the five names that mean salvation', () => {
  expect(searchIds('salvation').sort()).toEqual(['elisha', 'hosea', 'isaiah', 'jesus', 'joshua']);
});

test.each([
  ['Abram', 'abraham'],
  ['Booz', 'boaz'],
  ['דוד', 'david'],
  ['דָּוִד', 'david'],
  ['\u200Fדוד\u200E', 'david'],
  ['אברהמ', 'abraham'],
  ['ιησουσ', 'jesus'],
  ['ΙΗΣΟΥΣ', 'jesus'],
  ['Rúth', 'ruth'],
  ['ruth?', 'ruth'],
  ['Bath-sheba', 'bathsheba'],
  ['mary magdalene', 'mary-magdalene'],
  ['John  the Baptist', 'john-the-baptist'],
  ['judas iscariot', 'judas-iscariot'],
])('ranks the expected figure first for "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('lists the three Marys first for a padded uppercase query', () => {
  expect(searchIds('  MARY ').slice(0, 3).sort()).toEqual([
    'mary-magdalene',
    'mary-mother-of-jesus',
    'mary-of-bethany',
  ]);
});

test('ranks an exact name above a longer name that starts with it', () => {
  expect(searchIds('eli')[0]).toBe('eli');
});

test('ranks a name above an alternate name', () => {
  expect(searchIds('saul')).toEqual(['saul-king-of-israel', 'paul']);
});

test('does not match a disambiguator alone', () => {
  expect(searchIds('jacob')).not.toContain('reuben');
});

test('matches only the start of a word', () => {
  expect(searchIds('alvation')).toEqual([]);
});

test('requires every query word to match', () => {
  expect(searchIds('salvation ruth')).toEqual([]);
});

test.each(['', 'a', ' a ', '(', '.*', '\\', '😀😀'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('returns at most 50 figures', () => {
  const prefixes = dataset.figures.flatMap(({ meaning }) =>
    meaning.split(' ').map((word) => word.slice(0, 2)),
  );

  expect(Math.max(...prefixes.map((prefix) => searchIds(prefix).length))).toBeLessThanOrEqual(
    MAX_RESULT_COUNT,
  );
});

test('finds every figure by its name and by its original spelling', () => {
  const missingFigures = dataset.figures.filter(
    ({ id, name, originalName }) =>
      !searchIds(name).includes(id) || !searchIds(originalName).includes(id),
  );

  expect(missingFigures).toEqual([]);
});
