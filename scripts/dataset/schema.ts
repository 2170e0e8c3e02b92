import { z } from 'zod';

import {
  type Dataset,
  FAMILY_LINK_TYPES,
  LANGUAGES,
  RELATIONSHIP_QUALIFIERS,
  RELATIONSHIP_TYPES,
} from '@/dataset/types';

const MAX_SHORT_MEANING_LENGTH = 18;
const MAX_STORY_WORD_COUNT = 120;

const textSchema = z.string().regex(/\S/, 'must not be blank');
const countSchema = z.int().positive();
const yearSchema = z.int().refine((year) => year !== 0, 'year 0 does not exist');

const verseRefSchema = z
  .strictObject({
    book: textSchema,
    chapter: countSchema,
    verseStart: countSchema,
    verseEnd: countSchema.nullable(),
  })
  .refine(
    ({ verseStart, verseEnd }) => verseEnd === null || verseEnd > verseStart,
    'verseEnd must be null or greater than verseStart',
  );

const verseRefsSchema = z.array(verseRefSchema).min(1, 'must have at least one verse reference');

const figureSchema = z
  .strictObject({
    id: textSchema,
    name: textSchema,
    disambiguator: textSchema,
    alternateNames: z.array(textSchema),
    sex: z.enum(['male', 'female']),
    originalName: textSchema,
    transliteration: textSchema,
    language: z.enum(LANGUAGES),
    languageName: textSchema.optional(),
    meaning: textSchema,
    shortMeaning: textSchema.max(MAX_SHORT_MEANING_LENGTH),
    meaningSource: z.strictObject({
      strongsNumber: z.string().regex(/^[HG]\d+$/, 'must be H or G followed by digits'),
      verseRef: verseRefSchema.nullable(),
    }),
    role: textSchema,
    story: textSchema.refine(
      (story) => story.split(/\s+/).length <= MAX_STORY_WORD_COUNT,
      `must have at most ${MAX_STORY_WORD_COUNT} words`,
    ),
    eraId: textSchema,
    approxYear: yearSchema.nullable(),
    isFree: z.boolean(),
    books: z.array(textSchema),
    verseRefs: verseRefsSchema,
    keyVerse: verseRefSchema.refine(
      ({ verseStart, verseEnd }) => (verseEnd ?? verseStart) <= verseStart + 1,
      'must have one or two verses',
    ),
  })
  .refine(
    ({ language, languageName }) => (language === 'other') === (languageName !== undefined),
    'languageName must be present exactly when language is "other"',
  );

const relationshipSchema = z.strictObject({
  id: textSchema,
  fromId: textSchema,
  toId: textSchema,
  type: z.enum(RELATIONSHIP_TYPES),
  qualifier: z.enum(Object.values(RELATIONSHIP_QUALIFIERS).flat()).optional(),
  motherName: textSchema.optional(),
  verseRefs: verseRefsSchema,
});

const familyLinkSchema = z
  .strictObject({
    id: textSchema,
    fromId: textSchema,
    toId: textSchema,
    type: z.enum(FAMILY_LINK_TYPES),
    viaNames: z.array(textSchema).min(1).optional(),
    quotation: textSchema,
    verseRefs: verseRefsSchema,
  })
  .refine(
    ({ type, viaNames }) => type === 'descent' || viaNames === undefined,
    'viaNames requires type "descent"',
  );

const eraSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  startYear: yearSchema,
  endYear: yearSchema,
  order: countSchema,
  isDated: z.boolean(),
});

const bookSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  order: countSchema,
  testament: z.enum(['old', 'new']),
});

const lineagePathSchema = z.strictObject({
  id: z.literal('adam_to_jesus'),
  figureIds: z.array(textSchema),
});

const starterLessonSchema = z.strictObject({
  id: textSchema,
  title: textSchema,
  theme: textSchema,
  figureIds: z.array(textSchema),
});

const lifespanSchema = z.strictObject({
  figureId: textSchema,
  fatherAge: countSchema.nullable(),
  fatherAgeVerseRefs: z.array(verseRefSchema),
  derivation: textSchema.optional(),
  yearsLived: countSchema,
  yearsLivedVerseRefs: verseRefsSchema,
  note: textSchema.optional(),
});

const genealogyNameSchema = z.strictObject({
  name: textSchema,
  verseRef: verseRefSchema,
  figureId: textSchema.nullable(),
});

const genealogyEntrySchema = genealogyNameSchema.extend({
  id: textSchema,
  mother: genealogyNameSchema.optional(),
  omittedBefore: z.array(genealogyNameSchema).optional(),
  matthewEntryId: textSchema.optional(),
});

const genealogiesSchema = z.strictObject({
  matthew: z.array(genealogyEntrySchema),
  luke: z.array(genealogyEntrySchema),
  matthewGroups: z
    .array(z.strictObject({ title: textSchema, firstEntryId: textSchema, lastEntryId: textSchema }))
    .length(3),
  notes: z.array(
    z.strictObject({
      id: textSchema,
      kind: z.enum(['observation', 'interpretation']),
      entryId: textSchema,
      title: textSchema,
      text: textSchema,
      verseRefs: verseRefsSchema,
    }),
  ),
});

/** The annotation makes `tsc` fail when `Dataset` gains a required field that the schema lacks. */
export const datasetSchema: z.ZodType<Dataset> = z.strictObject({
  datasetVersion: z.string().regex(/^\d+\.\d+\.\d+$/, 'must be MAJOR.MINOR.PATCH'),
  chronologyNote: textSchema,
  figures: z.array(figureSchema),
  relationships: z.array(relationshipSchema),
  familyLinks: z.array(familyLinkSchema),
  eras: z.array(eraSchema),
  books: z.array(bookSchema),
  lineagePaths: z.array(lineagePathSchema).length(1),
  starterLessons: z.array(starterLessonSchema),
  lifespans: z.array(lifespanSchema),
  genealogies: genealogiesSchema,
});
