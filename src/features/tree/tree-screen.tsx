import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Screen } from '@/components/screen';
import { EmptyFilterResult } from '@/features/filters/empty-filter-result';
import { FilterButton } from '@/features/filters/filter-button';
import {
  filterGraph,
  hasActiveFilters,
  NO_FILTERS,
  type Filters,
} from '@/features/filters/filter-graph';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { useViewportPreference } from '@/features/sync/use-preferences';
import { colors, spacing } from '@/theme';

import { SearchButton } from './controls/search-button';
import { useHighlight } from './highlight/use-highlight';
import { TreeExplorer } from './tree-explorer';
import type { TreeParams } from './tree-params';
import type { CanvasSize } from './viewport/viewport';

export function TreeScreen({ route }: { route: { params?: TreeParams } }): ReactElement {
  const viewportPreference = useViewportPreference();
  const [size, setSize] = useState<CanvasSize | null>(null);
  const [highlight, setHighlight] = useHighlight(route.params);
  const [appliedFilters, setAppliedFilters] = useState(NO_FILTERS);

  const filters = useHasPremium() ? appliedFilters : NO_FILTERS;
  const filteredGraph = useMemo(
    () => (hasActiveFilters(filters) ? filterGraph(filters) : null),
    [filters],
  );
  const isResultEmpty = highlight === null && filteredGraph?.matchingFigureIds.size === 0;

  const applyFilters = (nextFilters: Filters): void => {
    setAppliedFilters(nextFilters);
    setHighlight(null);
  };
  const resetFilters = (): void => applyFilters(NO_FILTERS);

  const updateSize = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report a zero size.
    if (height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };

  return (
    <Screen isTab isFullWidth>
      <View style={styles.header}>
        <SearchButton />
        <FilterButton filters={filters} onApply={applyFilters} />
      </View>
      <View style={styles.body}>
        <View
          testID="tree-container"
          aria-hidden={isResultEmpty}
          style={styles.body}
          onLayout={updateSize}
        >
          {size && viewportPreference.isLoaded && (
            <TreeExplorer
              size={size}
              viewportPreference={viewportPreference}
              filteredGraph={filteredGraph}
              highlight={highlight}
              onHighlight={setHighlight}
              onResetFilters={resetFilters}
            />
          )}
        </View>
        {isResultEmpty && <EmptyFilterResult onReset={resetFilters} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
  },
  body: { flex: 1 },
});
