import { memo, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { SearchField } from '@/components/search-field';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { RecordList } from '@/features/study/shared/record-list';
import { UnloadedState, UnreadableRecordsNotice } from '@/features/study/shared/storage-states';
import { MAX_NOTE_COUNT } from '@/features/sync/study-data-rules';
import { useNoteDrafts } from '@/features/sync/use-draft';
import { useNotes } from '@/features/sync/use-notes';
import { useErrorMessage } from '@/services/api/use-error-message';
import { layout, spacing } from '@/theme';

import { NoNotesState } from './no-notes-state';
import { NoteCard } from './note-card';
import { NoteDraftRows } from './note-draft-rows';
import { ReadOnlyNotice } from './read-only-notice';
import { RecoveredEdits } from './recovered-edits';
import { indexNotesInBackground, parseSearchTerms, searchNotes } from './search-notes';

export function NotesList(): ReactElement {
  const { notes, recoveredEdits, loadState, unreadableCount } = useNotes();
  const drafts = useNoteDrafts();
  if (loadState !== 'loaded') return <UnloadedState loadState={loadState} />;
  const itemCount = notes.length + recoveredEdits.length + drafts.length + unreadableCount;
  return itemCount === 0 ? <NoNotesState /> : <SearchableNotes />;
}

/** Memoized, so that the draft writes of an open editor do not re-render the list under it. */
const SearchableNotes = memo(function SearchableNotes(): ReactElement {
  const { t } = useTranslation('notes');
  const { notes } = useNotes();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchTerms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const results = useMemo(() => searchNotes(notes, searchTerms), [notes, searchTerms]);
  const isSearching = searchTerms.length > 0;
  useEffect(() => indexNotesInBackground(notes), [notes]);

  return (
    <>
      <SearchField
        label={t('search')}
        value={query}
        style={styles.search}
        onChangeText={setQuery}
      />
      {isSearching && results.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('noMatches.title')}
          message={t('noMatches.message')}
          action={{ label: t('noMatches.action'), onPress: () => setQuery('') }}
        />
      ) : (
        <RecordList
          // A new query starts at the top of its results.
          key={searchTerms.join(' ')}
          data={results}
          renderItem={({ item }) => <NoteCard note={item} searchTerms={searchTerms} />}
          ListHeaderComponent={
            <View style={styles.header}>
              {!isSearching && <NotesNotices />}
              {results.length > 0 && (
                <AppText variant="overline" color="accent" style={styles.count}>
                  {t(isSearching ? 'resultCount' : 'noteCount', { count: results.length })}
                </AppText>
              )}
            </View>
          }
        />
      )}
    </>
  );
});

function NotesNotices(): ReactElement {
  const { notes, recoveredEdits, unreadableCount } = useNotes();
  const drafts = useNoteDrafts();
  const hasPremium = useHasPremium();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      {!hasPremium && <ReadOnlyNotice />}
      {hasPremium && notes.length >= MAX_NOTE_COUNT && (
        <Notice message={getErrorMessage('note_limit_reached')} />
      )}
      <UnreadableRecordsNotice count={unreadableCount} />
      <NoteDraftRows drafts={drafts} />
      <RecoveredEdits edits={recoveredEdits} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: layout.screenPadding, marginVertical: spacing.md },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  count: { paddingTop: spacing.sm },
});
