import { clsx } from 'clsx';

import {
  getFigure,
  getFigureRelationships,
  getOtherFigureId,
  hasNamesake,
} from '@/dataset/dataset';
import { getRelativeRole } from '@/dataset/relatives';
import type { Relationship } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';
import { i18n } from '@/i18n';

import { createDiagramRows, type DiagramRow } from './diagram-rows';
import { LINE_STYLES } from './diagram-tree';
import { markup, type Markup } from './markup';

/** Above this row count the diagram uses smaller rows. */
const MAX_REGULAR_ROW_COUNT = 16;

function renderRelationship(relationship: Relationship, figureId: string): Markup {
  const role = getRelativeRole(relationship, figureId);
  const description = i18n.t('export:diagram.relation', {
    context: role,
    role: i18n.t(`figure:relativeRole.${role}`),
    name: getFigure(getOtherFigureId(relationship, figureId)).name,
  });
  const reference = relationship.verseRefs.slice(0, 1).map(formatVerseRef);
  return markup`<span class="relation">${description} <cite>${reference}</cite></span> `;
}

/** States every relationship between the row and the rows above it, the drawn one first. */
function renderRelations(row: DiagramRow, earlierIds: string[]): Markup {
  const { figureId, incoming, outgoingLine } = row;
  if (incoming === null) {
    return markup`${outgoingLine === null && i18n.t('export:diagram.unconnected')}`;
  }
  const otherRelations = getFigureRelationships(figureId)
    .filter((edge) => edge !== incoming.relationship)
    .filter((edge) => earlierIds.includes(getOtherFigureId(edge, figureId)))
    .map((edge) => renderRelationship(edge, figureId));
  if (incoming.lineStyle !== 'descendant') {
    return markup`${renderRelationship(incoming.relationship, figureId)}${otherRelations}`;
  }
  const descent = i18n.t('export:diagram.descendant', {
    ancestor: getFigure(incoming.relationship.fromId).name,
    child: getFigure(incoming.relationship.toId).name,
  });
  return markup`<span class="relation">${descent}</span> ${otherRelations}`;
}

function renderLine(shape: string, lineStyle: string | null, column: number): Markup | false {
  const className = clsx('edge', shape, lineStyle);
  return lineStyle !== null && markup`<i class="${className}" style="--column:${column}"></i>`;
}

function renderLines({ passingLines, incoming, outgoingLine }: DiagramRow): Markup {
  const column = passingLines.length;
  const incomingLine = incoming?.lineStyle ?? null;
  return markup`${[
    passingLines.map((lineStyle, index) => renderLine('passing', lineStyle, index)),
    incoming?.isIndented
      ? [
          passingLines.at(-1) === null && renderLine('upper', incomingLine, column - 1),
          renderLine('horizontal', incomingLine, column - 1),
        ]
      : renderLine('upper', incomingLine, column),
    renderLine('lower', outgoingLine, column),
  ]}`;
}

function renderRow(row: DiagramRow, earlierIds: string[], memberIds: string[]): Markup {
  const figure = getFigure(row.figureId);
  const memberIndex = memberIds.indexOf(figure.id);
  const rowClass = clsx('row', { root: row.incoming === null });
  const nodeClass = clsx('node', memberIndex === -1 ? 'connecting' : figure.sex);
  return markup`<div class="${rowClass}" style="--column:${row.passingLines.length}">
    ${renderLines(row)}
    <span class="${nodeClass}">
      ${memberIndex !== -1 && markup`<span class="node-number">${memberIndex + 1}</span>`}
      ${figure.name}
      ${hasNamesake(figure) && markup`<small>${figure.disambiguator}</small>`}
    </span>
    <span class="relations">${renderRelations(row, earlierIds)}</span>
  </div>`;
}

function renderLegend(rows: DiagramRow[], memberIds: string[]): Markup {
  const lineEntries = LINE_STYLES.filter((lineStyle) =>
    rows.some((row) => row.incoming?.lineStyle === lineStyle),
  );
  const hasConnectingFigure = rows.some((row) => !memberIds.includes(row.figureId));
  const entries = [...lineEntries, ...(hasConnectingFigure ? (['connecting'] as const) : [])];
  return markup`<p class="legend">${entries.map(
    (entry) =>
      markup`<span><i class="${entry}"></i>${i18n.t(`export:diagram.legend.${entry}`)}</span>`,
  )}</p>`;
}

/** Renders the relationship diagram of `memberIds`, or nothing when there is no line to draw. */
export function renderDiagram(memberIds: string[]): Markup {
  const rows = createDiagramRows(memberIds);
  if (rows.every((row) => row.incoming === null)) return markup``;
  const rowIds = rows.map((row) => row.figureId);
  return markup`<section class="${clsx('diagram', { compact: rows.length > MAX_REGULAR_ROW_COUNT })}">
    <h2>${i18n.t('export:diagram.title', { count: memberIds.length })}</h2>
    ${renderLegend(rows, memberIds)}
    ${rows.map((row, index) => renderRow(row, rowIds.slice(0, index), memberIds))}
  </section>`;
}
