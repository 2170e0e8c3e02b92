import { checkEditedDataset, checkEditedRecord } from '../test-support';

import { getRecord } from './rule';

it('rejects 151 figures', () => {
  const violations = checkEditedDataset((dataset) => {
    dataset.figures = dataset.figures.filter(({ id }) => id !== 'job');
  });

  expect(violations).toEqual(['figures: expected 152 records, found 151']);
});

it('rejects 153 figures', () => {
  const violations = checkEditedDataset(({ figures }) =>
    figures.push({ ...getRecord(figures, 'job'), id: 'elihu' }),
  );

  expect(violations).toEqual(['figures: expected 152 records, found 153']);
});

it('rejects a duplicate id', () => {
  expect(checkEditedRecord('figures', 'job', { id: 'ruth' })).toEqual(['ruth: duplicate id']);
});

it('rejects a missing book', () => {
  expect(checkEditedDataset(({ books }) => books.pop())).toContain(
    'books: expected 66 records, found 65',
  );
});

it('rejects a book in the wrong testament', () => {
  expect(checkEditedRecord('books', 'MAL', { testament: 'new' })).toEqual([
    'MAL: expected book MAL, order 39, testament old',
  ]);
});

it.each([
  ['figures', 'ruth', { eraId: 'moab' }, 'ruth: unknown era id "moab"'],
  ['figures', 'ruth', { books: ['Ruth'] }, 'ruth: unknown book id "Ruth"'],
  [
    'relationships',
    'spouse:boaz:ruth',
    { toId: 'orpah' },
    'spouse:boaz:ruth: unknown figure id "orpah"',
  ],
  [
    'starterLessons',
    'ruths-family',
    { figureIds: ['orpah'] },
    'ruths-family: unknown figure id "orpah"',
  ],
] as const)('rejects an unknown id in %s %s: %j', (listName, id, fields, expectedMessage) => {
  expect(checkEditedRecord(listName, id, fields)).toEqual([expectedMessage]);
});

it('rejects an unknown figure in the path', () => {
  const violations = checkEditedDataset(({ lineagePaths }) =>
    lineagePaths[0]?.figureIds.push('heli'),
  );

  expect(violations).toEqual(['adam_to_jesus: unknown figure id "heli"']);
});

it('rejects a genealogy note on an unknown entry', () => {
  const violations = checkEditedDataset(({ genealogies }) => {
    getRecord(genealogies.notes, 'five-women').entryId = 'matthew-99';
  });

  expect(violations).toEqual(['five-women: unknown genealogy entry id "matthew-99"']);
});
