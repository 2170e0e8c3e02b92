import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/touchable';
import type { SyncState } from '@/features/sync/study-data';
import { SyncBadge } from '@/features/sync/sync-badge';
import { colors, radii, spacing } from '@/theme';

interface RecordCardProps {
  children: ReactNode;
  /** A row of details under `children`. The sync badge ends it. */
  footer: ReactNode;
  /** The accessibility label. Defaults to the card's text. */
  label?: string;
  syncState?: SyncState;
  onPress: () => void;
  onRetry?: () => void;
}

/** The list card of a note or study set. A refused record also displays the reason and a retry. */
export function RecordCard({
  children,
  footer,
  label,
  syncState,
  onPress,
  onRetry,
}: RecordCardProps): ReactElement {
  const openRecord = (): void => {
    // A screen that mounts under an open keyboard does not learn the keyboard's height.
    Keyboard.dismiss();
    onPress();
  };

  return (
    <View style={styles.card}>
      <Touchable aria-label={label} style={styles.content} onPress={openRecord}>
        {children}
        <View style={styles.footer}>
          {footer}
          {syncState?.status === 'pending' && (
            <View>
              <SyncBadge syncState={syncState} />
            </View>
          )}
        </View>
      </Touchable>
      {syncState?.status === 'failed' && (
        <View style={styles.failure}>
          <SyncBadge syncState={syncState} onRetry={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  content: { gap: spacing.xs, padding: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  failure: {
    marginHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
