import {
  edges,
  getNode,
  getNodeBox,
  layout,
  listCombinations,
  listParentIds,
} from './test-support';

const parentEdges = edges.filter(({ type }) => type === 'parent_child');

function listSonIds(motherName: string) {
  return parentEdges
    .filter((edge) => edge.motherName === motherName || edge.fromId === motherName.toLowerCase())
    .map(({ toId }) => toId);
}

describe('families of data/tree-layout.json', () => {
  it('hangs every child from the top center of their node', () => {
    expect(parentEdges.map(({ id, points }) => [id, points.at(-1)])).toEqual(
      parentEdges.map(({ id, toId }) => [id, [getNode(toId).x, getNodeBox(toId).top]]),
    );
  });

  it('hangs the children of the same parents from one horizontal line', () => {
    const buses = parentEdges.flatMap(({ id, toId, lines }) =>
      lines
        .filter(({ top, bottom }) => top === bottom)
        .map(({ top }) => ({ id, parentKey: listParentIds(toId).join(), y: top })),
    );

    const violations = listCombinations(buses).filter(
      ([first, second]) => first.parentKey === second.parentKey && first.y !== second.y,
    );

    expect(violations).toEqual([]);
  });

  describe.each(['Leah', 'Rachel', 'Bilhah', 'Zilpah'])('the sons of %s', (motherName) => {
    const sonIds = listSonIds(motherName).sort();

    it('are consecutive in the row of Judah', () => {
      const xs = sonIds.map((id) => getNode(id).x);

      const nodesInRange = layout.nodes.filter(
        ({ x, y }) => y === getNode('judah').y && x >= Math.min(...xs) && x <= Math.max(...xs),
      );

      expect(nodesInRange.map(({ id }) => id).sort()).toEqual(sonIds);
    });

    it('have a caption that names her', () => {
      const caption = layout.captions.find(({ text }) => text === `Sons of ${motherName}`);

      expect(caption?.figureIds.toSorted()).toEqual(sonIds);
    });
  });

  it('puts Tamar below the row of Leah’s children', () => {
    expect(getNode('tamar-mother-of-perez').y).toBeGreaterThan(getNode('judah').y);
  });

  it('attaches no edge to the top of Tamar', () => {
    const tamarEdges = edges.filter(({ toId }) => toId === 'tamar-mother-of-perez');

    const endYs = tamarEdges.map(({ points }) => points.at(-1)?.[1]);

    expect(endYs).toEqual([getNode('tamar-mother-of-perez').y]);
  });
});
