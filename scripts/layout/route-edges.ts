import type { RelationshipType } from '../../src/dataset/types';

import { type EdgeEnds, findConnector } from './find-connector';
import { findRoute } from './find-route';
import { type Cell, getManhattanDistance, LANES_PER_ROW } from './geometry';
import { Lattice } from './lattice';
import type { SourceRelationship } from './layout-source';
import { getNetId } from './nets';
import { getCenter, type Placement } from './placement';
import { listPorts } from './ports';

/** Earlier types get the more direct routes, and stay continuous at a crossing. */
const ROUTING_ORDER: RelationshipType[] = [
  'spouse',
  'parent_child',
  'teacher_disciple',
  'sibling',
  'in_law',
  'companion',
  'forerunner',
];

/** These types hang from a connector when they lead downward. */
const CONNECTOR_TYPES: RelationshipType[] = ['parent_child', 'teacher_disciple'];

export interface Route {
  relationship: SourceRelationship;
  netId: string;
  /** Adjacent cells, from a port of `fromId` to a port of `toId`. */
  cells: Cell[];
}

interface Edge extends EdgeEnds {
  relationship: SourceRelationship;
  netId: string;
}

/** Orders by type, then puts the edges of column 0 first, then the shortest. */
function sortEdges(edges: Edge[], lineageX: number): Edge[] {
  const getTypeIndex = (edge: Edge): number => ROUTING_ORDER.indexOf(edge.relationship.type);
  const isLineage = ({ source, target }: Edge): boolean =>
    source.x === lineageX && target.x === lineageX;
  const getLength = ({ source, target }: Edge): number => getManhattanDistance(source, target);
  return edges.toSorted(
    (first, second) =>
      getTypeIndex(first) - getTypeIndex(second) ||
      Number(isLineage(second)) - Number(isLineage(first)) ||
      getLength(first) - getLength(second),
  );
}

function usesConnector({ relationship, source, target }: Edge): boolean {
  return CONNECTOR_TYPES.includes(relationship.type) && source.y < target.y;
}

/** An edge with a margin column may leave that column only in the gutters next to its nodes. */
function isNearEnd(cell: Cell, { source, target }: Edge): boolean {
  return [source, target].some((end) => Math.abs(cell.y - end.y) <= LANES_PER_ROW / 2);
}

/** Routes each edge around the earlier ones, and returns the routes in that order. */
export function routeEdges(placement: Placement, relationships: SourceRelationship[]): Route[] {
  const lattice = new Lattice(placement);
  const edges = relationships.map((relationship) => ({
    relationship,
    netId: getNetId(relationship, relationships),
    source: getCenter(placement.centersByFigureId, relationship.fromId),
    target: getCenter(placement.centersByFigureId, relationship.toId),
  }));
  const routesByEdge = new Map<Edge, Route>();

  function addRoute(edge: Edge, cells: Cell[] | null | undefined): void {
    const { relationship, netId } = edge;
    if (!cells) {
      throw new Error(
        `Relationship "${relationship.id}" has no route: move a figure or raise extraLaneCount`,
      );
    }
    lattice.occupy(cells, netId);
    routesByEdge.set(edge, { relationship, netId, cells });
  }

  function addConnectorRoutes({ netId, target }: Edge): void {
    const rowEdges = edges.filter((edge) => edge.netId === netId && edge.target.y === target.y);
    const routes = findConnector(lattice, netId, rowEdges);
    rowEdges.forEach((edge, index) => addRoute(edge, routes?.[index]));
  }

  function addSearchedRoute(edge: Edge): void {
    const { relationship, netId, source, target } = edge;
    const marginX = placement.marginXsByRelationshipId.get(relationship.id);
    const cells = findRoute(lattice, {
      netId,
      sourcePorts: listPorts(source, relationship.type),
      targetPorts: listPorts(target, relationship.type),
      isAllowed: (cell) => marginX === undefined || cell.x === marginX || isNearEnd(cell, edge),
    });
    addRoute(edge, cells);
  }

  for (const edge of sortEdges(edges, placement.lineageX)) {
    if (!usesConnector(edge)) {
      addSearchedRoute(edge);
    } else if (!routesByEdge.has(edge)) {
      addConnectorRoutes(edge);
    }
  }
  return [...routesByEdge.values()];
}
