import { assert, property, shuffledSubarray } from 'fast-check';

import { dataset, getOtherFigureId, lineageFigureIds } from '@/dataset/dataset';

import { createDiagramRows, type DiagramRow } from './diagram-rows';

const figureIdSets = shuffledSubarray(
  dataset.figures.map(({ id }) => id),
  { minLength: 1, maxLength: 60 },
);

function formatRows(memberIds: string[]) {
  return createDiagramRows(memberIds).map(
    ({ figureId, passingLines, incoming }) =>
      `${'  '.repeat(passingLines.length)}${incoming?.lineStyle ?? 'root'} ${figureId}`,
  );
}

/** Follows the drawn line up from `rows[index]`, as a reader does, to the figure where it ends. */
function traceLineUpward(rows: DiagramRow[], index: number) {
  const { passingLines, incoming } = rows[index]!;
  const column = passingLines.length - (incoming?.isIndented ? 1 : 0);
  const row = rows.slice(0, index).findLast((candidate) => !candidate.passingLines[column]);
  const isConnected = row?.passingLines.length === column && row.outgoingLine !== null;
  return isConnected ? row.figureId : undefined;
}

it('draws a family line straight down, with other relatives indented', () => {
  expect(formatRows(['naomi', 'ruth', 'boaz', 'obed', 'jesse'])).toEqual([
    'root boaz',
    '  spouse ruth',
    '    other naomi',
    'child obed',
    'child jesse',
  ]);
});

it('lists childless siblings side by side, in the order of the set', () => {
  expect(formatRows(['abel', 'cain', 'adam'])).toEqual([
    'root adam',
    '  child abel',
    '  child cain',
  ]);
});

it('connects apostles through their teacher', () => {
  expect(formatRows(['peter', 'andrew', 'thomas'])).toEqual([
    'root jesus',
    '  other peter',
    '  other andrew',
    '  other thomas',
  ]);
});

it('adds no figure between two that are directly related', () => {
  expect(formatRows(['ruth', 'obed'])).toEqual(['root ruth', 'child obed']);
});

it('collapses the generations between an ancestor and a descendant', () => {
  expect(formatRows(['david', 'abraham'])).toEqual(['root abraham', 'descendant david']);
});

it('does not collapse a legal father into descent by birth', () => {
  expect(formatRows(['david', 'jesus'])).toEqual([
    'root david',
    'descendant joseph-husband-of-mary',
    'child jesus',
  ]);
});

it('displays the direct relatives of a single figure', () => {
  expect(
    formatRows(['ruth'])
      .map((row) => row.split(' ').at(-1))
      .sort(),
  ).toEqual(['boaz', 'naomi', 'obed', 'ruth']);
});

it('lists a figure without relationships last, as its own root', () => {
  expect(formatRows(['goliath', 'jesse', 'david'])).toEqual([
    'root jesse',
    'child david',
    'root goliath',
  ]);
});

it('needs no indentation for 60 generations', () => {
  const rows = createDiagramRows(lineageFigureIds.slice(0, 60));

  expect(rows.map(({ passingLines }) => passingLines.length)).toEqual(Array(60).fill(0));
});

it('starts at the earliest ancestor even when most figures descend from an indented one', () => {
  const memberIds = ['adam', 'levi-son-of-jacob', 'jochebed', 'aaron', 'nahshon', 'jesus', 'peter'];

  expect(formatRows(memberIds)[0]).toBe('root adam');
});

it('prefers a family line to a relationship by marriage', () => {
  expect(formatRows(['ishmael', 'esau'])).toEqual([
    'root abraham',
    '  child ishmael',
    '  descendant esau',
  ]);
});

it('displays every member of any set exactly once', () => {
  assert(
    property(figureIdSets, (memberIds) => {
      const rowIds = createDiagramRows(memberIds).map(({ figureId }) => figureId);
      expect(rowIds.filter((id) => memberIds.includes(id)).sort()).toEqual([...memberIds].sort());
    }),
  );
});

it('ends every line of any set at the other figure of its relationship', () => {
  assert(
    property(figureIdSets, (memberIds) => {
      const rows = createDiagramRows(memberIds);
      rows.forEach(({ figureId, incoming }, index) => {
        if (incoming === null) return;
        const { lineStyle, relationship } = incoming;
        const expectedId =
          lineStyle === 'descendant'
            ? relationship.fromId
            : getOtherFigureId(relationship, figureId);
        expect(traceLineUpward(rows, index)).toBe(expectedId);
      });
    }),
  );
});

it('indents any set by at most 10 columns, which leaves room for text', () => {
  assert(
    property(figureIdSets, (memberIds) => {
      const indents = createDiagramRows(memberIds).map(({ passingLines }) => passingLines.length);
      expect(Math.max(...indents)).toBeLessThanOrEqual(10);
    }),
  );
});
