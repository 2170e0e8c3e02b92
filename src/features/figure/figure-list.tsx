import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FigureRow } from '@/components/figure-row';
import { RowSeparator } from '@/components/row-separator';
import { SectionLabel } from '@/components/section-label';
import type { Figure } from '@/dataset/types';
import { layout } from '@/theme';

import { useIsFigureLocked, useOpenFigure } from './use-open-figure';

interface FigureListProps {
  title: string;
  figures: Figure[];
  /** Replaces the default row, which opens Figure Detail. */
  renderRow?: (figure: Figure) => ReactElement;
}

export function FigureList({ title, figures, renderRow }: FigureListProps): ReactElement {
  const openFigure = useOpenFigure();
  const isFigureLocked = useIsFigureLocked();
  const renderDefaultRow = (figure: Figure): ReactElement => (
    <FigureRow
      figure={figure}
      isLocked={isFigureLocked(figure)}
      onPress={() => openFigure(figure)}
    />
  );
  return (
    <FlashList
      data={figures}
      keyExtractor={(figure) => figure.id}
      renderItem={({ item }) => (renderRow ?? renderDefaultRow)(item)}
      ListHeaderComponent={<SectionLabel>{title}</SectionLabel>}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      // New search results must start at the top instead of following the previous first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -12 },
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
});
