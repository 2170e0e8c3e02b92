import { listPairs } from './geometry';
import {
  dataset,
  edges,
  getNode,
  getNodeBox,
  intersectBoxes,
  layout,
  listCombinations,
} from './test-support';

describe('nodes of data/tree-layout.json', () => {
  it('has one node for each figure', () => {
    expect(layout.nodes.map(({ id }) => id).sort()).toEqual(
      dataset.figures.map(({ id }) => id).sort(),
    );
  });

  it('puts the line from Adam to Jesus in one column', () => {
    const lineageIds = dataset.lineagePaths.flatMap((path) => path.figureIds);

    expect(new Set(lineageIds.map((id) => getNode(id).x)).size).toBe(1);
  });

  it('has no overlapping nodes', () => {
    const nodes = layout.nodes.map(({ id }) => ({ id, box: getNodeBox(id) }));

    const overlaps = listCombinations(nodes).filter(([first, second]) =>
      intersectBoxes(first.box, second.box),
    );

    expect(overlaps).toEqual([]);
  });

  it('puts every parent above their child', () => {
    const violations = edges.filter(
      ({ type, fromId, toId }) => type === 'parent_child' && getNode(fromId).y >= getNode(toId).y,
    );

    expect(violations).toEqual([]);
  });

  it('puts spouses next to each other in one row', () => {
    const violations = edges.filter(({ type, fromId, toId }) => {
      const [first, second] = [getNode(fromId), getNode(toId)];
      const isAdjacent =
        first.y === second.y && Math.abs(first.x - second.x) < 2 * layout.nodeWidth;
      return type === 'spouse' && !isAdjacent;
    });

    expect(violations).toEqual([]);
  });

  it('puts every node inside the band of its era', () => {
    const violations = dataset.figures.filter(({ id, eraId }) => {
      const band = layout.eraBands.find((eraBand) => eraBand.eraId === eraId);
      const box = getNodeBox(id);
      return !band || box.top < band.top || box.bottom > band.bottom;
    });

    expect(violations.map(({ id }) => id)).toEqual([]);
  });

  it('has one band for each era, in order', () => {
    const eras = dataset.eras.toSorted((first, second) => first.order - second.order);

    expect(layout.eraBands.map(({ eraId }) => eraId)).toEqual(eras.map(({ id }) => id));
  });

  it('starts each band where the previous one ends', () => {
    const gaps = listPairs(layout.eraBands).filter(([upper, lower]) => upper.bottom !== lower.top);

    expect(gaps).toEqual([]);
  });

  it('keeps every node inside the width', () => {
    const violations = layout.nodes.filter(
      ({ id }) => getNodeBox(id).left < 0 || getNodeBox(id).right > layout.width,
    );

    expect(violations).toEqual([]);
  });

  it('is at most 16 node widths wide', () => {
    expect(layout.width).toBeLessThanOrEqual(16 * layout.nodeWidth);
  });

  it('fits the three center columns in 390 pt', () => {
    expect(getNodeBox('sarah').right - getNodeBox('hagar').left).toBeLessThanOrEqual(390);
  });
});
