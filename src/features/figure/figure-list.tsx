import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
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
  const listRef = useRef<FlashListRef<Figure>>(null);

  // New search results start at the top, also after the previous ones were scrolled.
  const contentKey = figures.map(({ id }) => id).join();
  useEffect(() => listRef.current?.scrollToTop(), [contentKey]);

  const renderDefaultRow = (figure: Figure): ReactElement => (
    <FigureRow
      figure={figure}
      isLocked={isFigureLocked(figure)}
      onPress={() => openFigure(figure)}
    />
  );
  return (
    <FlashList
      ref={listRef}
      data={figures}
      keyExtractor={(figure) => figure.id}
      renderItem={({ item }) => (renderRow ?? renderDefaultRow)(item)}
      ListHeaderComponent={<SectionLabel>{title}</SectionLabel>}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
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
