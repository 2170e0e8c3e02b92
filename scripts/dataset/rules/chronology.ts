import type { Dataset } from '@/dataset/types';

import { getAdjacentPairs, getRecord } from './rule';

export function checkEraSequence({ eras }: Dataset): string[] {
  return [
    ...eras
      .filter(({ startYear, endYear }) => startYear >= endYear)
      .map(({ id }) => `${id}: startYear must precede endYear`),
    ...getAdjacentPairs(eras)
      .filter(
        ([previous, era]) => era.order !== previous.order + 1 || era.startYear !== previous.endYear,
      )
      .map(([previous, era]) => `${era.id}: order and startYear must continue from ${previous.id}`),
  ];
}

export function checkFigureYears({ figures, eras }: Dataset): string[] {
  return figures.flatMap(({ id, eraId, approxYear }) => {
    if (approxYear === null) {
      return [];
    }
    const { isDated, startYear, endYear } = getRecord(eras, eraId);
    if (!isDated) {
      return [`${id}: approxYear must be null in the undated era ${eraId}`];
    }
    return approxYear >= startYear && approxYear <= endYear
      ? []
      : [`${id}: approxYear ${approxYear} is outside era ${eraId} (${startYear} to ${endYear})`];
  });
}

/** The tree draws eras in order, a parent above the child and spouses in one row. */
export function checkFamilyEras({ figures, eras, relationships }: Dataset): string[] {
  const getEraOrder = (figureId: string): number =>
    getRecord(eras, getRecord(figures, figureId).eraId).order;
  return relationships.flatMap(({ id, type, fromId, toId }) => {
    if (type === 'spouse' && getEraOrder(fromId) !== getEraOrder(toId)) {
      return [`${id}: spouses must share an era`];
    }
    if (type === 'parent_child' && getEraOrder(fromId) > getEraOrder(toId)) {
      return [`${id}: the child's era precedes the parent's`];
    }
    return [];
  });
}
