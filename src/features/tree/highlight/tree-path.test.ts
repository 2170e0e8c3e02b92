import { getNode, treeLayout } from '../tree-layout';

import { getPathLines, LINEAGE_PATH } from './tree-path';

const HALF_HEIGHT = treeLayout.nodeHeight / 2;

it('draws the lineage as one line from Adam down to Jesus', () => {
  const [adam, jesus] = [getNode('adam'), getNode('jesus')];

  expect(getPathLines(LINEAGE_PATH)).toEqual([
    { from: [adam.x, adam.y + HALF_HEIGHT], to: [jesus.x, jesus.y - HALF_HEIGHT] },
  ]);
});

it('draws upward when the path goes from a child to a parent', () => {
  const [obed, ruth] = [getNode('obed'), getNode('ruth')];

  const lines = getPathLines({
    figureIds: ['obed', 'ruth'],
    relationshipIds: ['parent_child:ruth:obed'],
  });

  expect(lines.at(0)?.from).toEqual([obed.x, obed.y - HALF_HEIGHT]);
  expect(lines.at(-1)?.to).toEqual([ruth.x, ruth.y + HALF_HEIGHT]);
});

it('leaves a gap at a step that has no edge', () => {
  const lines = getPathLines({
    figureIds: ['adam', 'seth', 'enosh', 'kenan'],
    relationshipIds: ['parent_child:adam:seth', null, 'parent_child:enosh:kenan'],
  });

  expect(lines).toHaveLength(2);
});
