import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { useAnnouncement } from '@/components/use-announcement';
import { searchFigures } from '@/dataset/search-figures';
import type { Figure } from '@/dataset/types';
import { FigureList } from '@/features/figure/figure-list';

interface SearchResultsProps {
  query: string;
  excludedId?: string;
  renderRow?: (figure: Figure) => ReactElement;
  onClear: () => void;
}

export function SearchResults({
  query,
  excludedId,
  renderRow,
  onClear,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const figures = searchFigures(query).filter((figure) => figure.id !== excludedId);
  const summary =
    figures.length === 0 ? t('noResults') : t('resultCount', { count: figures.length });
  useAnnouncement(summary);

  if (figures.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={summary}
        action={{ label: t('clearSearch'), onPress: onClear }}
      />
    );
  }
  return <FigureList title={summary} figures={figures} renderRow={renderRow} />;
}
