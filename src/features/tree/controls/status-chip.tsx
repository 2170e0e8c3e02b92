import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { getFigure } from '@/dataset/dataset';
import type { FilteredGraph } from '@/features/filters/filter-graph';

import type { Highlight } from '../highlight/highlight';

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
      <Chip
        label={t('filters:paused')}
        variant="neutral"
        icon="options-outline"
        onPress={onClearHighlight}
      />
    );
  }
  if (filteredGraph) {
    const figures = t('common:figureCount', { count: filteredGraph.matchingFigureIds.size });
    return (
      <Chip
        label={figures}
        aria-label={t('filters:resetLabel', { figures })}
        variant="neutral"
        icon="options-outline"
        trailingIcon="close"
        onPress={onResetFilters}
      />
    );
  }
  if (highlight?.kind === 'figure') {
    const { name } = getFigure(highlight.figureId);
    return (
      <Chip
        label={name}
        aria-label={t('node.clearHighlight', { name })}
        variant="neutral"
        icon="locate-outline"
        trailingIcon="close"
        onPress={onClearHighlight}
      />
    );
  }
  return null;
}
