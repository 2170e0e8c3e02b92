import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppModal } from './app-modal';
import { AppText } from './app-text';
import { Button } from './button';
import { Notice } from './notice';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  errorMessage?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A centered dialog, visible for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppModal transparent animationType="fade" title={title} onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <View style={styles.dialog}>
          <AppText variant="heading" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          {errorMessage !== undefined && <Notice severity="error" message={errorMessage} />}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('cancel')} variant="neutral" onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
