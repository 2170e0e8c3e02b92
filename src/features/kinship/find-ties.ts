import { findBestChain, listShortFamilyChains } from './chain-search';
import {
  getSteps,
  isBloodlineStep,
  isFamilyStep,
  isUnknownDescent,
  listFigureIds,
  reverseChain,
  type Step,
} from './kinship-graph';
import { findRelation } from './relation';
import { isLineal, splitIntoSegments } from './segments';
import type { Relation } from './terms';

/** Enough for first cousins through their common grandparent. */
const MAX_SECOND_TIE_LENGTH = 4;

/** One way in which two figures are connected. */
export interface Tie {
  kind: 'family' | 'marriage' | 'other';
  chain: Step[];
  /** What the chain's first figure is to its last. Undefined when no single term names it. */
  relation: Relation | undefined;
}

function getTieKind(chain: Step[]): Tie['kind'] {
  if (!chain.every(isFamilyStep)) return 'other';
  return chain.every(isBloodlineStep) ? 'family' : 'marriage';
}

function createTie(chain: Step[]): Tie {
  return { kind: getTieKind(chain), chain, relation: findRelation(chain) };
}

function isBloodline(chain: Step[]): boolean {
  return chain.every(isBloodlineStep) && splitIntoSegments(chain).length === 1;
}

/** An in-law, a stepparent, a co-wife, a co-parent, or the spouse of a direct relative. */
function isCloseAlliance(chain: Step[]): boolean {
  if (splitIntoSegments(chain).length !== 2) return false;
  const hasSpouseStep = chain.some(({ term }) => term === 'spouse');
  return findRelation(chain) !== undefined || (chain.length === 2 && hasSpouseStep);
}

/** First cousins who are also related through other people, as Leah's and Rachel's sons are. */
function isSeparateCousinship(chain: Step[], bloodline: Step[]): boolean {
  const relation = findRelation(chain);
  const bloodlineIds = listFigureIds(bloodline).slice(1, -1);
  return (
    relation?.term === 'firstCousin' &&
    relation.removal === undefined &&
    listFigureIds(chain).every((figureId) => !bloodlineIds.includes(figureId))
  );
}

function findAlliance(shortChains: Step[][]): Step[] | undefined {
  const statedTie = shortChains.find(
    (chain) => chain.length === 1 && getTieKind(chain) === 'marriage',
  );
  if (statedTie === undefined) return shortChains.find(isCloseAlliance);
  // Other alliances would restate the stated one, but in-laws can also share a child.
  const areSpouses = findRelation(statedTie)?.term === 'spouse';
  return shortChains.find((chain) => !areSpouses && findRelation(chain)?.term === 'coParent');
}

function findFamilyChains(fromId: string, toId: string): (Step[] | undefined)[] {
  const bestChain = findBestChain(fromId, toId, isFamilyStep);
  if (bestChain === undefined) return [];
  // Every father is also the mother's husband: such by-products are not second ties.
  if (isLineal(bestChain)) return [bestChain];

  const shortChains = listShortFamilyChains(fromId, toId, MAX_SECOND_TIE_LENGTH);
  const alliance = findAlliance(shortChains);
  // A bloodline is one segment, so only a single marriage step can have beaten it.
  const bloodline =
    bestChain.length === 1 ? findBestChain(fromId, toId, isBloodlineStep) : bestChain;
  if (bloodline === undefined || !isBloodline(bloodline)) return [alliance ?? bestChain];
  return [bloodline, alliance, shortChains.find((chain) => isSeparateCousinship(chain, bloodline))];
}

/**
 * Blood comes before marriage, and marriage before other ties, with two exceptions: a spouse comes
 * first, and a tie with no term, or only a common tribe, comes last.
 */
function getTieRank({ kind, chain, relation }: Tie): number {
  const isTribal = relation?.term === 'distantRelative' && chain.some(isUnknownDescent);
  if (relation?.term === 'spouse') return 0;
  if (relation === undefined || isTribal) return 5;
  if (relation.term === 'coParent') return 3;
  if (relation.term === 'adoptiveParent' || relation.term === 'adoptedChild') return 2;
  return { family: 1, marriage: 2, other: 4 }[kind];
}

function findOrderedTies(fromId: string, toId: string): Tie[] {
  const directChains = getSteps(fromId)
    .filter((step) => step.toId === toId)
    .map((step) => [step]);
  const chains = [...directChains, ...findFamilyChains(fromId, toId)];
  if (chains.length === 0) chains.push(findBestChain(fromId, toId, () => true));

  const ties = chains.filter((chain) => chain !== undefined).map(createTie);
  return ties
    .filter(
      (tie, index) =>
        ties.findIndex(({ relation }) => relation?.term === tie.relation?.term) === index,
    )
    .sort((first, second) => getTieRank(first) - getTieRank(second));
}

/** Returns the ties from `fromId` to `toId`, main tie first. Empty when the dataset has no chain. */
export function findTies(fromId: string, toId: string): Tie[] {
  if (fromId === toId) return [];
  // Searching in one fixed direction gives both orders of a pair the same chains.
  return fromId < toId
    ? findOrderedTies(fromId, toId)
    : findOrderedTies(toId, fromId).map(({ chain }) => createTie(reverseChain(chain)));
}
