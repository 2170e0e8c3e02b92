import type { Dataset, Figure, Relationship, VerseRef } from '@/dataset/types';

import { TRANSLATION_IDS } from '../../translations/translations';
import {
  containsName,
  formatVerseRef,
  getPassageText,
  getVerseTexts,
  type Scripture,
} from '../scripture';

import { CITATION_EXCEPTIONS } from './citation-exceptions';
import { listFigureVerseRefs, listGenealogyNames } from './record-lists';
import { getFigureNames, getRecord } from './rule';

function listCitingRecords(dataset: Dataset): { id: string; verseRefs: VerseRef[] }[] {
  return [
    ...dataset.figures.map((figure) => ({ id: figure.id, verseRefs: listFigureVerseRefs(figure) })),
    ...dataset.relationships,
    ...dataset.familyLinks,
    ...dataset.lifespans.map(({ figureId, fatherAgeVerseRefs, yearsLivedVerseRefs }) => ({
      id: `lifespan of ${figureId}`,
      verseRefs: [...fatherAgeVerseRefs, ...yearsLivedVerseRefs],
    })),
    ...listGenealogyNames(dataset).map(({ id, verseRef }) => ({ id, verseRefs: [verseRef] })),
    ...dataset.genealogies.notes,
  ];
}

export function checkVersesExist(dataset: Dataset, scripture: Scripture): string[] {
  return listCitingRecords(dataset).flatMap(({ id, verseRefs }) =>
    verseRefs.flatMap((verseRef) => {
      const incompleteIds = TRANSLATION_IDS.filter((translationId) =>
        getVerseTexts(scripture, translationId, verseRef).includes(''),
      );
      return incompleteIds.length === 0
        ? []
        : [`${id}: ${formatVerseRef(verseRef)} is missing from ${incompleteIds.join(', ')}`];
    }),
  );
}

/** A figure's `books` must cover its own references and those of its relationships. */
export function checkFigureBooks({ figures, relationships }: Dataset): string[] {
  return figures.flatMap((figure) => {
    const edgeVerseRefs = relationships
      .filter(({ fromId, toId }) => fromId === figure.id || toId === figure.id)
      .flatMap(({ verseRefs }) => verseRefs);
    return [...listFigureVerseRefs(figure), ...edgeVerseRefs]
      .filter(({ book }) => !figure.books.includes(book))
      .map((verseRef) => `${figure.id}: books lacks the book of ${formatVerseRef(verseRef)}`);
  });
}

function isFigureNamed(scripture: Scripture, figure: Figure, verseRef: VerseRef): boolean {
  const hasException = CITATION_EXCEPTIONS.some(
    ({ figureId, passage, wording }) =>
      figureId === figure.id &&
      passage === formatVerseRef(verseRef) &&
      containsName(getPassageText(scripture, 'web', [verseRef]), wording),
  );
  return (
    hasException ||
    TRANSLATION_IDS.some((translationId) => {
      const text = getPassageText(scripture, translationId, [verseRef]);
      return getFigureNames(figure).some((name) => containsName(text, name));
    })
  );
}

/** Every passage in `verseRefs` must name the figure. */
export function checkFigurePassages({ figures }: Dataset, scripture: Scripture): string[] {
  return figures.flatMap((figure) =>
    figure.verseRefs
      .filter((verseRef) => !isFigureNamed(scripture, figure, verseRef))
      .map((verseRef) => `${figure.id}: ${formatVerseRef(verseRef)} does not name ${figure.name}`),
  );
}

type CitedPair = Pick<Relationship, 'id' | 'fromId' | 'toId' | 'verseRefs'>;

/** Taken together, the passages must name both figures and each of `otherNames`. */
function checkPairPassages(
  { figures }: Dataset,
  scripture: Scripture,
  { id, fromId, toId, verseRefs }: CitedPair,
  otherNames: string[],
): string[] {
  const missingFigureNames = [fromId, toId]
    .map((figureId) => getRecord(figures, figureId))
    .filter((figure) => !verseRefs.some((verseRef) => isFigureNamed(scripture, figure, verseRef)))
    .map(({ name }) => name);
  const text = getPassageText(scripture, 'web', verseRefs);
  const missingOtherNames = otherNames.filter((name) => !containsName(text, name));
  const passages = verseRefs.map(formatVerseRef).join('; ');
  return [...missingFigureNames, ...missingOtherNames].map(
    (name) => `${id}: ${passages} does not name ${name}`,
  );
}

export function checkRelationshipPassages(dataset: Dataset, scripture: Scripture): string[] {
  return dataset.relationships.flatMap((edge) =>
    checkPairPassages(dataset, scripture, edge, edge.motherName ? [edge.motherName] : []),
  );
}

export function checkFamilyLinkPassages(dataset: Dataset, scripture: Scripture): string[] {
  return dataset.familyLinks.flatMap((link) =>
    checkPairPassages(dataset, scripture, link, link.viaNames ?? []),
  );
}

export function checkFamilyLinkQuotations(
  { familyLinks }: Dataset,
  scripture: Scripture,
): string[] {
  return familyLinks
    .filter(
      ({ quotation, verseRefs }) =>
        !getPassageText(scripture, 'web', verseRefs.slice(0, 1)).includes(quotation),
    )
    .map(({ id, quotation }) => `${id}: the first passage lacks the quotation "${quotation}"`);
}
