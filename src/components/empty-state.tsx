import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Emblem } from './emblem';
import type { IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills its parent with an empty, locked or error state, and scrolls when text is large. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Emblem icon={icon} />
      <AppText variant="heading" align="center" role="heading" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  title: { maxWidth: 290, marginTop: spacing.xl },
  message: { maxWidth: 340, marginTop: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.xl },
});
