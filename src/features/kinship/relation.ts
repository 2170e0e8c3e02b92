import { haveDifferentMothers } from '@/dataset/relatives';

import type { Step, StepType } from './kinship-graph';
import { isLineal, splitIntoSegments } from './segments';
import { getCollateralRelation, getLinealTerm, type Relation, type Term } from './terms';

/** The term for "A is B's first, and B is C's second", where one exists. */
const COMPOSED_TERMS: Partial<Record<`${Term} ${Term}`, Term>> = {
  'parent child': 'coParent',
  'spouse spouse': 'coSpouse',
  'spouse parent': 'stepparent',
  'child spouse': 'stepchild',
  'parent spouse': 'parentInLaw',
  'spouse child': 'childInLaw',
  'sibling spouse': 'siblingInLaw',
  'spouse sibling': 'siblingInLaw',
  'halfSibling spouse': 'siblingInLaw',
  'spouse halfSibling': 'siblingInLaw',
  'child parentInLaw': 'siblingInLaw',
  'childInLaw parent': 'siblingInLaw',
};

/** Sums the generations of the steps of `type`. Returns null when any of them is unknown. */
function countGenerations(segment: Step[], type: StepType): number | null {
  return segment
    .filter((step) => step.type === type)
    .reduce<number | null>(
      (total, { generationCount }) =>
        total === null || generationCount === null ? null : total + generationCount,
      0,
    );
}

function getLinealRelation(segment: Step[]): Relation {
  const isAncestor = segment.every(({ type }) => type === 'down');
  const role = isAncestor ? 'ancestor' : 'descendant';
  const generationCount = countGenerations(segment, isAncestor ? 'down' : 'up');
  const term = getLinealTerm(role, generationCount);
  return term === role && generationCount !== null ? { term, generationCount } : { term };
}

function getSegmentRelation(segment: Step[]): Relation {
  const [firstStep, secondStep] = segment;
  if (firstStep && !secondStep) return { term: firstStep.term };
  if (isLineal(segment)) return getLinealRelation(segment);

  const ascent = countGenerations(segment, 'up');
  const descent = countGenerations(segment, 'down');
  if (ascent === null || descent === null) return { term: 'distantRelative' };

  const acrossTerm = segment.find(({ type }) => type === 'across')?.term;
  if (acrossTerm === 'sibling' || acrossTerm === 'halfSibling') {
    // The siblings' common parent is one generation above both.
    return getCollateralRelation(ascent + 1, descent + 1);
  }
  if (acrossTerm !== undefined) return { term: 'relative' };

  const isSiblingPair = firstStep && secondStep && ascent === 1 && descent === 1;
  return isSiblingPair && haveDifferentMothers(firstStep.fromId, secondStep.toId)
    ? { term: 'halfSibling' }
    : getCollateralRelation(ascent, descent);
}

/** Returns what the chain's first figure is to its last, or undefined when no term names it. */
export function findRelation(chain: Step[]): Relation | undefined {
  const [first, second, third] = splitIntoSegments(chain).map(getSegmentRelation);
  if (!first || !second) return first;
  const term = third ? undefined : COMPOSED_TERMS[`${first.term} ${second.term}`];
  return term && { term };
}
