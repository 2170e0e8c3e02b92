import { checkEditedDataset, checkEditedRecord, createVerseRef } from './test-support';

it('accepts the bundled dataset', () => {
  expect(checkEditedDataset(() => {})).toEqual([]);
});

describe('schema', () => {
  it.each([
    ['a missing meaning', { meaning: undefined }, 'figures.ruth.meaning: '],
    ['a blank meaning', { meaning: ' ' }, 'figures.ruth.meaning: must not be blank'],
    ['no verse reference', { verseRefs: [] }, 'figures.ruth.verseRefs: must have at least one'],
    ['year 0', { approxYear: 0 }, 'figures.ruth.approxYear: year 0 does not exist'],
    ['a misspelled field', { meening: 'friend' }, 'figures.ruth: Unrecognized key: "meening"'],
    [
      'a 19-character shortMeaning',
      { shortMeaning: 'a'.repeat(19) },
      'figures.ruth.shortMeaning: ',
    ],
    ['a 121-word story', { story: Array(121).fill('word').join(' ') }, 'figures.ruth.story: '],
    [
      'a three-verse keyVerse',
      { keyVerse: createVerseRef('RUT', 1, 16, 18) },
      'figures.ruth.keyVerse: ',
    ],
    [
      'a reversed range',
      { verseRefs: [createVerseRef('RUT', 1, 4, 2)] },
      'figures.ruth.verseRefs.0: verseEnd',
    ],
    ['language "other" without languageName', { language: 'other' }, 'figures.ruth: languageName'],
  ])('rejects a figure with %s', (_, fields, expectedMessage) => {
    expect(checkEditedRecord('figures', 'ruth', fields)).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it('rejects a relationship with no verse reference', () => {
    expect(checkEditedRecord('relationships', 'spouse:boaz:ruth', { verseRefs: [] })).toEqual([
      'relationships.spouse:boaz:ruth.verseRefs: must have at least one verse reference',
    ]);
  });

  it('rejects an era that ends in year 0', () => {
    expect(checkEditedRecord('eras', 'new-testament', { endYear: 0 })).toEqual([
      'eras.new-testament.endYear: year 0 does not exist',
    ]);
  });

  it('rejects a datasetVersion that is not three numbers', () => {
    expect(checkEditedDataset((dataset) => (dataset.datasetVersion = 'v2'))).toEqual([
      'datasetVersion: must be MAJOR.MINOR.PATCH',
    ]);
  });
});
