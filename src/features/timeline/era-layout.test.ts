import { dataset } from '@/dataset/dataset';

import { layOutEras, MARKER_WIDTH } from './era-layout';

const sections = layOutEras().flatMap((eraLayout) => eraLayout.sections);
const orderedIds = sections.flatMap(({ markers }) => markers.map(({ figure }) => figure.id));

test('positions each of the 152 figures once', () => {
  expect([...orderedIds].sort()).toEqual(dataset.figures.map(({ id }) => id).sort());
});

test('overlaps no two markers', () => {
  const overlappingMarkers = sections.flatMap(({ markers }) =>
    markers.filter((marker) =>
      markers.some(
        (other) =>
          other !== marker &&
          other.laneIndex === marker.laneIndex &&
          Math.abs(other.x - marker.x) < MARKER_WIDTH,
      ),
    ),
  );

  expect(overlappingMarkers).toEqual([]);
});

test('keeps every marker inside its section', () => {
  const clippedMarkers = sections.flatMap(({ markers, width }) =>
    markers.filter(({ x }) => x < 0 || x + MARKER_WIDTH > width),
  );

  expect(clippedMarkers).toEqual([]);
});

test('orders dated markers and ticks by year along the axis', () => {
  const years = sections
    .filter(({ isDated }) => isDated)
    .flatMap(({ markers, ticks }) =>
      [...markers.map(({ figure, x }) => ({ year: figure.approxYear!, x })), ...ticks]
        .sort((a, b) => a.x - b.x)
        .map(({ year }) => year),
    );

  expect(years).toEqual([...years].sort((a, b) => a - b));
});

test('positions every parent before their child', () => {
  const reversedEdges = dataset.relationships.filter(
    ({ type, fromId, toId }) =>
      type === 'parent_child' && orderedIds.indexOf(fromId) > orderedIds.indexOf(toId),
  );

  expect(reversedEdges).toEqual([]);
});

test('has no tick for year 0', () => {
  expect(sections.flatMap(({ ticks }) => ticks.map(({ year }) => year))).not.toContain(0);
});
