import { getSteps, isFamilyStep, isUnknownDescent, type Step } from './kinship-graph';
import { isSegmentContinued } from './segments';

/** Exceeds the generation count of any chain, so that fewer segments always win. */
const SEGMENT_COST = 1000;

/** The generations charged for a descent of unknown length, so that recorded lines win. */
const UNKNOWN_DESCENT_COST = 40;

/** A pattern or a sign joins people who never met, so it counts as two segments. */
function isTypology({ term }: Step): boolean {
  return ['foreshadows', 'foreshadowedBy', 'signOf', 'fulfillsSignOf'].includes(term);
}

interface SearchNode {
  figureId: string;
  cost: number;
  step?: Step;
  parent?: SearchNode;
}

function getStepCost(previous: Step | undefined, step: Step): number {
  const segmentCount = Number(!isSegmentContinued(previous, step)) + Number(isTypology(step));
  const distance = isUnknownDescent(step) ? UNKNOWN_DESCENT_COST : (step.generationCount ?? 1);
  return segmentCount * SEGMENT_COST + distance;
}

function traceChain({ step, parent }: SearchNode): Step[] {
  return step && parent ? [...traceChain(parent), step] : [];
}

/**
 * Returns the chain with the fewest segments and then the fewest generations (Dijkstra). The search
 * runs over steps, not figures, because the cost of a step depends on the one before it.
 */
export function findBestChain(
  fromId: string,
  toId: string,
  isStepAllowed: (step: Step) => boolean,
): Step[] | undefined {
  const queue: SearchNode[] = [{ figureId: fromId, cost: 0 }];
  const lowestCosts = new Map<Step, number>();
  const firstCosts = new Map<string, number>();
  for (let node = queue.shift(); node !== undefined; node = queue.shift()) {
    if (node.figureId === toId) return traceChain(node);
    const firstCost = firstCosts.get(node.figureId) ?? node.cost;
    firstCosts.set(node.figureId, firstCost);
    // Reaching a figure again, by another step, can save at most one segment.
    if (node.cost >= firstCost + SEGMENT_COST) continue;

    for (const step of getSteps(node.figureId).filter(isStepAllowed)) {
      const cost = node.cost + getStepCost(node.step, step);
      if (cost >= (lowestCosts.get(step) ?? Infinity)) continue;
      lowestCosts.set(step, cost);
      const index = queue.findIndex((queued) => queued.cost > cost);
      const nextNode = { figureId: step.toId, cost, step, parent: node };
      queue.splice(index === -1 ? queue.length : index, 0, nextNode);
    }
  }
  return undefined;
}

/** Lists every family chain of at most `maxLength` steps that repeats no figure, shortest first. */
export function listShortFamilyChains(fromId: string, toId: string, maxLength: number): Step[][] {
  const extendChain = (chain: Step[], figureId: string): Step[][] => {
    if (figureId === toId) return [chain];
    if (chain.length === maxLength) return [];
    return getSteps(figureId)
      .filter(
        (step) => isFamilyStep(step) && chain.every((visited) => visited.fromId !== step.toId),
      )
      .flatMap((step) => extendChain([...chain, step], step.toId));
  };
  return extendChain([], fromId).sort((first, second) => first.length - second.length);
}

export function countDescentLines(descendantId: string, ancestorId: string): number {
  if (descendantId === ancestorId) return 1;
  return getSteps(descendantId)
    .filter(({ type }) => type === 'up')
    .reduce((lineCount, { toId }) => lineCount + countDescentLines(toId, ancestorId), 0);
}
