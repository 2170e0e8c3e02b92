import { z } from 'zod';

import { LANES_PER_COLUMN } from './geometry';

const columnSchema = z.number().multipleOf(1 / LANES_PER_COLUMN);

const rowSchema = z.strictObject({
  /** The column of each figure, by figure id. Column 0 is the line from Adam to Jesus. */
  columns: z.record(z.string(), columnSchema),
  /** Horizontal lanes to add to the gutter below the row. */
  extraLaneCount: z.int().nonnegative().optional(),
});

const captionSchema = z.strictObject({
  text: z.string().min(1),
  figureIds: z.array(z.string()).min(1),
});

/** The schema of data/tree-grid.json. */
export const gridSchema = z.strictObject({
  rows: z.array(rowSchema),
  /** The column that a long edge runs down, by relationship id. */
  marginColumns: z.record(z.string(), columnSchema),
  captions: z.array(captionSchema),
  prominentFigureIds: z.array(z.string()),
});

export type Grid = z.infer<typeof gridSchema>;
export type GridRow = z.infer<typeof rowSchema>;
export type GridCaption = z.infer<typeof captionSchema>;
