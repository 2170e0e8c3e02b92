export interface CitationException {
  figureId: string;
  /** The cited passage, as `formatVerseRef` prints it. */
  passage: string;
  /** The pronoun or description that stands for the figure in the WEB text of `passage`. */
  wording: string;
}

/** Passages that identify a figure beyond doubt without the name. */
export const CITATION_EXCEPTIONS: CitationException[] = [
  { figureId: 'eve', passage: 'GEN 4:25', wording: 'his wife' },
  { figureId: 'dan', passage: 'JDG 13:2', wording: 'Danites' },
  { figureId: 'levi-son-of-jacob', passage: 'ACT 4:36', wording: 'a Levite' },
  { figureId: 'benjamin', passage: 'EST 2:5', wording: 'a Benjamite' },
  { figureId: 'jochebed', passage: 'EXO 2:1-10', wording: 'a daughter of Levi' },
  { figureId: 'bathsheba', passage: 'MAT 1:6', wording: 'Uriah’s wife' },
  { figureId: 'hosea', passage: 'HOS 3:1-5', wording: 'said to me' },
  { figureId: 'isaiah', passage: 'ISA 6:1-8', wording: 'I saw the Lord' },
  { figureId: 'ezekiel', passage: 'EZK 37:1-14', wording: 'on me' },
  { figureId: 'nehemiah', passage: 'NEH 2:1-8', wording: 'I picked up the wine' },
  { figureId: 'nehemiah', passage: 'NEH 6:15-16', wording: 'our enemies' },
  { figureId: 'mary-mother-of-jesus', passage: 'JHN 2:1-11', wording: 'Jesus’ mother' },
  { figureId: 'jesus', passage: 'MAT 12:39-41', wording: 'Son of Man' },
  { figureId: 'jesus', passage: 'LUK 8:1-2', wording: 'With him' },
  { figureId: 'paul', passage: '2TI 4:11', wording: 'with me' },
  { figureId: 'peter', passage: '1PE 5:13', wording: 'my son' },
];
