import type {
  Genealogies,
  GenealogyEntry,
  GenealogyGroup,
  GenealogyName,
  GenealogyNote,
} from '@/dataset/types';

import { splitIntoSections, type ComparisonSection } from './comparison-sections';

export interface NameCell extends GenealogyName {
  /** Null for a king that Matthew omits, who is no entry of the list. */
  entryId: string | null;
  mother?: GenealogyName;
  /** The entry's number in each of Matthew's groups that includes it. David has two. */
  groupPositions: number[];
}

type RowContent =
  | { type: 'section' }
  | { type: 'group'; group: GenealogyGroup; groupNumber: number }
  | { type: 'names'; matthew: NameCell | undefined; luke: NameCell | undefined }
  | { type: 'note'; note: GenealogyNote };

export type ComparisonRow = RowContent & { section: ComparisonSection };

function getGroupPositions({ matthew, matthewGroups }: Genealogies, entryId: string): number[] {
  const entryIds = matthew.map(({ id }) => id);
  const index = entryIds.indexOf(entryId);
  return matthewGroups.flatMap(({ firstEntryId, lastEntryId }) => {
    const firstIndex = entryIds.indexOf(firstEntryId);
    const isInGroup = firstIndex <= index && index <= entryIds.indexOf(lastEntryId);
    return isInGroup ? [index - firstIndex + 1] : [];
  });
}

function createCells(genealogies: Genealogies, entries: GenealogyEntry[]): NameCell[] {
  return entries.flatMap(({ id, name, verseRef, figureId, mother, omittedBefore = [] }) => [
    ...omittedBefore.map((omitted) => ({ ...omitted, entryId: null, groupPositions: [] })),
    {
      name,
      verseRef,
      figureId,
      mother,
      entryId: id,
      groupPositions: getGroupPositions(genealogies, id),
    },
  ]);
}

/** Returns one row of names, with the group that starts at it and the notes that follow it. */
function createNameRows(
  { matthewGroups, notes }: Genealogies,
  matthew: NameCell | undefined,
  luke: NameCell | undefined,
): RowContent[] {
  return [
    ...matthewGroups
      .map((group, index) => ({ type: 'group' as const, group, groupNumber: index + 1 }))
      .filter(({ group }) => group.firstEntryId === matthew?.entryId),
    { type: 'names', matthew, luke },
    ...notes
      .filter(({ entryId }) => entryId === matthew?.entryId || entryId === luke?.entryId)
      .map((note) => ({ type: 'note' as const, note })),
  ];
}

function createSectionRows(genealogies: Genealogies, section: ComparisonSection): RowContent[] {
  const matthewCells = createCells(genealogies, section.matthew);
  const lukeCells = createCells(genealogies, section.luke);
  const nameRows = Array.from(
    { length: Math.max(matthewCells.length, lukeCells.length) },
    (_, index) => createNameRows(genealogies, matthewCells[index], lukeCells[index]),
  );
  return [{ type: 'section' }, ...nameRows.flat()];
}

/** Lays out both genealogies as one list, from the earliest generation to Jesus. */
export function buildComparisonRows(genealogies: Genealogies): ComparisonRow[] {
  return splitIntoSections(genealogies).flatMap((section) =>
    createSectionRows(genealogies, section).map((row) => ({ ...row, section })),
  );
}
