import { type Cell, getStepAxis, listPairs, listPathCells, NODE_LANE_RADIUS_Y } from './geometry';
import type { Lattice } from './lattice';
import { listBottomPorts, listTopPorts, type Port } from './ports';

/** The centers of the two nodes of an edge. */
export interface EdgeEnds {
  source: Cell;
  target: Cell;
}

interface Connector {
  routes: Cell[][];
  cost: number;
}

function findCheapest<Item>(items: Item[], getCost: (item: Item) => number): Item | undefined {
  return items
    .map((item) => ({ item, cost: getCost(item) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)[0]?.item;
}

function getRouteCost(lattice: Lattice, netId: string, cells: Cell[]): number {
  if (cells.slice(1, -1).some((cell) => lattice.isObstacle(cell))) {
    return Infinity;
  }
  // Both ends of each step count, so that a bend is checked on both axes.
  return listPairs(cells).reduce((cost, [start, end]) => {
    const axis = getStepAxis(start, end);
    const stepCosts = [start, end].map((cell) => lattice.getStepCost(cell, axis, netId));
    return cost + Math.max(...stepCosts);
  }, 0);
}

/** Builds the connector whose horizontal bus is at `busY`, with one port for each node. */
function buildConnector(
  lattice: Lattice,
  netId: string,
  edges: EdgeEnds[],
  busY: number,
): Connector {
  const centerXs = edges.flatMap(({ source, target }) => [source.x, target.x]);
  const busCenter = { x: Math.round((Math.min(...centerXs) + Math.max(...centerXs)) / 2), y: busY };
  const choosePort = (ports: Port[]): Port | undefined =>
    findCheapest(ports, ({ cell, cost }) => {
      const leg = listPathCells([cell, { x: cell.x, y: busY }, busCenter]);
      return cost + getRouteCost(lattice, netId, leg);
    });

  const connector: Connector = { routes: [], cost: 0 };
  for (const { source, target } of edges) {
    const sourcePort = choosePort(listBottomPorts(source));
    const targetPort = choosePort(listTopPorts(target));
    if (!sourcePort || !targetPort) {
      return { routes: [], cost: Infinity };
    }
    const bends = [sourcePort, targetPort].map(({ cell }) => ({ x: cell.x, y: busY }));
    const cells = listPathCells([sourcePort.cell, ...bends, targetPort.cell]);
    connector.routes.push(cells);
    connector.cost += sourcePort.cost + targetPort.cost + getRouteCost(lattice, netId, cells);
  }
  return connector;
}

/**
 * Routes `edges` down from their sources to one horizontal bus, and from the bus down to their
 * targets. Returns the cells of each edge, in the order of `edges`, or null when no bus fits.
 */
export function findConnector(lattice: Lattice, netId: string, edges: EdgeEnds[]): Cell[][] | null {
  const firstBusY = Math.max(...edges.map(({ source }) => source.y)) + NODE_LANE_RADIUS_Y + 1;
  const lastBusY = Math.min(...edges.map(({ target }) => target.y)) - NODE_LANE_RADIUS_Y - 1;
  const connectors = Array.from({ length: lastBusY - firstBusY + 1 }, (_, index) =>
    buildConnector(lattice, netId, edges, firstBusY + index),
  );
  return findCheapest(connectors, (connector) => connector.cost)?.routes ?? null;
}
