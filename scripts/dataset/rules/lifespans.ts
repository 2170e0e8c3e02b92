import type { Dataset } from '@/dataset/types';

import { extractYearCounts } from '../number-words';
import { containsName, getPassageText, type Scripture } from '../scripture';

import { getAdjacentPairs, getFigureNames, getRecord, isParentOf } from './rule';

/** Matches an equation such as `600 + 2 − 100 = 502`. The minus is U+2212. */
const EQUATION_PATTERN = /(\d+(?: [+−] \d+)+) = (\d+)/;

/** True when `text` states `years`, or states every term of an equation in `explanation` for it. */
function isYearCountSupported(years: number, text: string, explanation = ''): boolean {
  const statedCounts = extractYearCounts(text);
  const [, expression, result] = EQUATION_PATTERN.exec(explanation) ?? [];
  if (expression === undefined) {
    return statedCounts.includes(years);
  }
  const terms = expression.replaceAll(' − ', ' + -').split(' + ').map(Number);
  return (
    terms.every((term) => statedCounts.includes(Math.abs(term))) &&
    terms.reduce((sum, term) => sum + term) === years &&
    Number(result) === years
  );
}

export function checkLifespanSequence(dataset: Dataset): string[] {
  return getAdjacentPairs(dataset.lifespans).flatMap(([father, { figureId, fatherAge }]) => {
    if (!isParentOf(dataset, father.figureId, figureId)) {
      return [`lifespan of ${figureId}: follows ${father.figureId}, who is not the parent`];
    }
    return fatherAge === null || fatherAge > father.yearsLived
      ? [`lifespan of ${figureId}: fatherAge ${fatherAge} is not within the father's life`]
      : [];
  });
}

export function checkLifespanNumbers(
  { lifespans, figures }: Dataset,
  scripture: Scripture,
): string[] {
  return lifespans.flatMap((lifespan) => {
    const { figureId, fatherAge, derivation, yearsLived, note } = lifespan;
    const birthText = getPassageText(scripture, 'web', lifespan.fatherAgeVerseRefs);
    const lifeText = getPassageText(scripture, 'web', lifespan.yearsLivedVerseRefs);
    const names = getFigureNames(getRecord(figures, figureId));
    const isNamedIn = (text: string): boolean => names.some((name) => containsName(text, name));
    const violations: string[] = [];
    if (
      fatherAge !== null &&
      !(isNamedIn(birthText) && isYearCountSupported(fatherAge, birthText, derivation))
    ) {
      violations.push(
        `lifespan of ${figureId}: the cited verses do not give fatherAge ${fatherAge}`,
      );
    }
    if (!(isNamedIn(lifeText) && isYearCountSupported(yearsLived, lifeText, note))) {
      violations.push(
        `lifespan of ${figureId}: the cited verses do not give yearsLived ${yearsLived}`,
      );
    }
    return violations;
  });
}
