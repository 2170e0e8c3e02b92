import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/components/screen-props';
import { useSession } from '@/features/account/session-context';
import { LockedScreen, UnloadedScreen } from '@/features/study/shared/fallback-screen';
import { RecordLimitGuard } from '@/features/study/shared/record-limit-guard';
import { MAX_NOTE_COUNT } from '@/features/sync/study-data-rules';
import { useNoteDraft } from '@/features/sync/use-draft';
import { useNotes } from '@/features/sync/use-notes';
import { useServices } from '@/services/services-context';

import { NoteForm } from './note-form';

/** Mounts the form once the note and its draft have loaded, because the form reads them once. */
export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation('notes');
  const { createId } = useServices();
  const [noteId] = useState(() => params.noteId ?? createId());
  const isSignedOut = useSession((state) => state.session === null);
  const { notes, loadState } = useNotes();
  const draft = useNoteDraft(noteId);

  if (isSignedOut) return <LockedScreen feature="notes" />;
  if (loadState !== 'loaded' || draft.isLoading) return <UnloadedScreen loadState={loadState} />;
  return (
    <RecordLimitGuard
      isBlocked={params.noteId === undefined && notes.length >= MAX_NOTE_COUNT}
      title={t('limitTitle')}
      limitCode="note_limit_reached"
    >
      <NoteForm noteId={noteId} initialFigureId={params.figureId ?? null} draft={draft} />
    </RecordLimitGuard>
  );
}
