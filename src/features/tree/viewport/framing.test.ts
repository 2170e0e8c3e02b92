import { PixelRatio } from 'react-native';

import { dataset, getFigure, lineageFigureIds } from '@/dataset/dataset';

import { PHONE_CANVAS } from '../test-support';
import { getNode, treeLayout } from '../tree-layout';

import {
  frameEra,
  frameNodes,
  framePosition,
  getDefaultViewport,
  getEraIdInView,
  getReadableZoom,
  isNodeInView,
} from './framing';
import { getRestingViewport, MAX_ZOOM } from './viewport';

beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

describe.each([{ width: 320, height: 441 }, PHONE_CANVAS, { width: 820, height: 1053 }])(
  'on a $width pt canvas',
  (size) => {
    it('starts with Adam and Eve in view', () => {
      const viewport = getDefaultViewport(size);

      expect(isNodeInView(getNode('adam'), viewport, size)).toBe(true);
      expect(isNodeInView(getNode('eve'), viewport, size)).toBe(true);
    });

    it('names each era after a jump to it', () => {
      const eraIds = dataset.eras.map(({ id }) => id);

      const viewports = eraIds.map((id) =>
        getRestingViewport(frameEra(id, size), size, treeLayout.nodes),
      );

      expect(viewports.map((viewport) => getEraIdInView(viewport, size))).toEqual(eraIds);
    });

    it('names the era of each lineage figure that it frames', () => {
      const viewports = lineageFigureIds.map((id) =>
        getRestingViewport(
          framePosition(getNode(id), getReadableZoom(size)),
          size,
          treeLayout.nodes,
        ),
      );

      expect(viewports.map((viewport) => getEraIdInView(viewport, size))).toEqual(
        lineageFigureIds.map((id) => getFigure(id).eraId),
      );
    });

    it.each([
      ['adam', 'jesus'],
      ['jesus', 'adam'],
      ['asher', 'issachar'],
    ])('frames %s when the group extends to %s and does not fit', (firstId, lastId) => {
      const viewport = frameNodes([getNode(firstId), getNode(lastId)], size);

      expect(isNodeInView(getNode(firstId), viewport, size)).toBe(true);
    });
  },
);

it('fits a short chain on the canvas', () => {
  const nodes = ['naomi', 'ruth', 'obed', 'jesse'].map(getNode);

  const viewport = frameNodes(nodes, PHONE_CANVAS);

  expect(nodes.filter((node) => !isNodeInView(node, viewport, PHONE_CANVAS))).toEqual([]);
});

it('uses the largest zoom for text at 200%', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

  expect(getReadableZoom(PHONE_CANVAS)).toBe(MAX_ZOOM);
});
