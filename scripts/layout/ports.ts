import type { RelationshipType } from '../../src/dataset/types';

import {
  type Cell,
  type Direction,
  DIRECTIONS,
  DOWN,
  NODE_LANE_RADIUS_X,
  NODE_LANE_RADIUS_Y,
  UP,
} from './geometry';

/** A position where an edge can attach to a node. */
export interface Port {
  /** The outermost cell inside the node. */
  cell: Cell;
  /** Points away from the node. */
  direction: Direction;
  cost: number;
}

/** The cost of a port by its distance in lanes from the middle of the node's side. */
const TOP_AND_BOTTOM_COSTS = [0, 9, 5, 7];
const LEFT_AND_RIGHT_COSTS = [0, 4];

function listSidePorts(center: Cell, direction: Direction): Port[] {
  const isVertical = direction.axis === 'vertical';
  const x = center.x + direction.x * NODE_LANE_RADIUS_X;
  const y = center.y + direction.y * NODE_LANE_RADIUS_Y;
  return (isVertical ? TOP_AND_BOTTOM_COSTS : LEFT_AND_RIGHT_COSTS).flatMap((cost, distance) =>
    (distance === 0 ? [0] : [distance, -distance]).map((offset) => ({
      cell: isVertical ? { x: x + offset, y } : { x, y: y + offset },
      direction,
      cost,
    })),
  );
}

export function listTopPorts(center: Cell): Port[] {
  return listSidePorts(center, UP);
}

export function listBottomPorts(center: Cell): Port[] {
  return listSidePorts(center, DOWN);
}

/** A sibling edge gets no bottom port: below two nodes, it would look like a couple's connector. */
export function listPorts(center: Cell, type: RelationshipType): Port[] {
  const directions = DIRECTIONS.filter((direction) => type !== 'sibling' || direction !== DOWN);
  return directions.flatMap((direction) => listSidePorts(center, direction));
}
