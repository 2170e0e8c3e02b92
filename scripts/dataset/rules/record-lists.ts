import type { Dataset, Figure, GenealogyEntry, GenealogyName, VerseRef } from '@/dataset/types';

export function listFigureVerseRefs({ verseRefs, keyVerse, meaningSource }: Figure): VerseRef[] {
  return [...verseRefs, keyVerse, ...(meaningSource.verseRef ? [meaningSource.verseRef] : [])];
}

export function listGenealogyEntries({ genealogies }: Dataset): GenealogyEntry[] {
  return [...genealogies.matthew, ...genealogies.luke];
}

/** Lists each entry, its mother and its omitted generations, all under the entry's `id`. */
export function listGenealogyNames(dataset: Dataset): (GenealogyName & { id: string })[] {
  return listGenealogyEntries(dataset).flatMap((entry) =>
    [entry, ...(entry.mother ? [entry.mother] : []), ...(entry.omittedBefore ?? [])].map(
      (genealogyName) => ({ ...genealogyName, id: entry.id }),
    ),
  );
}
