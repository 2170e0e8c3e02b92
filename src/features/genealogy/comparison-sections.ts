import type { Genealogies, GenealogyEntry } from '@/dataset/types';

/**
 * `lukeOnly` precedes Matthew's first name. In a `disputed` section both lists have the same names,
 * but they may not be the same people.
 */
export type SectionKind = 'lukeOnly' | 'shared' | 'different' | 'disputed';

/** A run of entries over which the two lists relate in one way. */
export interface ComparisonSection {
  kind: SectionKind;
  matthew: GenealogyEntry[];
  luke: GenealogyEntry[];
}

/** Splits both lists into consecutive sections at the entries that `matthewEntryId` aligns. */
export function splitIntoSections({ matthew, luke }: Genealogies): ComparisonSection[] {
  const sections: ComparisonSection[] = [];
  const appendEntries = (part: ComparisonSection): void => {
    const lastSection = sections.at(-1);
    if (lastSection?.kind === part.kind) {
      lastSection.matthew.push(...part.matthew);
      lastSection.luke.push(...part.luke);
    } else if (part.matthew.length + part.luke.length > 0) {
      sections.push(part);
    }
  };

  let matthewStart = 0;
  let lukeStart = 0;
  luke.forEach((lukeEntry, lukeIndex) => {
    const matthewEntry = matthew.find(({ id }) => id === lukeEntry.matthewEntryId);
    if (matthewEntry === undefined) return;
    const matthewIndex = matthew.indexOf(matthewEntry);
    appendEntries({
      kind: matthewIndex === 0 ? 'lukeOnly' : 'different',
      matthew: matthew.slice(matthewStart, matthewIndex),
      luke: luke.slice(lukeStart, lukeIndex),
    });
    appendEntries({
      kind: lukeEntry.figureId === matthewEntry.figureId ? 'shared' : 'disputed',
      matthew: [matthewEntry],
      luke: [lukeEntry],
    });
    matthewStart = matthewIndex + 1;
    lukeStart = lukeIndex + 1;
  });
  return sections;
}
