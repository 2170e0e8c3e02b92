import { type Cell, convertColumnToLanes, LANES_PER_ROW, NODE_LANE_RADIUS_Y } from './geometry';
import type { Grid, GridCaption } from './grid';
import type { LayoutSource } from './layout-source';

/** Lanes from the center of the outermost node to the side of the tree. */
const SIDE_MARGIN = 6;
/** Lanes from an era boundary to the center of the row above it and of the row below it. */
const ERA_MARGIN = 6;

export interface EraSpan {
  eraId: string;
  top: number;
  bottom: number;
}

export interface PlacedCaption extends GridCaption {
  center: Cell;
}

/** Everything but the edges, positioned in lane indexes. */
export interface Placement {
  width: number;
  height: number;
  /** The x of column 0. */
  lineageX: number;
  rowYs: number[];
  centersByFigureId: Map<string, Cell>;
  marginXsByRelationshipId: Map<string, number>;
  eraSpans: EraSpan[];
  captions: PlacedCaption[];
}

export function getCenter(centersByFigureId: Map<string, Cell>, figureId: string): Cell {
  const center = centersByFigureId.get(figureId);
  if (!center) {
    throw new Error(`Figure "${figureId}" has no position in the tree grid`);
  }
  return center;
}

/** Centers the caption over its figures, in the lane directly above them. */
function positionCaption(
  caption: GridCaption,
  centersByFigureId: Map<string, Cell>,
): PlacedCaption {
  const centers = caption.figureIds.map((id) => getCenter(centersByFigureId, id));
  const xs = centers.map((center) => center.x);
  const x = Math.round((Math.min(...xs) + Math.max(...xs)) / 2);
  const y = Math.min(...centers.map((center) => center.y)) - NODE_LANE_RADIUS_Y - 1;
  return { ...caption, center: { x, y } };
}

export function positionFigures(grid: Grid, source: LayoutSource): Placement {
  const columns = grid.rows.flatMap((row) => Object.values(row.columns));
  const lineageX = SIDE_MARGIN - convertColumnToLanes(Math.min(...columns));
  const centersByFigureId = new Map<string, Cell>();
  const rowYs: number[] = [];
  const eraSpans: EraSpan[] = [];

  for (const row of grid.rows) {
    const eraId = source.figures.find((figure) => figure.id in row.columns)?.eraId ?? '';
    let eraSpan = eraSpans.at(-1);
    let y: number;
    if (eraSpan?.eraId === eraId) {
      y = eraSpan.bottom - ERA_MARGIN + LANES_PER_ROW;
    } else {
      const top = eraSpan?.bottom ?? 0;
      eraSpan = { eraId, top, bottom: top };
      eraSpans.push(eraSpan);
      y = top + ERA_MARGIN;
    }
    eraSpan.bottom = y + (row.extraLaneCount ?? 0) + ERA_MARGIN;
    rowYs.push(y);
    for (const [figureId, column] of Object.entries(row.columns)) {
      centersByFigureId.set(figureId, { x: lineageX + convertColumnToLanes(column), y });
    }
  }

  return {
    width: lineageX + convertColumnToLanes(Math.max(...columns)) + SIDE_MARGIN,
    height: eraSpans.at(-1)?.bottom ?? 0,
    lineageX,
    rowYs,
    centersByFigureId,
    marginXsByRelationshipId: new Map(
      Object.entries(grid.marginColumns).map(([id, column]) => [
        id,
        lineageX + convertColumnToLanes(column),
      ]),
    ),
    eraSpans,
    captions: grid.captions.map((caption) => positionCaption(caption, centersByFigureId)),
  };
}
