import { dataset } from '@/dataset/dataset';

import { describeKinship } from './describe-kinship';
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
    backward: describeKinship(toId, fromId),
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

function indexReachableIds(listNeighborIds: (id: string) => string[]) {
  const neighborIds = Object.fromEntries(figureIds.map((id) => [id, listNeighborIds(id)]));
  return Object.fromEntries(
    figureIds.map((id) => [id, collectReachableIds(id, (otherId) => neighborIds[otherId])]),
  );
}

it('covers 11,476 pairs', () => {
  expect(pairs).toHaveLength(11_476);
});

it('finds a chain exactly when records connect the pair', () => {
  const connectedIds = indexReachableIds((id) =>
    records
      .map(({ fromId, toId }) => [fromId, toId])
      .filter((ids) => ids.includes(id))
      .flat(),
  );

  expect(
    listFailingPairs(
      ({ fromId, toId, forward }) => connectedIds[fromId].has(toId) === forward.ties.length > 0,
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
  const failingPairs = listFailingPairs(({ forward, backward }) => {
    const expected = forward.ties.map(({ kind, chain, relation }) => [
      kind,
      listFigureIds(chain).reverse(),
      relation && { ...relation, term: invertTerm(relation.term) },
    ]);
    const actual = backward.ties.map(({ kind, chain, relation }) => [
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
  const ancestorIds = indexReachableIds((id) =>
    descents.filter(({ toId }) => toId === id).map(({ fromId }) => fromId),
  );

  it('gives a direct line exactly when one figure descends from the other', () => {
    const failingPairs = listFailingPairs(({ fromId, toId, forward, backward }) => {
      const hasDirectLine = [...forward.ties, ...backward.ties].some(({ chain }) =>
        chain.every(({ type }) => type === 'down'),
      );
      return hasDirectLine === (ancestorIds[fromId].has(toId) || ancestorIds[toId].has(fromId));
    });

    expect(failingPairs).toEqual([]);
  });

  it('names a family tie for every pair with a common ancestor', () => {
    const failingPairs = listFailingPairs(
      ({ fromId, toId, forward }) =>
        forward.ties.some(({ kind, relation }) => kind === 'family' && relation) ||
        ![...ancestorIds[fromId]].some((id) => ancestorIds[toId].has(id)),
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
