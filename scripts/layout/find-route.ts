import { Heap } from 'heap-js';

import { type Cell, type Direction, DIRECTIONS, getManhattanDistance, moveCell } from './geometry';
import { type Lattice, SHARED_STEP_COST } from './lattice';
import type { Port } from './ports';

const BEND_COST = 5;

export interface RouteRequest {
  netId: string;
  sourcePorts: Port[];
  targetPorts: Port[];
  /** Restricts the search to some cells. */
  isAllowed: (cell: Cell) => boolean;
}

interface SearchState {
  cell: Cell;
  direction: Direction;
  cost: number;
  /** `cost` plus a lower bound of the cost to reach a target port. */
  priority: number;
  isComplete: boolean;
  previous: SearchState | null;
}

function listCells(finalState: SearchState): Cell[] {
  const cells: Cell[] = [];
  for (let state: SearchState | null = finalState; state; state = state.previous) {
    cells.push(state.cell);
  }
  return cells.reverse();
}

/** A route leaves its port straight, never reverses, and bends only where no other net runs. */
function listNextDirections(lattice: Lattice, state: SearchState, netId: string): Direction[] {
  const bends = DIRECTIONS.filter(
    ({ axis }) => axis !== state.direction.axis && !lattice.hasOtherNet(state.cell, axis, netId),
  );
  return state.previous ? [state.direction, ...bends] : [state.direction];
}

/**
 * Returns the cells of the cheapest route from a source port to a target port, found by A* search,
 * or null when no route exists.
 */
export function findRoute(lattice: Lattice, request: RouteRequest): Cell[] | null {
  const { netId, sourcePorts, targetPorts, isAllowed } = request;
  const queue = new Heap<SearchState>((first, second) => first.priority - second.priority);
  const visitedKeys = new Set<number>();

  function enqueueStep(previous: SearchState, direction: Direction): void {
    const cell = moveCell(previous.cell, direction);
    const stepCost = lattice.getStepCost(cell, direction.axis, netId);
    const bendCost = direction === previous.direction ? 0 : BEND_COST;
    const targetPort = targetPorts.find(
      (port) =>
        getManhattanDistance(port.cell, cell) === 0 && port.direction.axis === direction.axis,
    );
    if (stepCost === Infinity || !isAllowed(cell) || (lattice.isObstacle(cell) && !targetPort)) {
      return;
    }
    const cost = previous.cost + stepCost + bendCost + (targetPort?.cost ?? 0);
    const distance = Math.min(...targetPorts.map((port) => getManhattanDistance(port.cell, cell)));
    const priority = cost + distance * SHARED_STEP_COST;
    queue.push({ cell, direction, cost, priority, isComplete: Boolean(targetPort), previous });
  }

  for (const { cell, direction, cost } of sourcePorts) {
    queue.push({ cell, direction, cost, priority: cost, isComplete: false, previous: null });
  }
  for (let state = queue.pop(); state; state = queue.pop()) {
    if (state.isComplete) {
      return listCells(state);
    }
    const key =
      lattice.getIndex(state.cell) * DIRECTIONS.length + DIRECTIONS.indexOf(state.direction);
    if (!visitedKeys.has(key)) {
      visitedKeys.add(key);
      for (const direction of listNextDirections(lattice, state, netId)) {
        enqueueStep(state, direction);
      }
    }
  }
  return null;
}
