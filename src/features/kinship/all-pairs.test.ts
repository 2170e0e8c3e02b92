import { dataset } from '@/dataset/dataset';

import { describeKinship } from './describe-kinship';
import { findTies } from './find-ties';
import { listFigureIds } from './kinship-graph';
import type { Term } from './terms';

const INVERSE_TERMS: [Term, Term][] = [
  ['parent', 'child'],
  ['grandparent', 'grandchild'],
  ['greatGrandparent', 'greatGrandchild'],
  ['greatGreatGrandparent', 'greatGreatGrandchild'],
  ['ancestor', 'descendant'],
  ['legalParent', 'legalChild'],
  ['adoptiveParent', 'adoptedChild'],
  ['uncle', 'nephew'],
  ['greatUncle', 'greatNephew'],
  ['greatGreatUncle', 'greatGreatNephew'],
  ['stepparent', 'stepchild'],
  ['parentInLaw', 'childInLaw'],
  ['teacher', 'disciple'],
  ['predecessor', 'successor'],
  ['preparedTheWayFor', 'announcedBy'],
  ['foreshadows', 'foreshadowedBy'],
  ['signOf', 'fulfillsSignOf'],
];

function invertTerm(term: Term) {
  return (
    INVERSE_TERMS.find((terms) => terms.includes(term))?.find((other) => other !== term) ?? term
  );
}

const records = [...dataset.relationships, ...dataset.familyLinks];
const figureIds = dataset.figures.map(({ id }) => id);
const pairs = figureIds.flatMap((fromId, index) =>
  figureIds.slice(index + 1).map((toId) => ({
    fromId,
    toId,
    forward: describeKinship(fromId, toId),
    backwardTies: findTies(toId, fromId),
  })),
);

function listFailingPairs(isValid: (pair: (typeof pairs)[number]) => boolean) {
  return pairs.filter((pair) => !isValid(pair)).map(({ fromId, toId }) => `${fromId} ${toId}`);
}

/** Collects the figures that `figureId` reaches by repeatedly applying `listNeighborIds`. */
function collectReachableIds(figureId: string, listNeighborIds: (id: string) => string[]) {
  const reachedIds = new Set([figureId]);
  reachedIds.forEach((id) => listNeighborIds(id).forEach((nextId) => reachedIds.add(nextId)));
  return reachedIds;
}

/** Returns a lookup of the figures that each figure reaches, itself included. */
function indexReachableIds(listNeighborIds: (id: string) => string[]) {
  const reachableIds = new Map(
    figureIds.map((id) => [id, collectReachableIds(id, listNeighborIds)]),
  );
  return (figureId: string) => reachableIds.get(figureId) ?? new Set<string>();
}

it('covers 11,476 pairs', () => {
  expect(pairs).toHaveLength(11_476);
});

it('finds a chain exactly when records connect the pair', () => {
  const getConnectedIds = indexReachableIds((id) =>
    records
      .filter(({ fromId, toId }) => fromId === id || toId === id)
      .flatMap(({ fromId, toId }) => [fromId, toId]),
  );

  expect(
    listFailingPairs(
      ({ fromId, toId, forward }) => getConnectedIds(fromId).has(toId) === forward.ties.length > 0,
    ),
  ).toEqual([]);
});

it('leads from one figure to the other over cited records, repeating no figure', () => {
  const citedRecords = new Set(records.filter(({ verseRefs }) => verseRefs.length > 0));

  const failingPairs = listFailingPairs(({ fromId, toId, forward }) =>
    forward.ties.every(({ chain }) => {
      const ids = listFigureIds(chain);
      const isJoined = chain.every(
        ({ source }, index) =>
          citedRecords.has(source) &&
          [source.fromId, source.toId].every((id) => id === ids[index] || id === ids[index + 1]),
      );
      return (
        isJoined && ids[0] === fromId && ids.at(-1) === toId && new Set(ids).size === ids.length
      );
    }),
  );

  expect(failingPairs).toEqual([]);
});

it('gives the reversed chain and the inverse term for the reversed pair', () => {
  const failingPairs = listFailingPairs(({ forward, backwardTies }) => {
    const expected = forward.ties.map(({ kind, chain, relation }) => [
      kind,
      listFigureIds(chain).reverse(),
      relation && { ...relation, term: invertTerm(relation.term) },
    ]);
    const actual = backwardTies.map(({ kind, chain, relation }) => [
      kind,
      listFigureIds(chain),
      relation,
    ]);
    return JSON.stringify(actual) === JSON.stringify(expected);
  });

  expect(failingPairs).toEqual([]);
});

describe('descent', () => {
  const descents = records.filter(({ type }) => type === 'parent_child' || type === 'descent');
  const getAncestorIds = indexReachableIds((id) =>
    descents.filter(({ toId }) => toId === id).map(({ fromId }) => fromId),
  );

  it('gives a direct line exactly when one figure descends from the other', () => {
    const failingPairs = listFailingPairs(({ fromId, toId, forward, backwardTies }) => {
      const hasDirectLine = [...forward.ties, ...backwardTies].some(({ chain }) =>
        chain.every(({ type }) => type === 'down'),
      );
      return (
        hasDirectLine === (getAncestorIds(fromId).has(toId) || getAncestorIds(toId).has(fromId))
      );
    });

    expect(failingPairs).toEqual([]);
  });

  it('names a family tie for every pair with a common ancestor', () => {
    const failingPairs = listFailingPairs(
      ({ fromId, toId, forward }) =>
        forward.ties.some(({ kind, relation }) => kind === 'family' && relation) ||
        ![...getAncestorIds(fromId)].some((id) => getAncestorIds(toId).has(id)),
    );

    expect(failingPairs).toEqual([]);
  });
});

it('calls the step from Joseph to Jesus legal in every chain that has it', () => {
  const failingPairs = listFailingPairs(({ forward }) =>
    forward.ties.every(
      ({ chain, caveats }) =>
        chain.some(({ source }) => source.id === 'parent_child:joseph-husband-of-mary:jesus') ===
        caveats.some((caveat) => caveat.includes('is legal')),
    ),
  );

  expect(failingPairs).toEqual([]);
});

it('gives the ties of a pair distinct labels', () => {
  expect(
    listFailingPairs(
      ({ forward: { ties } }) => new Set(ties.map(({ label }) => label)).size === ties.length,
    ),
  ).toEqual([]);
});
