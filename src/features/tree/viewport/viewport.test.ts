import * as fc from 'fast-check';

import { PHONE_CANVAS } from '../test-support';
import { getNode, treeLayout } from '../tree-layout';

import {
  findNodeAt,
  getOffsetToReveal,
  getRestingViewport,
  MAX_ZOOM,
  MIN_ZOOM,
  toTreePosition,
  zoomViewportAbout,
} from './viewport';

const coordinate = fc.integer({ min: -50_000, max: 50_000 });
const anyViewport = fc.record({
  x: coordinate,
  y: coordinate,
  zoom: fc.double({ min: 0.001, max: 100, noNaN: true }),
});
const anyCanvas = fc.record({
  width: fc.integer({ min: 320, max: 1400 }),
  height: fc.integer({ min: 400, max: 1300 }),
});

describe('getRestingViewport', () => {
  it('displays a whole node for any viewport and canvas', () => {
    fc.assert(
      fc.property(anyViewport, anyCanvas, (viewport, size) => {
        const resting = getRestingViewport(viewport, size, treeLayout.nodes);

        const offsets = treeLayout.nodes.map((node) => getOffsetToReveal(node, resting, size));
        expect(Math.min(...offsets.map(({ x, y }) => Math.hypot(x, y)))).toBeCloseTo(0);
      }),
    );
  });

  it.each([
    [0.001, MIN_ZOOM],
    [100, MAX_ZOOM],
  ])('limits zoom %d to %d', (zoom, expectedZoom) => {
    expect(getRestingViewport({ x: 700, y: 4000, zoom }, PHONE_CANVAS, treeLayout.nodes).zoom).toBe(
      expectedZoom,
    );
  });

  it('does not move a viewport that displays a node', () => {
    const { x, y } = getNode('david');

    expect(getRestingViewport({ x, y, zoom: 1 }, PHONE_CANVAS, treeLayout.nodes)).toEqual({
      x,
      y,
      zoom: 1,
    });
  });
});

describe('zoomViewportAbout', () => {
  it.each([0.5, 1.2, 10])('keeps the tree stationary under the fingers for factor %d', (factor) => {
    const viewport = { x: 700, y: 4000, zoom: 1 };
    const fingers = { x: 40, y: 600 };

    const after = toTreePosition(
      fingers,
      zoomViewportAbout(fingers, factor, viewport, PHONE_CANVAS),
      PHONE_CANVAS,
    );

    const before = toTreePosition(fingers, viewport, PHONE_CANVAS);
    expect(after).toEqual({ x: expect.closeTo(before.x), y: expect.closeTo(before.y) });
  });
});

describe('findNodeAt', () => {
  const adam = getNode('adam');

  it('finds a node from its corner', () => {
    expect(findNodeAt({ x: adam.x - 55, y: adam.y + 29 }, treeLayout.nodes, 1)).toBe(adam);
  });

  it('finds nothing between two rows', () => {
    expect(findNodeAt({ x: adam.x, y: adam.y + 40 }, treeLayout.nodes, 1)).toBeNull();
  });

  it('enlarges the touch target to 44 pt when zoomed out', () => {
    expect(findNodeAt({ x: adam.x, y: adam.y + 40 }, treeLayout.nodes, 0.5)).toBe(adam);
  });

  it('prefers the nearer node where touch targets overlap', () => {
    const eve = getNode('eve');

    expect(findNodeAt({ x: eve.x - 50, y: eve.y }, treeLayout.nodes, MIN_ZOOM)).toBe(eve);
  });
});
