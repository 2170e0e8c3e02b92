import { readFileSync } from 'node:fs';

import type { RelationshipType } from '../../src/dataset/types';

import { buildLayout } from './build-layout';
import { formatLayout } from './format-layout';
import type { Grid } from './grid';
import { LAYOUT_PATH, readDataset, readGrid } from './layout-files';

type Columns = Record<string, number>;

function createGrid(rows: Columns[], overrides: Partial<Grid> = {}): Grid {
  return {
    rows: rows.map((columns) => ({ columns })),
    marginColumns: {},
    captions: [],
    prominentFigureIds: [],
    ...overrides,
  };
}

/** Each relationship is `type:fromId:toId`. */
function createSource(figureIds: string[], relationshipIds: string[] = []) {
  return {
    figures: figureIds.map((id) => ({ id, eraId: 'patriarchs' })),
    relationships: relationshipIds.map((id) => {
      const [type, fromId, toId] = id.split(':') as [RelationshipType, string, string];
      return { id, type, fromId, toId };
    }),
  };
}

function buildSmallLayout(rows: Columns[], relationshipIds: string[], overrides?: Partial<Grid>) {
  const source = createSource(rows.flatMap(Object.keys), relationshipIds);
  return buildLayout(createGrid(rows, overrides), source);
}

describe('buildLayout', () => {
  it('reproduces data/tree-layout.json (if not, run `npm run layout`)', () => {
    const generatedText = formatLayout(buildLayout(readGrid(), readDataset()));

    expect(generatedText).toBe(readFileSync(LAYOUT_PATH, 'utf8'));
  });

  it('spaces columns 130 pt and rows 112 pt apart', () => {
    const { nodes } = buildSmallLayout([{ isaac: 0 }, { esau: 1 }], []);

    expect(nodes).toMatchObject([
      { x: 78, y: 84 },
      { x: 208, y: 196 },
    ]);
  });

  it('adds 14 pt below a row for each extra lane', () => {
    const rows: Grid['rows'] = [
      { columns: { isaac: 0 }, extraLaneCount: 2 },
      { columns: { jacob: 0 } },
    ];

    const { nodes } = buildLayout(createGrid([], { rows }), createSource(['isaac', 'jacob']));

    expect(nodes).toMatchObject([{ y: 84 }, { y: 224 }]);
  });

  it('marks only the prominent figures', () => {
    const { nodes } = buildSmallLayout([{ jacob: 0, esau: 1 }], [], {
      prominentFigureIds: ['jacob'],
    });

    expect(nodes.map(({ isProminent }) => isProminent)).toEqual([true, false]);
  });

  it('merges the edges of two parents into one segment above their child', () => {
    const relationshipIds = ['parent_child:boaz:obed', 'parent_child:ruth:obed'];

    const { segments } = buildSmallLayout([{ boaz: 0, ruth: 1 }, { obed: 0 }], relationshipIds);

    expect(segments).toContainEqual({
      type: 'parent_child',
      start: [78, 140],
      end: [78, 166],
      relationshipIds,
    });
  });

  it('leaves a 16 pt gap in the later of two crossing edges', () => {
    const rows: Columns[] = [{ adam: 0 }, { cain: -1, abel: 1 }, { seth: 0 }];

    const { segments } = buildSmallLayout(rows, ['sibling:cain:abel', 'parent_child:adam:seth']);

    expect(segments).toMatchObject([
      { type: 'parent_child', start: [208, 114], end: [208, 278] },
      { type: 'sibling', start: [134, 196], end: [200, 196] },
      { type: 'sibling', start: [216, 196], end: [282, 196] },
    ]);
  });

  it('runs an edge down its margin column', () => {
    const rows: Columns[] = [{ adam: 0 }, { seth: 0 }, { jesus: 0 }, { peter: -3 }];
    const marginColumns = { 'forerunner:adam:jesus': -2 };

    const { edges } = buildSmallLayout(rows, ['forerunner:adam:jesus'], {
      marginColumns,
    });

    expect(edges[0]?.points).toEqual([
      [412, 84],
      [208, 84],
      [208, 308],
      [412, 308],
    ]);
  });

  it('names a relationship that has no route', () => {
    const rows: Columns[] = [{ abraham: 0 }, { isaac: 0 }, { jacob: 0 }];

    expect(() => buildSmallLayout(rows, ['parent_child:abraham:jacob'])).toThrow(
      'Relationship "parent_child:abraham:jacob" has no route',
    );
  });

  it.each<[string, Grid]>([
    ['unknown figure "esau"', createGrid([{ isaac: 0 }, { jacob: 0, esau: 1 }])],
    [
      'unknown figure "leah"',
      createGrid([{ isaac: 0 }, { jacob: 0 }], { prominentFigureIds: ['leah'] }),
    ],
    ['figure "jacob" is in no row', createGrid([{ isaac: 0 }])],
    ['figure "jacob" is in more than one row', createGrid([{ isaac: 0, jacob: 1 }, { jacob: 0 }])],
    [
      'figures "isaac" and "jacob" are less than 1 column apart',
      createGrid([{ isaac: 0, jacob: 0.9 }]),
    ],
    [
      'unknown relationship "spouse:a:b"',
      createGrid([{ isaac: 0 }, { jacob: 0 }], { marginColumns: { 'spouse:a:b': 1 } }),
    ],
  ])('rejects a grid with the message: %s', (message, grid) => {
    expect(() => buildLayout(grid, createSource(['isaac', 'jacob']))).toThrow(message);
  });

  it('rejects a row with figures of two eras', () => {
    const figures = [
      { id: 'job', eraId: 'patriarchs' },
      { id: 'moses', eraId: 'exodus' },
    ];

    expect(() =>
      buildLayout(createGrid([{ job: 0, moses: 1 }]), { figures, relationships: [] }),
    ).toThrow('rows[0] must have figures of exactly one era (job: patriarchs, moses: exodus)');
  });
});
