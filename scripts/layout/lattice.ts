import {
  type Axis,
  type Cell,
  getOtherAxis,
  getStepAxis,
  listPairs,
  NODE_LANE_RADIUS_X,
  NODE_LANE_RADIUS_Y,
} from './geometry';
import type { Placement } from './placement';

/** Lanes at the top of an era that stay free of horizontal lines, for the era's label. */
const ERA_LABEL_LANE_COUNT = 3;
const CAPTION_LANE_RADIUS_X = 3;

/** Step costs, relative to one step along a free lane. */
const STEP_COST = 1;
export const SHARED_STEP_COST = 0.4;
const CROSSING_COST = 14;
const NEIGHBOR_COST = 0.2;
const OFF_CENTER_COST = 0.05;
const BESIDE_NODE_COST = 4;

/** Tracks which net occupies each lane, and prices the steps of the next route. */
export class Lattice {
  private readonly obstacles = new Set<number>();
  private readonly netIds = {
    horizontal: new Map<number, string>(),
    vertical: new Map<number, string>(),
  };
  private readonly horizontalLaneCosts: number[];

  constructor(private readonly placement: Placement) {
    for (const center of placement.centersByFigureId.values()) {
      this.addObstacle(center, NODE_LANE_RADIUS_X, NODE_LANE_RADIUS_Y);
    }
    for (const caption of placement.captions) {
      this.addObstacle(caption.center, CAPTION_LANE_RADIUS_X, 0);
    }
    this.horizontalLaneCosts = Array.from({ length: placement.height }, (_, y) =>
      getHorizontalLaneCost(placement, y),
    );
  }

  getIndex(cell: Cell): number {
    return cell.y * this.placement.width + cell.x;
  }

  private getNetId(cell: Cell, axis: Axis): string | undefined {
    return this.netIds[axis].get(this.getIndex(cell));
  }

  occupy(cells: Cell[], netId: string): void {
    for (const [start, end] of listPairs(cells)) {
      this.netIds[getStepAxis(start, end)]
        .set(this.getIndex(start), netId)
        .set(this.getIndex(end), netId);
    }
  }

  isObstacle(cell: Cell): boolean {
    const { width, height } = this.placement;
    const isInside = cell.x > 0 && cell.x < width && cell.y > 0 && cell.y < height;
    return !isInside || this.obstacles.has(this.getIndex(cell));
  }

  hasOtherNet(cell: Cell, axis: Axis, netId: string): boolean {
    return (this.getNetId(cell, axis) ?? netId) !== netId;
  }

  /** Returns the cost for `netId` to enter `cell` along `axis`, or Infinity when it cannot. */
  getStepCost(cell: Cell, axis: Axis, netId: string): number {
    const occupantId = this.getNetId(cell, axis);
    if (occupantId !== undefined) {
      return occupantId === netId ? SHARED_STEP_COST : Infinity;
    }
    const crossingCost = this.hasOtherNet(cell, getOtherAxis(axis), netId) ? CROSSING_COST : 0;
    const neighborCost = this.hasOccupiedNeighbor(cell, axis) ? NEIGHBOR_COST : 0;
    return STEP_COST + crossingCost + neighborCost + this.getLaneCost(cell, axis);
  }

  /** Keeps horizontal lines in the middle of a gutter, and vertical ones away from nodes. */
  private getLaneCost(cell: Cell, axis: Axis): number {
    if (axis === 'horizontal') {
      return this.horizontalLaneCosts[cell.y] ?? Infinity;
    }
    const isBesideNode = [-1, 1].some((offset) =>
      this.isObstacle({ x: cell.x + offset, y: cell.y }),
    );
    return isBesideNode && !this.isObstacle(cell) ? BESIDE_NODE_COST : 0;
  }

  private hasOccupiedNeighbor({ x, y }: Cell, axis: Axis): boolean {
    return [-1, 1].some((offset) => {
      const neighbor = axis === 'horizontal' ? { x, y: y + offset } : { x: x + offset, y };
      return this.getNetId(neighbor, axis) !== undefined;
    });
  }

  private addObstacle(center: Cell, radiusX: number, radiusY: number): void {
    for (let y = center.y - radiusY; y <= center.y + radiusY; y++) {
      for (let x = center.x - radiusX; x <= center.x + radiusX; x++) {
        this.obstacles.add(this.getIndex({ x, y }));
      }
    }
  }
}

function getHorizontalLaneCost({ eraSpans, rowYs }: Placement, y: number): number {
  if (eraSpans.some(({ top }) => y >= top && y < top + ERA_LABEL_LANE_COUNT)) {
    return Infinity;
  }
  const rowYAbove = rowYs.findLast((rowY) => rowY <= y) ?? y;
  const rowYBelow = rowYs.find((rowY) => rowY >= y) ?? y;
  const eraBottom = eraSpans.find(({ bottom }) => bottom > y)?.bottom ?? y;
  const gutterBottom = Math.min(rowYBelow, eraBottom + NODE_LANE_RADIUS_Y);
  return OFF_CENTER_COST * Math.abs(y - (rowYAbove + gutterBottom) / 2);
}
