import { hasNamesake, getKnownFigures } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';
import { i18n } from '@/i18n';
import { formatMeaning } from '@/i18n/format-meaning';

import { renderDiagram } from './diagram-markup';
import { createPdfFileName } from './file-name';
import type { Handout } from './handout';
import { markup, type Markup } from './markup';

export interface ExportedStudySet {
  title: string;
  theme: string;
  figureIds: string[];
}

function renderReferences({ verseRefs }: Figure): Markup {
  const references = verseRefs.map(
    (verseRef, index) => markup`${index > 0 && '; '}<span>${formatVerseRef(verseRef)}</span>`,
  );
  return markup`<b>${i18n.t('export:studySet.references')}</b> ${references}`;
}

function renderFigure(figure: Figure, index: number): Markup {
  // The heading is inside the first figure because WebKit ignores `break-after: avoid`.
  return markup`<article class="figure">
    ${index === 0 && markup`<h2>${i18n.t('export:studySet.figures')}</h2>`}
    <div class="figure-content">
      <span class="figure-number">${index + 1}</span>
      <p class="original">
        <span class="original-name"><bdi>${figure.originalName}</bdi></span>
        <span class="pronunciation">${figure.transliteration}</span>
      </p>
      <h3>${figure.name} ${hasNamesake(figure) && markup`<small>${figure.disambiguator}</small>`}</h3>
      <p class="meaning">${formatMeaning(figure.meaning)}</p>
      <p class="role">${figure.role}</p>
      <p class="references">${renderReferences(figure)}</p>
    </div>
  </article>`;
}

export function createStudySetHandout({ title, theme, figureIds }: ExportedStudySet): Handout {
  const figures = getKnownFigures(figureIds);
  const label = i18n.t('export:studySet.label');
  return {
    fileName: createPdfFileName(title, label),
    label: `${label} · ${i18n.t('figureCount', { count: figures.length })}`,
    title,
    subtitle: theme.trim(),
    content: markup`${renderDiagram(figures.map(({ id }) => id))}${figures.map(renderFigure)}`,
  };
}
