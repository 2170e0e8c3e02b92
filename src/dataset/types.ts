export const LANGUAGES = ['hebrew', 'greek', 'aramaic', 'other'] as const;
export type Language = (typeof LANGUAGES)[number];

export const RELATIONSHIP_TYPES = [
  'parent_child',
  'spouse',
  'sibling',
  'in_law',
  'teacher_disciple',
  'forerunner',
  'companion',
] as const;
export type RelationshipType = (typeof RELATIONSHIP_TYPES)[number];

/** The qualifiers that each relationship type accepts. `forerunner` and `in_law` require one. */
export const RELATIONSHIP_QUALIFIERS = {
  parent_child: ['legal', 'adoptive'],
  spouse: [],
  sibling: ['half'],
  in_law: ['parent_in_law', 'sibling_in_law'],
  teacher_disciple: [],
  forerunner: ['prepared_the_way', 'successor', 'pattern', 'sign'],
  companion: [],
} as const satisfies Record<RelationshipType, readonly string[]>;
export type RelationshipQualifier = (typeof RELATIONSHIP_QUALIFIERS)[RelationshipType][number];

export type Sex = 'male' | 'female';

export interface VerseRef {
  /** USFM book code, such as `GEN` or `1CH`. */
  book: string;
  chapter: number;
  verseStart: number;
  /** Null for a single verse. */
  verseEnd: number | null;
}

export interface MeaningSource {
  /** Strong's dictionary entry, such as `H7327`. */
  strongsNumber: string;
  /** The verse that explains the name, or null when Scripture does not. */
  verseRef: VerseRef | null;
}

export interface Figure {
  id: string;
  name: string;
  /** Distinguishes namesakes, such as "son of Zebedee". */
  disambiguator: string;
  alternateNames: string[];
  sex: Sex;
  /** The name in Hebrew or Greek script. */
  originalName: string;
  transliteration: string;
  /** The language that the name comes from, which can differ from its script. */
  language: Language;
  /** Names the language when `language` is `other`, such as "Latin". */
  languageName?: string;
  meaning: string;
  /** `meaning` in at most 18 characters, for a tree node. */
  shortMeaning: string;
  meaningSource: MeaningSource;
  role: string;
  story: string;
  eraId: string;
  /** A year of the figure's adult life; negative is BC. Null when undated. */
  approxYear: number | null;
  isFree: boolean;
  books: string[];
  verseRefs: VerseRef[];
  /** A passage of one or two verses for Teaching Mode. */
  keyVerse: VerseRef;
}

export interface Relationship {
  id: string;
  /** The parent, parent-in-law, teacher or forerunner. Symmetric types are stored once. */
  fromId: string;
  toId: string;
  type: RelationshipType;
  qualifier?: RelationshipQualifier;
  /** On a father's `parent_child` edge: the mother, when she is not a figure (Bilhah, Zilpah). */
  motherName?: string;
  verseRefs: VerseRef[];
}

export const FAMILY_LINK_TYPES = ['descent', 'cousin', 'relative', 'relative_by_marriage'] as const;

/** A stated family tie that passes through people who are not figures. The tree does not draw it. */
export interface FamilyLink {
  id: string;
  /** The ancestor of a `descent` link. The other types are symmetric. */
  fromId: string;
  toId: string;
  type: (typeof FAMILY_LINK_TYPES)[number];
  /** On a `descent` link: every generation in between, earliest first. Absent when unknown. */
  viaNames?: string[];
  /** The words of the first passage that state the tie, from the World English Bible. */
  quotation: string;
  verseRefs: VerseRef[];
}

export interface Era {
  id: string;
  name: string;
  startYear: number;
  endYear: number;
  order: number;
  /** False when `startYear` and `endYear` only order the era and must not be displayed. */
  isDated: boolean;
}

export interface Book {
  id: string;
  name: string;
  order: number;
  testament: 'old' | 'new';
}

export interface LineagePath {
  id: 'adam_to_jesus';
  figureIds: string[];
}

export interface StarterLesson {
  id: string;
  title: string;
  theme: string;
  figureIds: string[];
}

export interface Lifespan {
  figureId: string;
  /** The father's age at this figure's birth. Null for Adam. */
  fatherAge: number | null;
  fatherAgeVerseRefs: VerseRef[];
  /** The calculation of `fatherAge`, when no single verse states it. */
  derivation?: string;
  yearsLived: number;
  yearsLivedVerseRefs: VerseRef[];
  /** A remark on the end of the life or on the sum in `yearsLived`. */
  note?: string;
}

export interface GenealogyName {
  /** The name as the World English Bible prints it in `verseRef`. */
  name: string;
  verseRef: VerseRef;
  /** Null when the person is not one of the figures, or the identity is disputed. */
  figureId: string | null;
}

export interface GenealogyEntry extends GenealogyName {
  id: string;
  /** The woman that Matthew mentions as this entry's mother. */
  mother?: GenealogyName;
  /** Generations that the Old Testament lists between the previous entry and this one. */
  omittedBefore?: GenealogyName[];
  /** On a Luke entry: the Matthew entry that it aligns with. */
  matthewEntryId?: string;
}

export interface GenealogyNote {
  id: string;
  /** `observation` states what the text says; `interpretation` is an explanation of it. */
  kind: 'observation' | 'interpretation';
  /** The note is displayed after this entry. */
  entryId: string;
  title: string;
  text: string;
  verseRefs: VerseRef[];
}

/** One of Matthew's three groups of fourteen generations. */
export interface GenealogyGroup {
  title: string;
  firstEntryId: string;
  lastEntryId: string;
}

/** Matthew 1:2-16 and Luke 3:23-38, each ordered from the earliest generation to Jesus. */
export interface Genealogies {
  matthew: GenealogyEntry[];
  luke: GenealogyEntry[];
  matthewGroups: GenealogyGroup[];
  notes: GenealogyNote[];
}

export interface Dataset {
  datasetVersion: string;
  /** Names the chronology behind `approxYear` and the eras' years. */
  chronologyNote: string;
  figures: Figure[];
  relationships: Relationship[];
  familyLinks: FamilyLink[];
  eras: Era[];
  books: Book[];
  lineagePaths: LineagePath[];
  starterLessons: StarterLesson[];
  /** Adam to Joseph, each the son of the previous one. */
  lifespans: Lifespan[];
  genealogies: Genealogies;
}
