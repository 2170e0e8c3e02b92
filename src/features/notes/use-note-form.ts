import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { NoteInput, SyncedNote } from '@/features/sync/study-data';
import { noteFieldsSchema, type NoteFields } from '@/features/sync/study-data-rules';
import { useNote } from '@/features/sync/use-notes';

interface NoteFormOptions {
  noteId: string;
  initialFigureId: string | null;
  storedDraft: NoteInput | null;
}

export interface NoteFormState {
  form: UseFormReturn<NoteFields>;
  /** The live note. Undefined when it is new or has been deleted. */
  note: SyncedNote | undefined;
  input: NoteInput;
  hasChanges: boolean;
  /** What another device has done to the note since this edit began. */
  remoteChange: 'edited' | 'deleted' | null;
  /** Replaces the form's values with the live note. */
  loadLatest: () => void;
}

/** The form takes its values once, at mount, so a live update never replaces typed text. */
export function useNoteForm({
  noteId,
  initialFigureId,
  storedDraft,
}: NoteFormOptions): NoteFormState {
  const note = useNote(noteId);
  const [openedNote, setOpenedNote] = useState(note);
  const [baseBody, setBaseBody] = useState(
    storedDraft ? storedDraft.baseBody : (note?.body ?? null),
  );
  const initialFields = storedDraft ?? openedNote ?? { body: '', figureId: initialFigureId };
  const form = useForm<NoteFields>({
    resolver: zodResolver(noteFieldsSchema),
    mode: 'onChange',
    defaultValues: { body: initialFields.body, figureId: initialFields.figureId },
  });
  const [body, figureId] = useWatch({ control: form.control, name: ['body', 'figureId'] });
  const input = useMemo(
    () => ({ id: noteId, body, figureId, baseBody }),
    [noteId, body, figureId, baseBody],
  );

  const hasChanges = openedNote
    ? body !== openedNote.body || figureId !== openedNote.figureId
    : body.trim() !== '';

  const loadLatest = (): void => {
    if (note === undefined) return;
    setOpenedNote(note);
    setBaseBody(note.body);
    form.reset({ body: note.body, figureId: note.figureId });
  };

  return { form, note, input, hasChanges, remoteChange: getRemoteChange(note, input), loadLatest };
}

function getRemoteChange(
  note: SyncedNote | undefined,
  { body, baseBody }: NoteInput,
): NoteFormState['remoteChange'] {
  if (note === undefined) return baseBody === null ? null : 'deleted';
  return note.body === baseBody || note.body === body ? null : 'edited';
}
