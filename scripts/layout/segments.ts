import type { LayoutSegment, Point } from '../../src/dataset/layout-types';

import { listPairs } from './geometry';
import { convertToPolyline } from './polyline';
import type { Route } from './route-edges';

/** The distance in points from a crossing to each end of the interrupted line. */
export const CROSSING_GAP_RADIUS = 8;
/** Keeps a segment's bitmap within a 4096 px texture at 3x density. */
export const MAX_SEGMENT_LENGTH = 1000;

function movePointToward([x, y]: Point, [targetX, targetY]: Point, distance: number): Point {
  return [x + Math.sign(targetX - x) * distance, y + Math.sign(targetY - y) * distance];
}

function comparePoints(first: Point, second: Point): number {
  return first[1] - second[1] || first[0] - second[0];
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

function isHorizontal(segment: LayoutSegment): boolean {
  return segment.start[1] === segment.end[1];
}

/** Cuts the routes into steps between adjacent cells. At a crossing, the later net has the gap. */
function listSteps(routes: Route[]): LayoutSegment[] {
  const firstNetIdsByPoint = new Map<string, string>();
  const stepsByEnds = new Map<string, LayoutSegment>();

  for (const { relationship, netId, cells } of routes) {
    const points = convertToPolyline(cells);
    for (const point of points) {
      firstNetIdsByPoint.set(point.join(), firstNetIdsByPoint.get(point.join()) ?? netId);
    }
    const isCrossing = (point: Point): boolean => firstNetIdsByPoint.get(point.join()) !== netId;
    const trimEnd = (end: Point, otherEnd: Point): Point =>
      isCrossing(end) ? movePointToward(end, otherEnd, CROSSING_GAP_RADIUS) : end;

    // The gaps of two adjacent crossings cover the whole step between them.
    for (const pair of listPairs(points).filter((ends) => !ends.every(isCrossing))) {
      const [start, end] = pair.sort(comparePoints);
      const step = stepsByEnds.get(pair.join()) ?? {
        type: relationship.type,
        start: trimEnd(start, end),
        end: trimEnd(end, start),
        relationshipIds: [],
      };
      step.relationshipIds.push(relationship.id);
      stepsByEnds.set(pair.join(), step);
    }
  }
  return [...stepsByEnds.values()];
}

function getMergeKey(segment: LayoutSegment, point: Point): string {
  return [isHorizontal(segment), ...point, ...segment.relationshipIds].join();
}

/** Returns the lines to draw: the longest straight runs that carry one set of relationships. */
export function buildSegments(routes: Route[]): LayoutSegment[] {
  const steps = listSteps(routes).sort((first, second) => comparePoints(first.start, second.start));
  const segments: LayoutSegment[] = [];
  const segmentsByEnd = new Map<string, LayoutSegment>();

  for (const step of steps) {
    let segment = segmentsByEnd.get(getMergeKey(step, step.start));
    if (segment && getDistance(segment.start, step.end) <= MAX_SEGMENT_LENGTH) {
      segment.end = step.end;
    } else {
      segment = step;
      segments.push(segment);
    }
    segmentsByEnd.set(getMergeKey(segment, segment.end), segment);
  }
  return segments;
}
