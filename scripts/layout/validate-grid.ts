import { convertColumnToLanes, LANES_PER_COLUMN, listPairs } from './geometry';
import type { Grid, GridRow } from './grid';
import type { LayoutSource } from './layout-source';

function findFigureIdErrors(grid: Grid, source: LayoutSource): string[] {
  const figureIds = source.figures.map((figure) => figure.id);
  const rowFigureIds = grid.rows.flatMap((row) => Object.keys(row.columns));
  const referencedIds = [
    ...rowFigureIds,
    ...grid.captions.flatMap((caption) => caption.figureIds),
    ...grid.prominentFigureIds,
  ];
  return [
    ...referencedIds.filter((id) => !figureIds.includes(id)).map((id) => `unknown figure "${id}"`),
    ...figureIds
      .filter((id) => !rowFigureIds.includes(id))
      .map((id) => `figure "${id}" is in no row`),
    ...rowFigureIds
      .filter((id, index) => rowFigureIds.indexOf(id) !== index)
      .map((id) => `figure "${id}" is in more than one row`),
  ];
}

function findRowErrors(row: GridRow, rowIndex: number, source: LayoutSource): string[] {
  const errors: string[] = [];
  const figures = source.figures.filter((figure) => figure.id in row.columns);
  if (new Set(figures.map((figure) => figure.eraId)).size !== 1) {
    const eras = figures.map((figure) => `${figure.id}: ${figure.eraId}`).join(', ');
    errors.push(`rows[${rowIndex}] must have figures of exactly one era (${eras})`);
  }
  const entries = Object.entries(row.columns).sort((first, second) => first[1] - second[1]);
  for (const [[leftId, leftColumn], [rightId, rightColumn]] of listPairs(entries)) {
    if (convertColumnToLanes(rightColumn - leftColumn) < LANES_PER_COLUMN) {
      errors.push(`figures "${leftId}" and "${rightId}" are less than 1 column apart`);
    }
  }
  return errors;
}

function findMarginColumnErrors(grid: Grid, source: LayoutSource): string[] {
  return Object.keys(grid.marginColumns)
    .filter((id) => !source.relationships.some((relationship) => relationship.id === id))
    .map((id) => `unknown relationship "${id}" in marginColumns`);
}

/** Throws an error that lists every mismatch between `grid` and `source`. */
export function validateGrid(grid: Grid, source: LayoutSource): void {
  const errors = [
    ...findFigureIdErrors(grid, source),
    ...grid.rows.flatMap((row, rowIndex) => findRowErrors(row, rowIndex, source)),
    ...findMarginColumnErrors(grid, source),
  ];
  if (errors.length > 0) {
    throw new Error(`Invalid tree grid:\n${errors.join('\n')}`);
  }
}
