import { z } from 'zod';

export const MAX_NOTE_COUNT = 500;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_SET_COUNT = 100;
export const MAX_SET_TITLE_LENGTH = 80;
export const MAX_SET_THEME_LENGTH = 200;
export const MAX_SET_FIGURE_COUNT = 60;

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns the length of `text` in Unicode code points, the unit of every length limit. */
export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIRS, '_').length;
}

// Each issue message is a key of the `sync` namespace.

/** The body is stored exactly as typed, surrounding whitespace included. */
export const noteFieldsSchema = z.object({
  body: z
    .string()
    .refine((body) => body.trim() !== '', 'validation.noteEmpty')
    .refine((body) => countCodePoints(body) <= MAX_NOTE_LENGTH, 'validation.noteTooLong'),
  figureId: z.string().nullable(),
});

export const studySetFieldsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'validation.titleEmpty')
    .refine((title) => countCodePoints(title) <= MAX_SET_TITLE_LENGTH, 'validation.titleTooLong'),
  theme: z
    .string()
    .trim()
    .refine((theme) => countCodePoints(theme) <= MAX_SET_THEME_LENGTH, 'validation.themeTooLong'),
  figureIds: z
    .array(z.string())
    .min(1, 'validation.noFigures')
    .max(MAX_SET_FIGURE_COUNT, 'validation.tooManyFigures')
    .refine((ids) => new Set(ids).size === ids.length, 'validation.duplicateFigure'),
});

export type NoteFields = z.infer<typeof noteFieldsSchema>;
export type StudySetFields = z.infer<typeof studySetFieldsSchema>;

export type LimitCode = 'note_limit_reached' | 'set_limit_reached';

/** A save that would exceed MAX_NOTE_COUNT or MAX_SET_COUNT. */
export class RecordLimitError extends Error {
  readonly code: LimitCode;

  constructor(code: LimitCode, maxCount: number) {
    super(`The collection already holds ${maxCount} records (${code}).`);
    this.name = 'RecordLimitError';
    this.code = code;
  }
}
