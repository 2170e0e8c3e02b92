import type { TreeLayout } from '../../src/dataset/layout-types';

import { convertToPoint, LANE_PITCH_X, LANE_PITCH_Y, NODE_HEIGHT, NODE_WIDTH } from './geometry';
import type { Grid } from './grid';
import type { LayoutSource } from './layout-source';
import { positionFigures } from './placement';
import { convertToPolyline, removeCollinearPoints } from './polyline';
import { routeEdges } from './route-edges';
import { buildSegments } from './segments';
import { validateGrid } from './validate-grid';

export function buildLayout(grid: Grid, source: LayoutSource): TreeLayout {
  validateGrid(grid, source);
  const placement = positionFigures(grid, source);
  const routes = routeEdges(placement, source.relationships);

  return {
    width: placement.width * LANE_PITCH_X,
    height: placement.height * LANE_PITCH_Y,
    nodeWidth: NODE_WIDTH,
    nodeHeight: NODE_HEIGHT,
    nodes: [...placement.centersByFigureId].map(([id, center]) => {
      const [x, y] = convertToPoint(center);
      return { id, x, y, isProminent: grid.prominentFigureIds.includes(id) };
    }),
    edges: routes.map(({ relationship, cells }) => ({
      relationshipId: relationship.id,
      points: removeCollinearPoints(convertToPolyline(cells)),
    })),
    segments: buildSegments(routes),
    eraBands: placement.eraSpans.map(({ eraId, top, bottom }) => ({
      eraId,
      top: top * LANE_PITCH_Y,
      bottom: bottom * LANE_PITCH_Y,
    })),
    captions: placement.captions.map(({ text, center, figureIds }) => {
      const [x, y] = convertToPoint(center);
      return { text, x, y, figureIds };
    }),
  };
}
