import { z } from 'zod';

// These schemas validate server responses and stored records. They check shape only: a length
// rule here would make a stored record unreadable as soon as the limit changed.

/** Normalized to one fixed-width form, so that string comparison equals instant comparison. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

const versionedFields = {
  id: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

export const noteSchema = z.object({
  ...versionedFields,
  body: z.string(),
  figureId: z.string().nullable(),
  conflictVersions: z.array(
    z.object({
      id: z.string(),
      body: z.string(),
      figureId: z.string().nullable(),
      updatedAt: timestampSchema,
    }),
  ),
});

export const studySetSchema = z.object({
  ...versionedFields,
  title: z.string(),
  theme: z.string(),
  figureIds: z.array(z.string()),
});

export const translationIdSchema = z.enum(['web', 'kjv', 'asv']);
export const viewportSchema = z.object({
  x: z.number(),
  y: z.number(),
  zoom: z.number().positive(),
});

export const preferencesSchema = z.object({
  // A translation that a later server adds must not stop this release from syncing.
  translationId: translationIdSchema.optional().catch(undefined),
  translationUpdatedAt: timestampSchema.optional(),
  lastViewport: viewportSchema.optional(),
  viewportUpdatedAt: timestampSchema.optional(),
});

export const changePageSchema = z.object({
  notes: z.array(noteSchema),
  sets: z.array(studySetSchema),
  preferences: preferencesSchema.nullable(),
  cursor: z.string(),
  hasMore: z.boolean(),
});

/** A note or its tombstone. */
export type NoteVersion = z.infer<typeof noteSchema>;
/** A study set or its tombstone. */
export type StudySetVersion = z.infer<typeof studySetSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
