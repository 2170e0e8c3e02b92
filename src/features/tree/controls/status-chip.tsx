import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFigure } from '@/dataset/dataset';
import type { FilteredGraph } from '@/features/filters/filter-graph';

import type { Highlight } from '../highlight/highlight';

import { FloatingChip } from './floating-chip';

interface StatusChipProps {
  /** Null without active filters. */
  filteredGraph: FilteredGraph | null;
  highlight: Highlight | null;
  onClearHighlight: () => void;
  onResetFilters: () => void;
}

/** Names what currently changes the tree, and undoes it. A highlighted path has its card instead. */
export function StatusChip({
  filteredGraph,
  highlight,
  onClearHighlight,
  onResetFilters,
}: StatusChipProps): ReactElement | null {
  const { t } = useTranslation(['tree', 'filters', 'common']);

  if (filteredGraph && highlight) {
    return (
      <FloatingChip
        label={t('filters:paused')}
        isActive
        icon="options-outline"
        onPress={onClearHighlight}
      />
    );
  }
  if (filteredGraph) {
    const figures = t('common:figureCount', { count: filteredGraph.matchingFigureIds.size });
    return (
      <FloatingChip
        label={figures}
        aria-label={t('filters:resetLabel', { figures })}
        isActive
        icon="options-outline"
        trailingIcon="close"
        onPress={onResetFilters}
      />
    );
  }
  if (highlight?.kind === 'figure') {
    const { name } = getFigure(highlight.figureId);
    return (
      <FloatingChip
        label={name}
        aria-label={t('node.clearHighlight', { name })}
        isActive
        icon="locate-outline"
        trailingIcon="close"
        onPress={onClearHighlight}
      />
    );
  }
  return null;
}
