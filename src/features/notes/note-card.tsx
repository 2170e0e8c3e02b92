import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { FigureIdAvatar } from '@/features/study/shared/figure-id-avatar';
import { RecordCard } from '@/features/study/shared/record-card';
import { Timestamp } from '@/features/study/shared/timestamp';
import { useFigureName } from '@/features/study/shared/use-figure-name';
import type { SyncedNote } from '@/features/sync/study-data';
import { useNoteActions } from '@/features/sync/use-notes';
import { colors } from '@/theme';

import { createNotePreview } from './note-preview';
import { containsAnyTerm } from './search-notes';

interface NoteCardProps {
  note: SyncedNote;
  searchTerms?: string[];
  showsFigure?: boolean;
}

const NO_TERMS: string[] = [];

export const NoteCard = memo(function NoteCard({
  note,
  searchTerms = NO_TERMS,
  showsFigure = true,
}: NoteCardProps): ReactElement {
  const navigation = useNavigation();
  const { retryNote } = useNoteActions();
  const { heading, excerpt } = useMemo(
    () => createNotePreview(note, searchTerms),
    [note, searchTerms],
  );

  return (
    <RecordCard
      syncState={note.syncState}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      onRetry={() => retryNote(note.id)}
      footer={
        <>
          {showsFigure && note.figureId !== null && <LinkedFigure figureId={note.figureId} />}
          <Timestamp value={note.updatedAt} />
          {note.conflictVersions.length > 0 && (
            <VersionCount count={note.conflictVersions.length} />
          )}
        </>
      }
    >
      {heading !== null && (
        <AppText variant="name" numberOfLines={2}>
          {highlightTerms(heading, searchTerms)}
        </AppText>
      )}
      <AppText
        color={heading === null ? 'textPrimary' : 'textSecondary'}
        numberOfLines={heading === null ? 3 : 2}
        style={styles.excerpt}
      >
        {highlightTerms(excerpt, searchTerms)}
      </AppText>
    </RecordCard>
  );
});

function highlightTerms(text: string, terms: string[]): ReactNode {
  if (terms.length === 0) return text;
  return text.split(/(\s+)/).map((word, index) =>
    containsAnyTerm(word, terms) ? (
      <Text key={index} style={styles.match}>
        {word}
      </Text>
    ) : (
      word
    ),
  );
}

function LinkedFigure({ figureId }: { figureId: string }): ReactElement {
  const name = useFigureName(figureId);
  return (
    <View style={styles.detail}>
      <FigureIdAvatar figureId={figureId} size={24} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.detailText}>
        {name}
      </AppText>
    </View>
  );
}

function VersionCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('notes');
  return (
    <View style={styles.detail}>
      <Icon name="git-branch-outline" size={14} color="accent" />
      <AppText variant="captionStrong" color="accent" style={styles.detailText}>
        {t('versions.count', { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { fontSize: 15, lineHeight: 22 },
  match: { color: colors.accent, backgroundColor: colors.accentTint },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailText: { flexShrink: 1 },
});
