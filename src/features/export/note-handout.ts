import { format } from 'date-fns/format';

import { findFigure, hasNamesake } from '@/dataset/dataset';
import { i18n } from '@/i18n';

import { createPdfFileName } from './file-name';
import type { Handout } from './handout';
import { markup } from './markup';
import { renderUserText } from './user-text';

export interface ExportedNote {
  body: string;
  figureId: string | null;
  /** An ISO 8601 instant. */
  updatedAt: string;
}

function getNoteTitle(figureId: string | null): string {
  const figure = figureId === null ? undefined : findFigure(figureId);
  if (figure === undefined) return i18n.t('export:note.untitled');
  const { name, disambiguator } = figure;
  return i18n.t('export:note.title', {
    name: hasNamesake(figure) ? i18n.t('figureName', { name, disambiguator }) : name,
  });
}

export function createNoteHandout({ body, figureId, updatedAt }: ExportedNote): Handout {
  const title = getNoteTitle(figureId);
  const label = i18n.t('export:note.label');
  // The body is private, and a file name appears in recent-file lists, so it uses none of the body.
  const name = i18n.t('export:note.fileName', { title, date: format(updatedAt, 'yyyy-MM-dd') });
  return {
    fileName: createPdfFileName(name, label),
    label,
    title,
    subtitle: format(updatedAt, 'MMMM d, yyyy'),
    content: markup`<main class="note">${renderUserText(body.trimEnd())}</main>`,
  };
}
