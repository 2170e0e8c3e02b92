import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { RowSeparator } from '@/components/row-separator';
import { useSyncActions } from '@/features/sync/use-sync-status';
import { colors, layout } from '@/theme';

/** A list of cards with pull-to-refresh. */
export function RecordList<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  const { syncNow } = useSyncActions();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshRecords = async (): Promise<void> => {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  };

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a record that is inserted at the top outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceHigh}
          onRefresh={() => void refreshRecords()}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
});
