import { RELATIONSHIP_TYPES } from '@/dataset/types';

import { dataset, findEdges } from './bundled-dataset';

function findParentIds(childId: string) {
  return dataset.relationships
    .filter(({ type, toId }) => type === 'parent_child' && toId === childId)
    .map(({ fromId }) => fromId);
}

it('has a relationship of every type', () => {
  expect(new Set(dataset.relationships.map(({ type }) => type))).toEqual(
    new Set(RELATIONSHIP_TYPES),
  );
});

it('has 64 figures in the path', () => {
  expect(dataset.lineagePaths[0]?.figureIds).toHaveLength(64);
});

it.each([
  ['uzziah', ['amaziah-king-of-judah']],
  ['jehoiachin', ['jehoiakim']],
  ['shelah-son-of-arphaxad', ['arphaxad']],
  ['zerubbabel', ['shealtiel']],
  ['amminadab', ['ram']],
  ['jochebed', ['levi-son-of-jacob']],
  ['absalom', ['david']],
  ['jesus', ['joseph-husband-of-mary', 'mary-mother-of-jesus']],
  ['mary-mother-of-jesus', []],
  ['james-brother-of-jesus', []],
  ['laban', []],
  ['lot', []],
  ['elizabeth', []],
  ['mark', []],
])('gives %s the parents %j', (childId, expectedParentIds) => {
  expect(findParentIds(childId)).toEqual(expectedParentIds);
});

it.each([
  ['dan', 'Bilhah'],
  ['naphtali', 'Bilhah'],
  ['gad-son-of-jacob', 'Zilpah'],
  ['asher', 'Zilpah'],
])('records the mother of %s as %s, with no edge from Leah or Rachel', (childId, motherName) => {
  expect(findParentIds(childId)).toEqual(['jacob-son-of-isaac']);
  expect(findEdges('jacob-son-of-isaac', childId)).toMatchObject([{ motherName }]);
});

it.each([
  ['joseph-husband-of-mary', 'jesus', [{ type: 'parent_child', qualifier: 'legal' }]],
  ['mordecai', 'esther', [{ type: 'parent_child', qualifier: 'adoptive' }]],
  ['abraham', 'sarah', [{ type: 'spouse' }, { type: 'sibling', qualifier: 'half' }]],
  ['judah', 'tamar-mother-of-perez', [{ type: 'in_law', qualifier: 'parent_in_law' }]],
  ['adam', 'eve', [{ type: 'spouse' }]],
  ['jesus', 'james-brother-of-jesus', [{ type: 'sibling' }]],
  ['matthew', 'james-son-of-alphaeus', []],
])('joins %s and %s by %j', (firstId, secondId, expectedEdges) => {
  expect(findEdges(firstId, secondId)).toMatchObject(expectedEdges);
});

it.each([
  ['shem', 502],
  ['abraham', 130],
  ['joseph-son-of-jacob', 91],
])("derives the father's age at the birth of %s as %i", (figureId, fatherAge) => {
  expect(dataset.lifespans).toContainEqual(
    expect.objectContaining({ figureId, fatherAge, derivation: expect.any(String) }),
  );
});

it("links Matthew's five women", () => {
  expect(dataset.genealogies.matthew.flatMap(({ mother }) => mother?.figureId ?? [])).toEqual([
    'tamar-mother-of-perez',
    'rahab',
    'ruth',
    'bathsheba',
    'mary-mother-of-jesus',
  ]);
});

it('lists the four kings that Matthew omits', () => {
  const omittedKings = dataset.genealogies.matthew.flatMap(
    ({ omittedBefore }) => omittedBefore ?? [],
  );

  expect(omittedKings.map(({ name }) => name)).toEqual([
    'Ahaziah',
    'Joash',
    'Amaziah',
    'Jehoiakim',
  ]);
});

it.each([
  ['Cainan', ['kenan', null]],
  ['Shealtiel', [null]],
  ['Zerubbabel', [null]],
  ['Heli', [null]],
])("links Luke's entries named %s to %j", (name, expectedFigureIds) => {
  const entries = dataset.genealogies.luke.filter((entry) => entry.name === name);

  expect(entries.map(({ figureId }) => figureId)).toEqual(expectedFigureIds);
});
