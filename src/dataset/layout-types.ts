import type { RelationshipType } from './types';

/** Coordinates are points at zoom 1, with the origin at the top left of the tree. */
export type Point = [x: number, y: number];

/** `x` and `y` are the node's center. */
export interface LayoutNode {
  id: string;
  x: number;
  y: number;
  /** True when the name stays labelled while the tree is zoomed out. */
  isProminent: boolean;
}

/** The orthogonal route of one relationship, from the border of `fromId` to that of `toId`. */
export interface LayoutEdge {
  relationshipId: string;
  points: Point[];
}

/**
 * A horizontal or vertical part of one or more edges, with `start` above or left of `end`.
 * Segments do not overlap, and they leave a gap where unrelated edges cross.
 * A line longer than 1,000 points is split, so that each bitmap fits in a texture.
 */
export interface LayoutSegment {
  type: RelationshipType;
  start: Point;
  end: Point;
  relationshipIds: string[];
}

export interface LayoutEraBand {
  eraId: string;
  top: number;
  bottom: number;
}

/** A label centered on `x` and `y` that describes the nodes in `figureIds`. */
export interface LayoutCaption {
  text: string;
  x: number;
  y: number;
  figureIds: string[];
}

export interface TreeLayout {
  width: number;
  height: number;
  nodeWidth: number;
  nodeHeight: number;
  nodes: LayoutNode[];
  edges: LayoutEdge[];
  segments: LayoutSegment[];
  eraBands: LayoutEraBand[];
  captions: LayoutCaption[];
}
