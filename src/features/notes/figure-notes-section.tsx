import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SectionLabel } from '@/components/section-label';
import { useNoteDrafts } from '@/features/sync/use-draft';
import { useNotes } from '@/features/sync/use-notes';
import { spacing } from '@/theme';

import { NoteCard } from './note-card';
import { NoteDraftRows } from './note-draft-rows';

const INITIAL_NOTE_COUNT = 3;
const PAGE_SIZE = 20;

/** The notes and drafts that are linked to `figureId`. Renders nothing when there are none. */
export function FigureNotesSection({ figureId }: { figureId: string }): ReactElement | null {
  const { t } = useTranslation('notes');
  const notes = useNotes().notes.filter((note) => note.figureId === figureId);
  const drafts = useNoteDrafts().filter((draft) => draft.figureId === figureId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  if (notes.length === 0 && drafts.length === 0) return null;

  return (
    <View>
      <SectionLabel>{t('figureSection.title')}</SectionLabel>
      <View style={styles.cards}>
        <NoteDraftRows drafts={drafts} />
        {notes.slice(0, visibleCount).map((note) => (
          <NoteCard key={note.id} note={note} showsFigure={false} />
        ))}
        {notes.length > visibleCount && (
          <Button
            variant="text"
            label={t('figureSection.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
