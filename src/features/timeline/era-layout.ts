import { dataset } from '@/dataset/dataset';
import type { Era, Figure } from '@/dataset/types';

/** Sizes are points at a font scale of 1. */
export const MARKER_WIDTH = 188;
export const MARKER_HEIGHT = 48;
export const LANE_HEIGHT = 56;

const MARKER_GAP = 8;
const SECTION_PADDING = 16;
const GENERATION_WIDTH = 44;
const WIDTH_PER_DISTINCT_YEAR = 52;
const MIN_DATED_WIDTH = 240;
const MIN_TICK_SPACING = 96;
const TICK_INTERVALS = [10, 20, 25, 50, 100, 200];
/** Markers descend through this many lanes before they return to the top. */
const CASCADE_LANE_COUNT = 8;

export interface Marker {
  figure: Figure;
  /** The marker's left edge, which is its date on the axis. */
  x: number;
  laneIndex: number;
}

/** A part of an era with one kind of axis: a linear date scale, or generations when undated. */
export interface EraSection {
  isDated: boolean;
  width: number;
  ticks: { year: number; x: number }[];
  markers: Marker[];
}

export interface EraLayout {
  era: Era;
  width: number;
  sections: EraSection[];
}

type PositionedFigure = Omit<Marker, 'laneIndex'>;

const parentEdges = dataset.relationships.filter(({ type }) => type === 'parent_child');

function getGeneration(figureId: string): number {
  const parentEdge = parentEdges.find(({ toId }) => toId === figureId);
  return parentEdge === undefined ? 0 : getGeneration(parentEdge.fromId) + 1;
}

/** Gives each figure, from left to right, the next lane in which it overlaps no other. */
function assignLanes(positionedFigures: PositionedFigure[]): Marker[] {
  const laneEnds: number[] = [];
  let nextLaneIndex = 0;
  return [...positionedFigures]
    .sort((first, second) => first.x - second.x)
    .map(({ figure, x }) => {
      // A crowded year fills the lanes from the top, so that it reads as one list.
      const sameDateCount = positionedFigures.filter((other) => other.x === x).length;
      if (sameDateCount > CASCADE_LANE_COUNT) nextLaneIndex = 0;
      const isOccupied = (index: number): boolean => (laneEnds[index] ?? 0) > x;
      const cascade = Array.from(
        { length: CASCADE_LANE_COUNT },
        (_, offset) => (nextLaneIndex + offset) % CASCADE_LANE_COUNT,
      );
      let laneIndex = cascade.find((index) => !isOccupied(index)) ?? CASCADE_LANE_COUNT;
      while (isOccupied(laneIndex)) laneIndex += 1;
      laneEnds[laneIndex] = x + MARKER_WIDTH + MARKER_GAP;
      nextLaneIndex = laneIndex < CASCADE_LANE_COUNT ? laneIndex + 1 : 0;
      return { figure, x, laneIndex };
    });
}

function getContentWidth(markers: Marker[]): number {
  return Math.max(...markers.map(({ x }) => x)) + MARKER_WIDTH + SECTION_PADDING;
}

function layOutUndatedFigures(figures: Figure[]): EraSection {
  const firstGeneration = Math.min(...figures.map(({ id }) => getGeneration(id)));
  const markers = assignLanes(
    figures.map((figure) => ({
      figure,
      x: SECTION_PADDING + (getGeneration(figure.id) - firstGeneration) * GENERATION_WIDTH,
    })),
  );
  return { isDated: false, width: getContentWidth(markers), ticks: [], markers };
}

/** The scale starts at the first figure, so that no era opens on an empty screen. */
function layOutDatedFigures(figures: Figure[], era: Era): EraSection {
  const getYear = (figure: Figure): number => figure.approxYear ?? era.startYear;
  const years = [...new Set(figures.map(getYear))];
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];
  const scaleWidth = Math.max(MIN_DATED_WIDTH, years.length * WIDTH_PER_DISTINCT_YEAR);
  const pointsPerYear =
    scaleWidth / ((lastYear > firstYear ? lastYear : era.endYear + 1) - firstYear);
  const getX = (year: number): number => SECTION_PADDING + (year - firstYear) * pointsPerYear;

  const markers = assignLanes(figures.map((figure) => ({ figure, x: getX(getYear(figure)) })));
  const width = getContentWidth(markers);

  const interval =
    TICK_INTERVALS.find((yearCount) => yearCount * pointsPerYear >= MIN_TICK_SPACING) ?? 500;
  const ticks: EraSection['ticks'] = [];
  for (
    let year = Math.ceil(firstYear / interval) * interval;
    year <= era.endYear;
    year += interval
  ) {
    // The calendar has no year 0.
    if (getX(year) + MIN_TICK_SPACING <= width) ticks.push({ year: year || 1, x: getX(year || 1) });
  }
  return { isDated: true, width, ticks, markers };
}

function layOutEra(era: Era): EraLayout {
  const figures = dataset.figures.filter(({ eraId }) => eraId === era.id);
  const dated = figures.filter(({ approxYear }) => approxYear !== null);
  const undated = figures.filter(({ approxYear }) => approxYear === null);
  const sections = [
    ...(dated.length > 0 ? [layOutDatedFigures(dated, era)] : []),
    ...(undated.length > 0 ? [layOutUndatedFigures(undated)] : []),
  ];

  const isUndatedFirst = parentEdges.some(
    ({ fromId, toId }) =>
      undated.some(({ id }) => id === fromId) && dated.some(({ id }) => id === toId),
  );
  if (isUndatedFirst) sections.reverse();
  return { era, width: sections.reduce((sum, { width }) => sum + width, 0), sections };
}

export function layOutEras(): EraLayout[] {
  return dataset.eras.map(layOutEra);
}
