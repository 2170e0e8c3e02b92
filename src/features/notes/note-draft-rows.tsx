import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DraftRow } from '@/features/study/shared/draft-row';
import type { NoteInput } from '@/features/sync/study-data';

import { createNotePreview } from './note-preview';

export function NoteDraftRows({ drafts }: { drafts: NoteInput[] }): ReactElement[] {
  const navigation = useNavigation();
  return drafts.map((draft) => {
    const { heading, excerpt } = createNotePreview(draft, []);
    return (
      <DraftRow
        key={draft.id}
        preview={heading ?? excerpt}
        onPress={() => navigation.navigate('NoteEditor', { noteId: draft.id })}
      />
    );
  });
}
