import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { usePdfExport } from '@/features/export/use-pdf-export';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { Timestamp } from '@/features/study/shared/timestamp';
import { countCodePoints, MAX_NOTE_LENGTH } from '@/features/sync/study-data-rules';
import { SyncBadge } from '@/features/sync/sync-badge';
import { colors, layout, spacing } from '@/theme';

import { HideKeyboardButton } from './hide-keyboard-button';
import type { NoteFormState } from './use-note-form';

interface NoteToolbarProps {
  formState: NoteFormState;
  /** Omitted when the note cannot be deleted. */
  onDelete?: () => void;
}

export function NoteToolbar({
  formState: { note, input, hasChanges },
  onDelete,
}: NoteToolbarProps): ReactElement {
  const { t } = useTranslation(['study', 'notes']);
  const hasPremium = useHasPremium();
  const { exportNote, isExporting } = usePdfExport();
  const { body, figureId } = input;
  const length = countCodePoints(body);

  const exportCurrentText = (): void => {
    const updatedAt = note && !hasChanges ? note.updatedAt : new Date().toISOString();
    exportNote({ body, figureId, updatedAt });
  };

  return (
    <View style={styles.toolbar}>
      <View style={styles.details}>
        <AppText
          variant="captionStrong"
          color={length > MAX_NOTE_LENGTH ? 'error' : 'textSecondary'}
          style={styles.counter}
        >
          {t('characterCount', { length, maxLength: MAX_NOTE_LENGTH })}
        </AppText>
        {note?.syncState.status === 'synced' && <Timestamp value={note.updatedAt} />}
        {note?.syncState.status === 'pending' && <SyncBadge syncState={note.syncState} />}
      </View>
      <HideKeyboardButton />
      <IconButton
        icon="share-outline"
        color="accent"
        label={t('exportPdf')}
        isLocked={!hasPremium}
        disabled={isExporting || body.trim() === ''}
        onPress={exportCurrentText}
      />
      {onDelete && (
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('notes:editor.delete')}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.screenPadding,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  counter: { fontVariant: ['tabular-nums'] },
});
