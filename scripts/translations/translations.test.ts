import { readTranslation, TRANSLATION_IDS, type TranslationId } from './translations';
import { formatVerseLine, formatVerseLocation } from './verse';

const versesByTranslationId = {
  web: readTranslation('web'),
  kjv: readTranslation('kjv'),
  asv: readTranslation('asv'),
};

function findText(translationId: TranslationId, reference: string) {
  return versesByTranslationId[translationId].find(
    (verse) => formatVerseLocation(verse) === reference,
  )?.text;
}

function listReferences(translationId: TranslationId) {
  return versesByTranslationId[translationId].map(formatVerseLocation);
}

it.each(TRANSLATION_IDS)(
  '%s has no markup, digits, line breaks or stray spaces',
  (translationId) => {
    const verses = versesByTranslationId[translationId];

    expect(verses.filter(({ text }) => /[#[\]`\d\n]| {2}|^ | $/.test(text))).toEqual([]);
  },
);

describe('KJV', () => {
  it('has 31,102 verses', () => {
    expect(new Set(listReferences('kjv')).size).toBe(31_102);
  });

  it("maps Solomon's Song to SNG", () => {
    expect(findText('kjv', 'SNG 1:1')).toBe("The song of songs, which is Solomon's.");
  });
});

describe('ASV', () => {
  it('has the same references as the KJV, in the same order', () => {
    expect(listReferences('asv')).toEqual(listReferences('kjv'));
  });

  it.each([
    ['inside italics', 'JOB 3:10', "my mother's womb"],
    ['before italics', 'HAB 3:19', "like hinds' feet, And"],
  ])('keeps a possessive apostrophe %s', (_, reference, expectedText) => {
    expect(findText('asv', reference)).toContain(expectedText);
  });

  it("removes the next psalm's title from a psalm's last verse", () => {
    expect(findText('asv', 'PSA 72:20')).toBe('The prayers of David the son of Jesse are ended.');
  });
});

describe('WEB', () => {
  it("has the KJV's references, in the same order, plus Romans 14:24-26", () => {
    const references = listReferences('web').filter(
      (reference) => !/^ROM 14:2[456]$/.test(reference),
    );

    expect(references).toEqual(listReferences('kjv'));
  });

  it('joins the fragments of a verse', () => {
    expect(findText('web', 'PSA 23:1')).toBe('Yahweh is my shepherd: I shall lack nothing.');
  });

  it('formats each omitted verse as a reference with no text', () => {
    const omittedVerses = versesByTranslationId.web.filter(({ text }) => text === '');

    expect(omittedVerses.map(formatVerseLine)).toEqual([
      'LUK 17:36',
      'ACT 8:37',
      'ACT 15:34',
      'ACT 24:7',
      'ROM 16:25',
      'ROM 16:26',
      'ROM 16:27',
    ]);
  });
});

it('formats a verse as its reference, a space and its text', () => {
  expect(formatVerseLine({ book: 'JHN', chapter: 11, verse: 35, text: 'Jesus wept.' })).toBe(
    'JHN 11:35 Jesus wept.',
  );
});
