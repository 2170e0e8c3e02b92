import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DraftRow } from '@/features/study/shared/draft-row';
import type { NoteInput } from '@/features/sync/study-data';

import { createExcerpt } from './note-preview';

export function NoteDraftRows({ drafts }: { drafts: NoteInput[] }): ReactElement[] {
  const navigation = useNavigation();
  return drafts.map(({ id, body }) => (
    <DraftRow
      key={id}
      preview={createExcerpt(body)}
      onPress={() => navigation.navigate('NoteEditor', { noteId: id })}
    />
  ));
}
