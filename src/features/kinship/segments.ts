import { isBloodlineStep, type Step } from './kinship-graph';

/**
 * A segment is a run of steps that one term can name: any single step, or a bloodline that goes up,
 * at most once across, then down. Two parents of one child (down, then up) are two segments.
 */
export function isSegmentContinued(previous: Step | undefined, step: Step): boolean {
  if (previous === undefined || !isBloodlineStep(previous) || !isBloodlineStep(step)) return false;
  return previous.type === 'up' || step.type === 'down';
}

export function splitIntoSegments(chain: Step[]): Step[][] {
  const segments: Step[][] = [];
  chain.forEach((step, index) => {
    if (isSegmentContinued(chain[index - 1], step)) segments.at(-1)?.push(step);
    else segments.push([step]);
  });
  return segments;
}

/** True when the chain runs only from an ancestor to a descendant, or the reverse. */
export function isLineal(chain: Step[]): boolean {
  return chain.every(({ type }) => type === 'up') || chain.every(({ type }) => type === 'down');
}

/**
 * Splits a collateral segment into the ascent, the two branches' siblings, and the descent. When a
 * branch starts with a person who is not a figure, or the segment is only the siblings, it splits
 * at the common ancestor instead. Empty parts are dropped.
 */
export function splitAtBranch(segment: Step[]): Step[][] {
  const ascentLength = segment.filter(({ type }) => type === 'up').length;
  const splitAt = (start: number, end: number): Step[][] =>
    [segment.slice(0, start), segment.slice(start, end), segment.slice(end)].filter(
      (part) => part.length > 0,
    );
  if (segment[ascentLength]?.type === 'across') return splitAt(ascentLength, ascentLength + 1);

  const hasSiblingFigures =
    segment[ascentLength - 1]?.term === 'child' && segment[ascentLength]?.term === 'parent';
  return hasSiblingFigures && segment.length > 2
    ? splitAt(ascentLength - 1, ascentLength + 1)
    : splitAt(ascentLength, ascentLength);
}
