import type { Point } from '../../src/dataset/layout-types';

import {
  dataset,
  edges,
  getCenteredBox,
  getLength,
  getLineBox,
  getNodeBox,
  getSharedLength,
  intersectBoxes,
  layout,
  listCombinations,
  listParentIds,
  type RoutedRelationship,
} from './test-support';

const ERA_LABEL_HEIGHT = 40;
const CAPTION_WIDTH = 100;
const CAPTION_HEIGHT = 16;

function touchesNode(point: Point | undefined, figureId: string) {
  return (
    point !== undefined && intersectBoxes(getLineBox(point, point), getNodeBox(figureId)) !== null
  );
}

function canShareSegment(first: RoutedRelationship, second: RoutedRelationship) {
  const hasCommonEnd = first.fromId === second.fromId || first.toId === second.toId;
  const hasSameParents = listParentIds(first.toId).join() === listParentIds(second.toId).join();
  return (
    first.type === second.type && (first.type === 'parent_child' ? hasSameParents : hasCommonEnd)
  );
}

describe('edges of data/tree-layout.json', () => {
  const sharingPairs = listCombinations(edges).filter((pair) => getSharedLength(...pair) > 0);

  it('has one edge for each relationship', () => {
    expect(layout.edges.map(({ relationshipId }) => relationshipId).sort()).toEqual(
      dataset.relationships.map(({ id }) => id).sort(),
    );
  });

  it('runs each edge from the node of fromId to the node of toId', () => {
    const violations = edges.filter(
      ({ points, fromId, toId }) =>
        !touchesNode(points.at(0), fromId) || !touchesNode(points.at(-1), toId),
    );

    expect(violations).toEqual([]);
  });

  it('has only horizontal and vertical lines', () => {
    const violations = edges.filter(({ lines }) =>
      lines.some((line) => line.left !== line.right && line.top !== line.bottom),
    );

    expect(violations).toEqual([]);
  });

  it('has no edge through a node', () => {
    const nodeBoxes = layout.nodes.map(({ id }) => getNodeBox(id));

    const violations = edges.filter(({ lines }) =>
      lines.some((line) => nodeBoxes.some((box) => getLength(intersectBoxes(line, box)) > 0)),
    );

    expect(violations).toEqual([]);
  });

  it('has no edge through a caption', () => {
    const captionBoxes = layout.captions.map((caption) =>
      getCenteredBox(caption, CAPTION_WIDTH, CAPTION_HEIGHT),
    );

    const violations = edges.filter(({ lines }) =>
      lines.some((line) => captionBoxes.some((box) => intersectBoxes(line, box))),
    );

    expect(violations).toEqual([]);
  });

  it('has no horizontal line in the label area of an era', () => {
    const isInLabelArea = (y: number) =>
      layout.eraBands.some(({ top }) => y >= top && y <= top + ERA_LABEL_HEIGHT);

    const violations = edges.filter(({ lines }) =>
      lines.some(({ top, bottom }) => top === bottom && isInLabelArea(top)),
    );

    expect(violations).toEqual([]);
  });

  it('draws the line from Adam to Jesus without a bend', () => {
    const lineageIds = dataset.lineagePaths.flatMap((path) => path.figureIds);

    const lineageEdges = edges.filter(
      ({ type, fromId, toId }) =>
        type === 'parent_child' && lineageIds.includes(fromId) && lineageIds.includes(toId),
    );

    expect(lineageEdges.map(({ lines }) => lines.length)).toEqual(
      Array(lineageIds.length - 1).fill(1),
    );
  });

  it('shares a segment only within one type, at a common end or between children of the same parents', () => {
    const violations = sharingPairs.filter((pair) => !canShareSegment(...pair));

    expect(violations).toEqual([]);
  });

  it('keeps two relationships of the same two figures on separate lines', () => {
    const getPairKey = ({ fromId, toId }: RoutedRelationship) => [fromId, toId].sort().join();

    const violations = sharingPairs.filter(
      ([first, second]) => getPairKey(first) === getPairKey(second),
    );

    expect(violations).toEqual([]);
  });
});
