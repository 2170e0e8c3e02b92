import { getNetId } from './nets';
import { CROSSING_GAP_RADIUS, MAX_SEGMENT_LENGTH } from './segments';
import {
  type Box,
  edges,
  getCenteredBox,
  getLength,
  getLineBox,
  intersectBoxes,
  layout,
  listCombinations,
} from './test-support';

const segments = layout.segments.map((segment) => {
  const segmentEdges = edges.filter(({ id }) => segment.relationshipIds.includes(id));
  const netId = segmentEdges.map((edge) => getNetId(edge, edges))[0];
  return { ...segment, segmentEdges, netId, box: getLineBox(segment.start, segment.end) };
});

/** Lists the points of a line at 1 pt intervals. */
function listPointBoxes(line: Box) {
  return Array.from({ length: getLength(line) + 1 }, (_, offset) => {
    const x = Math.min(line.left + offset, line.right);
    const y = Math.min(line.top + offset, line.bottom);
    return getCenteredBox({ x, y }, 0, 0);
  });
}

describe('segments of data/tree-layout.json', () => {
  it('runs each segment rightward or downward', () => {
    const violations = layout.segments.filter(
      ({ start, end }) => Math.sign(end[0] - start[0]) + Math.sign(end[1] - start[1]) !== 1,
    );

    expect(violations).toEqual([]);
  });

  it('lays each segment on the edge of every relationship that it lists', () => {
    const violations = segments.filter(({ segmentEdges, box, type }) =>
      segmentEdges.some(
        (edge) =>
          edge.type !== type ||
          !edge.lines.some((line) => getLength(intersectBoxes(line, box)) === getLength(box)),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('draws the whole edge of each relationship, except for the gaps at crossings', () => {
    const violations = edges.filter(({ id, lines }) => {
      const ownSegments = segments.filter(({ relationshipIds }) => relationshipIds.includes(id));
      const otherSegments = segments.filter(({ netId }) => netId !== ownSegments[0]?.netId);
      const gapSize = 2 * CROSSING_GAP_RADIUS;
      return lines
        .flatMap(listPointBoxes)
        .filter((point) => !ownSegments.some(({ box }) => intersectBoxes(point, box)))
        .map((point) => getCenteredBox({ x: point.left, y: point.top }, gapSize, gapSize))
        .some((gap) => !otherSegments.some(({ box }) => intersectBoxes(gap, box)));
    });

    expect(violations).toEqual([]);
  });

  it('has no overlapping segments', () => {
    const overlaps = listCombinations(segments).filter(
      ([first, second]) => getLength(intersectBoxes(first.box, second.box)) > 0,
    );

    expect(overlaps).toEqual([]);
  });

  it('never lets segments of different nets touch', () => {
    const contacts = listCombinations(segments).filter(
      ([first, second]) => first.netId !== second.netId && intersectBoxes(first.box, second.box),
    );

    expect(contacts).toEqual([]);
  });

  it('keeps each segment within MAX_SEGMENT_LENGTH', () => {
    expect(segments.filter(({ box }) => getLength(box) > MAX_SEGMENT_LENGTH)).toEqual([]);
  });
});
