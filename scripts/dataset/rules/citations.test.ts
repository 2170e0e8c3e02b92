import { checkEditedRecord, createVerseRef } from '../test-support';

it('rejects a range that passes the end of the chapter', () => {
  expect(
    checkEditedRecord('figures', 'ruth', { verseRefs: [createVerseRef('RUT', 4, 13, 23)] }),
  ).toEqual(['ruth: RUT 4:13-23 is missing from web, kjv, asv']);
});

it('rejects a range with a verse that one translation omits', () => {
  expect(
    checkEditedRecord('figures', 'silas', { verseRefs: [createVerseRef('ACT', 15, 32, 35)] }),
  ).toEqual(['silas: ACT 15:32-35 is missing from web']);
});

it("rejects a relationship's verse that does not exist", () => {
  expect(
    checkEditedRecord('relationships', 'spouse:boaz:ruth', {
      verseRefs: [createVerseRef('RUT', 5, 1)],
    }),
  ).toEqual(['spouse:boaz:ruth: RUT 5:1 is missing from web, kjv, asv']);
});

it("rejects a figure's reference to a book that its books lacks", () => {
  expect(checkEditedRecord('figures', 'ruth', { keyVerse: createVerseRef('GEN', 1, 1) })).toEqual([
    'ruth: books lacks the book of GEN 1:1',
  ]);
});

it("rejects a relationship's reference to a book that one figure's books lacks", () => {
  const verseRefs = [createVerseRef('RUT', 4, 13), createVerseRef('LUK', 3, 32)];

  expect(checkEditedRecord('relationships', 'spouse:boaz:ruth', { verseRefs })).toEqual([
    'ruth: books lacks the book of LUK 3:32',
  ]);
});

it('rejects a passage that does not name the figure, beside one that does', () => {
  const verseRefs = [createVerseRef('RUT', 1, 4), createVerseRef('RUT', 1, 1)];

  expect(checkEditedRecord('figures', 'ruth', { verseRefs })).toEqual([
    'ruth: RUT 1:1 does not name Ruth',
  ]);
});

it('accepts a passage that has only an alternate name', () => {
  expect(
    checkEditedRecord('figures', 'abraham', { verseRefs: [createVerseRef('GEN', 12, 1)] }),
  ).toEqual([]);
});

it('applies an exception only to its own figure', () => {
  expect(
    checkEditedRecord('figures', 'ruth', { verseRefs: [createVerseRef('MAT', 1, 6)] }),
  ).toEqual(['ruth: MAT 1:6 does not name Ruth']);
});

it('rejects a relationship whose passages name only one figure', () => {
  expect(
    checkEditedRecord('relationships', 'spouse:boaz:ruth', {
      verseRefs: [createVerseRef('RUT', 1, 4)],
    }),
  ).toEqual(['spouse:boaz:ruth: RUT 1:4 does not name Boaz']);
});

it('rejects a motherName that the passages lack', () => {
  expect(
    checkEditedRecord('relationships', 'parent_child:jacob-son-of-isaac:dan', {
      motherName: 'Zilpah',
    }),
  ).toEqual(['parent_child:jacob-son-of-isaac:dan: GEN 30:5-6 does not name Zilpah']);
});

describe('family links', () => {
  const linkId = 'descent:terah:lot';

  it.each([
    ['an unknown figure', { toId: 'haran' }, 'unknown figure id "haran"'],
    ['a figure that the passages lack', { toId: 'job' }, 'GEN 11:31; GEN 12:5 does not name Job'],
    [
      'a generation that the passages lack',
      { viaNames: ['Nahor'] },
      'GEN 11:31; GEN 12:5 does not name Nahor',
    ],
    [
      'a misquotation',
      { quotation: 'his nephew' },
      'the first passage lacks the quotation "his nephew"',
    ],
  ])('rejects a link with %s', (_, fields, expectedMessage) => {
    expect(checkEditedRecord('familyLinks', linkId, fields)).toEqual([
      `${linkId}: ${expectedMessage}`,
    ]);
  });
});
