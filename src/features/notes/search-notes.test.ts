import { indexNotesInBackground, parseSearchTerms, searchNotes } from './search-notes';

function isMatch(body: string, query: string, figureId: string | null = null) {
  return searchNotes([{ body, figureId }], parseSearchTerms(query)).length === 1;
}

describe('searchNotes', () => {
  it.each([
    ['case', 'The Redeemer', 'REDEEMER'],
    ['accents in the note', 'Noémi returns', 'noemi'],
    ['accents in the query', 'Noemi returns', 'noémi'],
    ['Hebrew points', 'חֶסֶד is loyal love', 'חסד'],
    ['a Greek final sigma', 'ΛΟΓΟΣ', 'λόγος'],
    ['the apostrophe character', 'Ruth’s vow', "ruth's"],
    ['extra spaces and word order', 'barley harvest', '  harvest   barley '],
    ['punctuation around a word', 'barley harvest', '“barley,” harvest.'],
  ])('ignores %s', (_, body, query) => {
    expect(isMatch(body, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(isMatch('barley harvest', 'barley wheat')).toBe(false);
  });

  it('treats a verse reference as one term', () => {
    expect(isMatch('See Ruth 1:16', '1:16')).toBe(true);
    expect(isMatch('See Ruth 1:2 and 4:16', '1:16')).toBe(false);
  });

  it('finds emoji', () => {
    expect(isMatch('Harvest 🌾', '🌾')).toBe(true);
    expect(isMatch('Harvest', '🌾')).toBe(false);
  });

  it('matches the name of the linked figure', () => {
    expect(isMatch('A generous landowner', 'boaz', 'boaz')).toBe(true);
  });

  it('searches the body when the linked figure is unknown', () => {
    expect(isMatch('A priest and a king', 'priest', 'figure-of-a-later-dataset')).toBe(true);
  });
});

describe('indexNotesInBackground', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('leaves no body for the first search to read', () => {
    const readBody = jest.fn(() => 'barley harvest');
    const note = {
      figureId: null,
      get body() {
        return readBody();
      },
    };
    indexNotesInBackground([note]);
    jest.runAllTimers();
    readBody.mockClear();

    expect(searchNotes([note], ['barley'])).toHaveLength(1);
    expect(readBody).not.toHaveBeenCalled();
  });
});
