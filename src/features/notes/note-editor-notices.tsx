import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { Notice } from '@/components/notice';
import type { NoteInput } from '@/features/sync/study-data';
import { SyncBadge } from '@/features/sync/sync-badge';
import { useNoteActions } from '@/features/sync/use-notes';
import { layout, spacing } from '@/theme';

import { ReadOnlyNotice } from './read-only-notice';
import type { NoteFormState } from './use-note-form';

interface NoteEditorNoticesProps {
  formState: NoteFormState;
  storedDraft: NoteInput | null;
  isReadOnly: boolean;
  /** True while this editor deletes the note, which is then not a remote change. */
  isDeleting: boolean;
  writeError: string | undefined;
}

/** Limited in height and scrollable, so that the text stays visible above the keyboard. */
export function NoteEditorNotices({
  formState: { note, input, hasChanges, remoteChange, loadLatest },
  storedDraft,
  isReadOnly,
  isDeleting,
  writeError,
}: NoteEditorNoticesProps): ReactElement {
  const { t } = useTranslation(['notes', 'study']);
  const { retryNote } = useNoteActions();
  const isUnchangedDraft = hasChanges && storedDraft?.body === input.body;
  // A read-only editor displays the live note and cannot save.
  const reportedChange = isReadOnly || isDeleting ? null : remoteChange;

  return (
    <ScrollView
      style={styles.container}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {writeError !== undefined && <Notice severity="error" message={writeError} />}
      {isReadOnly && <ReadOnlyNotice />}
      {!isReadOnly && isUnchangedDraft && (
        <Notice icon="create-outline" message={t('study:draft.restored')} />
      )}
      {reportedChange === 'deleted' && <Notice message={t('editor.deletedElsewhere')} />}
      {reportedChange === 'edited' && hasChanges && (
        <Notice message={t('editor.changedElsewhereWhileEditing')} />
      )}
      {reportedChange === 'edited' && !hasChanges && (
        <Notice message={t('editor.changedElsewhere')}>
          <Chip icon="refresh-outline" label={t('editor.showLatest')} onPress={loadLatest} />
        </Notice>
      )}
      {note?.syncState.status === 'failed' && (
        <SyncBadge syncState={note.syncState} onRetry={() => retryNote(note.id)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '40%', flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: layout.screenPadding, paddingTop: spacing.sm },
});
