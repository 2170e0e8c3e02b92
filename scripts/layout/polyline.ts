import type { Point } from '../../src/dataset/layout-types';

import {
  type Cell,
  convertToPoint,
  LANE_PITCH_X,
  LANE_PITCH_Y,
  NODE_HEIGHT,
  NODE_LANE_RADIUS_X,
  NODE_LANE_RADIUS_Y,
  NODE_WIDTH,
} from './geometry';

/** The distance in points from a port's cell to the node's border. */
const PORT_INSET_X = NODE_WIDTH / 2 - NODE_LANE_RADIUS_X * LANE_PITCH_X;
const PORT_INSET_Y = NODE_HEIGHT / 2 - NODE_LANE_RADIUS_Y * LANE_PITCH_Y;

function getBorderPoint(portCell: Cell, outsideCell: Cell): Point {
  const [x, y] = convertToPoint(portCell);
  return [
    x + (outsideCell.x - portCell.x) * PORT_INSET_X,
    y + (outsideCell.y - portCell.y) * PORT_INSET_Y,
  ];
}

/** Returns one point for each cell of a route, with both ends on the borders of their nodes. */
export function convertToPolyline(cells: Cell[]): Point[] {
  return cells.map((cell, index) => {
    const previous = cells[index - 1];
    const next = cells[index + 1];
    return previous && next ? convertToPoint(cell) : getBorderPoint(cell, previous ?? next ?? cell);
  });
}

/** Keeps only the ends and the bends of an orthogonal polyline. */
export function removeCollinearPoints(points: Point[]): Point[] {
  return points.filter((_, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return !previous || !next || (previous[0] !== next[0] && previous[1] !== next[1]);
  });
}
