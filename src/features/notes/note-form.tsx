import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { useRecordAction } from '@/features/study/shared/use-record-action';
import { useUnsavedChanges } from '@/features/study/shared/use-unsaved-changes';
import type { ConflictVersion, NoteInput } from '@/features/sync/study-data';
import { MAX_NOTE_COUNT } from '@/features/sync/study-data-rules';
import type { Draft } from '@/features/sync/use-draft';
import { useNoteActions, useNotes } from '@/features/sync/use-notes';

import { ConflictVersionList } from './conflict-version-list';
import { NoteBodyField } from './note-body-field';
import { NoteEditorNotices } from './note-editor-notices';
import { NoteFigureField } from './note-figure-field';
import { NoteToolbar } from './note-toolbar';
import { ReadOnlyNoteBody } from './read-only-note-body';
import { useNoteForm } from './use-note-form';

interface NoteFormProps {
  noteId: string;
  initialFigureId: string | null;
  draft: Draft<NoteInput>;
}

export function NoteForm({ noteId, initialFigureId, draft }: NoteFormProps): ReactElement {
  const { t } = useTranslation(['notes', 'study', 'common']);
  const isReadOnly = !useHasPremium();
  const { saveNote, deleteNote } = useNoteActions();
  const runAction = useRecordAction();
  const formState = useNoteForm({ noteId, initialFigureId, storedDraft: draft.draft });
  const { form, note, input, hasChanges } = formState;
  const exceedsLimit = useNotes().notes.length >= MAX_NOTE_COUNT && note === undefined;
  const { discardDialog, closeEditor } = useUnsavedChanges({
    unsavedInput: hasChanges ? input : null,
    draft,
    canSave: !isReadOnly && !exceedsLimit,
  });
  const [pane, setPane] = useState<'note' | 'versions'>('note');
  const [writeError, setWriteError] = useState<string>();
  const [deletionStep, setDeletionStep] = useState<'confirming' | 'deleting' | null>(null);
  const versionCount = note?.conflictVersions.length ?? 0;
  const isNew = input.baseBody === null;
  const editingTitle = t(isNew ? 'new' : 'editor.editTitle');

  const goBack = (): Promise<void> => closeEditor(CommonActions.goBack());
  const saveAndClose = (): Promise<void> =>
    runAction({
      write: () => saveNote(input),
      successMessage: t('study:saved'),
      onSuccess: goBack,
      onError: setWriteError,
    });

  const submitNote = (): void => {
    setPane('note');
    // Saving unchanged text would overwrite a newer edit from another device.
    if (note && !hasChanges) void goBack();
    else void form.handleSubmit(saveAndClose)();
  };

  const confirmDeletion = (): void => {
    setDeletionStep('deleting');
    void runAction({
      write: () => deleteNote(input),
      successMessage: t('editor.deleted'),
      onSuccess: goBack,
      onError: (message) => {
        setDeletionStep(null);
        setWriteError(message);
      },
    });
  };

  const restoreVersion = ({ body, figureId }: ConflictVersion): void => {
    form.setValue('body', body, { shouldValidate: true });
    form.setValue('figureId', figureId);
    setPane('note');
  };

  return (
    <Screen>
      <ScreenHeader dismissal="close" title={isReadOnly ? t('editor.readTitle') : editingTitle}>
        {!isReadOnly && <Button isCompact label={t('common:save')} onPress={submitNote} />}
      </ScreenHeader>
      {versionCount > 0 && (
        <SegmentedControl
          options={[
            { value: 'note', label: t('versions.noteTab') },
            { value: 'versions', label: t('versions.versionsTab', { count: versionCount }) },
          ]}
          selectedValue={pane}
          onSelect={setPane}
        />
      )}
      {note && versionCount > 0 && pane === 'versions' ? (
        <ConflictVersionList note={note} onRestore={restoreVersion} />
      ) : (
        <View style={styles.notePane}>
          <NoteEditorNotices
            formState={formState}
            storedDraft={draft.draft}
            isReadOnly={isReadOnly}
            isDeleting={deletionStep === 'deleting'}
            writeError={writeError}
          />
          <NoteFigureField control={form.control} isReadOnly={isReadOnly} />
          {isReadOnly ? (
            <ReadOnlyNoteBody formState={formState} />
          ) : (
            <NoteBodyField control={form.control} autoFocus={isNew} />
          )}
          <NoteToolbar
            formState={formState}
            onDelete={note && !isReadOnly ? () => setDeletionStep('confirming') : undefined}
          />
        </View>
      )}
      {deletionStep === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setDeletionStep(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ notePane: { flex: 1 } });
