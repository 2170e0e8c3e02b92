import { getFigureNames } from '../rules/rule';
import { getPassageText, loadScripture } from '../scripture';

import { dataset, getFigure } from './bundled-dataset';

describe('books', () => {
  const findFigureIds = (bookId: string) =>
    dataset.figures.filter(({ books }) => books.includes(bookId)).map(({ id }) => id);

  it('has no figure in exactly six books', () => {
    const emptyBookIds = dataset.books
      .map(({ id }) => id)
      .filter((id) => findFigureIds(id).length === 0);

    expect(emptyBookIds).toEqual(['LAM', 'JOL', 'OBA', 'NAM', 'HAB', '3JN']);
  });

  it('lists 16 figures in Ruth', () => {
    expect(findFigureIds('RUT')).toHaveLength(16);
  });

  it('lists Jesus in no Old Testament book', () => {
    const books = dataset.books.filter(({ id }) => getFigure('jesus').books.includes(id));

    expect(books.filter(({ testament }) => testament === 'old')).toEqual([]);
  });

  it.each([
    ['bathsheba', 'MAT'],
    ['mary-mother-of-jesus', 'JHN'],
    ['james-son-of-zebedee', 'JHN'],
    ['john-son-of-zebedee', 'JHN'],
  ])('lists %s in %s, which identifies the figure without the name', (figureId, bookId) => {
    expect(findFigureIds(bookId)).toContain(figureId);
  });

  it.each([
    ['luke', 'LUK', 'authorship'],
    ['luke', 'ACT', 'authorship'],
    ['john-son-of-zebedee', '1JN', 'authorship'],
    ['solomon', 'ECC', 'authorship'],
    ['solomon', 'PSA', 'a psalm title'],
    ['judah', 'REV', 'a tribe'],
    ['isaac', 'AMO', 'a nation'],
  ])('does not list %s in %s for %s', (figureId, bookId) => {
    expect(findFigureIds(bookId)).not.toContain(figureId);
  });
});

describe('meanings', () => {
  it('has "salvation" in exactly five meanings', () => {
    const figures = dataset.figures.filter(({ meaning }) => /salvation/i.test(meaning));

    expect(figures.map(({ id }) => id).sort()).toEqual([
      'elisha',
      'hosea',
      'isaiah',
      'jesus',
      'joshua',
    ]);
  });

  it.each([
    ['peleg', /division/i],
    ['barnabas', /son of encouragement/i],
    ['judah', /praise/i],
    ['gad-son-of-jacob', /fortune/i],
  ])('gives %s the meaning that Scripture explains', (figureId, expectedPattern) => {
    expect(getFigure(figureId).meaning).toMatch(expectedPattern);
  });

  it.each([
    'lamech-son-of-methuselah',
    'arphaxad',
    'terah',
    'boaz',
    'asa',
    'hagar',
    'aaron',
    'mordecai',
    'esther',
    'thaddaeus',
    'methuselah',
    'nahor-son-of-serug',
    'nahshon',
    'salmon',
    'jesse',
    'job',
    'leah',
    'ruth',
    'rebekah',
    'miriam',
    'mary-mother-of-jesus',
    'jeremiah',
    'josiah',
    'zebulun',
    'goliath',
    'samuel',
  ])('marks the meaning of %s as uncertain', (figureId) => {
    expect(getFigure(figureId).meaning).toMatch(/uncertain/i);
  });

  it.each([
    ['aramaic', ['thomas', 'bartholomew', 'barnabas', 'martha']],
    ['greek', ['peter', 'andrew', 'philip-the-apostle', 'stephen', 'timothy']],
    ['hebrew', ['jesus', 'john-the-baptist', 'mary-mother-of-jesus', 'james-son-of-zebedee']],
    ['Latin', ['paul', 'mark', 'luke']],
    ['Persian', ['esther']],
  ])('gives %s as the origin of %j', (expectedOrigin, figureIds) => {
    const origins = figureIds
      .map(getFigure)
      .map(({ language, languageName }) => languageName ?? language);

    expect(new Set(origins)).toEqual(new Set([expectedOrigin]));
  });
});

it('starts no key verse with a lowercase continuation of the previous verse', () => {
  const scripture = loadScripture();

  const figures = dataset.figures.filter(({ keyVerse }) =>
    /^[a-z]/.test(getPassageText(scripture, 'web', [keyVerse])),
  );

  expect(figures.map(({ id }) => id)).toEqual([]);
});

describe('identities', () => {
  it.each([
    ['thaddaeus', 'Judas'],
    ['matthew', 'Levi'],
    ['jethro', 'Reuel'],
  ])('merges %s with %s', (figureId, name) => {
    expect(getFigureNames(getFigure(figureId))).toContain(name);
  });

  it.each([
    ['bartholomew', 'Nathanael'],
    ['zerubbabel', 'Sheshbazzar'],
    ['james-son-of-alphaeus', 'James the Less'],
  ])('does not merge %s with %s', (figureId, name) => {
    expect(getFigureNames(getFigure(figureId))).not.toContain(name);
  });

  it.each([
    ['shelah-son-of-arphaxad', 'Cainan'],
    ['zerubbabel', 'Pedaiah'],
  ])('mentions in the story of %s that another list has %s', (figureId, name) => {
    expect(getFigure(figureId).story).toContain(name);
  });
});

it('leaves only Job and Abiud to Matthan undated from Abraham onward', () => {
  const datedEraIds = dataset.eras.filter(({ isDated }) => isDated).map(({ id }) => id);

  const figures = dataset.figures.filter(
    ({ eraId, approxYear }) => datedEraIds.includes(eraId) && approxYear === null,
  );

  expect(figures.map(({ name }) => name)).toEqual([
    'Abiud',
    'Eliakim',
    'Azor',
    'Zadok',
    'Achim',
    'Eliud',
    'Eleazar',
    'Matthan',
    'Job',
  ]);
});
