import type { RelationshipType } from '@/dataset/types';

import { checkEditedDataset, checkEditedRecord, createVerseRef } from '../test-support';

function checkAddedEdge(type: RelationshipType, fromId: string, toId: string) {
  const verseRefs = [createVerseRef('GEN', 5, 1, 32), createVerseRef('GEN', 4, 1)];
  return checkEditedDataset(({ relationships }) =>
    relationships.push({ id: 'added', type, fromId, toId, verseRefs }),
  );
}

it('rejects a duplicate edge', () => {
  expect(checkAddedEdge('parent_child', 'adam', 'seth')).toEqual([
    'added: duplicate parent_child edge between adam and seth',
  ]);
});

it('rejects a symmetric edge stored in both directions', () => {
  expect(checkAddedEdge('spouse', 'eve', 'adam')).toEqual([
    'added: duplicate spouse edge between eve and adam',
  ]);
});

it('rejects an edge from a figure to itself', () => {
  expect(checkAddedEdge('companion', 'noah', 'noah')).toEqual(['added: fromId equals toId']);
});

it('names every edge of a parent cycle', () => {
  expect(checkAddedEdge('parent_child', 'enosh', 'adam')).toEqual([
    'parent_child:adam:seth: part of a parent cycle',
    'parent_child:seth:enosh: part of a parent cycle',
    'added: part of a parent cycle',
  ]);
});

it.each([
  ['adam', 'seth'],
  ['seth', 'adam'],
])('rejects a sibling edge from %s to %s, who are parent and child', (fromId, toId) => {
  expect(checkAddedEdge('sibling', fromId, toId)).toEqual([
    `added: ${fromId} and ${toId} are also parent and child`,
  ]);
});

it('rejects a forerunner without a qualifier', () => {
  expect(checkAddedEdge('forerunner', 'adam', 'noah')).toEqual([
    'added: forerunner requires a qualifier',
  ]);
});

it("rejects another type's qualifier", () => {
  expect(checkEditedRecord('relationships', 'spouse:adam:eve', { qualifier: 'half' })).toEqual([
    'spouse:adam:eve: spouse does not accept qualifier "half"',
  ]);
});

it('rejects a break in the path', () => {
  expect(
    checkEditedRecord('relationships', 'parent_child:obed:jesse', { type: 'companion' }),
  ).toEqual(['adam_to_jesus: no parent_child edge from obed to jesse']);
});

it('rejects a path that does not end with Jesus', () => {
  expect(checkEditedDataset(({ lineagePaths }) => lineagePaths[0]?.figureIds.pop())).toContain(
    'adam_to_jesus: must start with adam and end with jesus',
  );
});

it('rejects a premium figure in the path', () => {
  expect(checkEditedRecord('figures', 'boaz', { isFree: false })).toEqual([
    'adam_to_jesus: boaz must be free',
  ]);
});
