import { dataset } from '@/dataset/dataset';

import { buildComparisonRows } from './comparison-rows';

const { genealogies } = dataset;
const rows = buildComparisonRows(genealogies);
const nameRows = rows.filter((row) => row.type === 'names');

function listCells(gospel: 'matthew' | 'luke') {
  return nameRows.flatMap((row) => row[gospel] ?? []);
}

it.each(['matthew', 'luke'] as const)('lists every entry of %s once, in order', (gospel) => {
  const entryIds = listCells(gospel).flatMap(({ entryId }) => entryId ?? []);

  expect(entryIds).toEqual(genealogies[gospel].map(({ id }) => id));
});

it('starts a section wherever the lists meet or part', () => {
  const sections = rows
    .filter(({ type }) => type === 'section')
    .map(({ section: { kind, matthew, luke } }) => [kind, matthew[0]?.name, luke[0]?.name]);

  expect(sections).toEqual([
    ['lukeOnly', undefined, 'Adam'],
    ['shared', 'Abraham', 'Abraham'],
    ['different', 'Solomon', 'Nathan'],
    ['disputed', 'Shealtiel', 'Shealtiel'],
    ['different', 'Abiud', 'Rhesa'],
    ['shared', 'Joseph', 'Joseph'],
  ]);
});

it('puts aligned entries in one row', () => {
  const alignedEntries = genealogies.luke.filter(({ matthewEntryId }) => matthewEntryId);

  const neighborIds = alignedEntries.map(
    ({ id }) => nameRows.find(({ luke }) => luke?.entryId === id)?.matthew?.entryId,
  );

  expect(neighborIds).toEqual(alignedEntries.map(({ matthewEntryId }) => matthewEntryId));
});

it('inserts the omitted kings where Chronicles lists them', () => {
  const names = listCells('matthew').map(({ name, entryId }) => (entryId ? name : `(${name})`));

  expect(names.join(' ')).toContain('Joram (Ahaziah) (Joash) (Amaziah) Uzziah');
  expect(names.join(' ')).toContain('Josiah (Jehoiakim) Jechoniah');
});

it('counts to fourteen three times, counting only David twice', () => {
  const cells = listCells('matthew');
  const positions = Array.from({ length: 14 }, (_, index) => index + 1);

  expect(cells.flatMap(({ groupPositions }) => groupPositions)).toEqual([
    ...positions,
    ...positions,
    ...positions,
  ]);
  expect(cells.filter(({ groupPositions }) => groupPositions.length > 1)).toMatchObject([
    { name: 'David' },
  ]);
});

it('includes every note once', () => {
  const noteIds = rows.flatMap((row) => (row.type === 'note' ? row.note.id : []));

  expect(noteIds.sort()).toEqual(genealogies.notes.map(({ id }) => id).sort());
});
