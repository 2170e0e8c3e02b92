import type { Point } from '../../src/dataset/layout-types';

export const NODE_WIDTH = 112;
export const NODE_HEIGHT = 60;

/** Edges run along a lattice of lanes, this many points apart. */
export const LANE_PITCH_X = 13;
export const LANE_PITCH_Y = 14;

export const LANES_PER_COLUMN = 10;
export const LANES_PER_ROW = 8;

/** The number of lanes that a node covers on each side of its center. */
export const NODE_LANE_RADIUS_X = Math.floor(NODE_WIDTH / 2 / LANE_PITCH_X);
export const NODE_LANE_RADIUS_Y = Math.floor(NODE_HEIGHT / 2 / LANE_PITCH_Y);

/** An intersection of two lanes, as lane indexes. */
export interface Cell {
  x: number;
  y: number;
}

export type Axis = 'horizontal' | 'vertical';

export interface Direction {
  x: number;
  y: number;
  axis: Axis;
}

export const UP: Direction = { x: 0, y: -1, axis: 'vertical' };
export const DOWN: Direction = { x: 0, y: 1, axis: 'vertical' };
export const LEFT: Direction = { x: -1, y: 0, axis: 'horizontal' };
export const RIGHT: Direction = { x: 1, y: 0, axis: 'horizontal' };
export const DIRECTIONS = [DOWN, LEFT, RIGHT, UP];

export function moveCell(cell: Cell, direction: Direction): Cell {
  return { x: cell.x + direction.x, y: cell.y + direction.y };
}

export function getOtherAxis(axis: Axis): Axis {
  return axis === 'horizontal' ? 'vertical' : 'horizontal';
}

export function getManhattanDistance(first: Cell, second: Cell): number {
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y);
}

export function convertColumnToLanes(column: number): number {
  return Math.round(column * LANES_PER_COLUMN);
}

export function convertToPoint(cell: Cell): Point {
  return [cell.x * LANE_PITCH_X, cell.y * LANE_PITCH_Y];
}

/** Lists each item with its successor: `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Lists every cell of the orthogonal path through `waypoints`. */
export function listPathCells(waypoints: Cell[]): Cell[] {
  const steps = listPairs(waypoints).flatMap(([start, end]) =>
    Array.from({ length: getManhattanDistance(start, end) }, (_, index) => ({
      x: start.x + Math.sign(end.x - start.x) * (index + 1),
      y: start.y + Math.sign(end.y - start.y) * (index + 1),
    })),
  );
  return [...waypoints.slice(0, 1), ...steps];
}

export function getStepAxis(start: Cell, end: Cell): Axis {
  return start.y === end.y ? 'horizontal' : 'vertical';
}
