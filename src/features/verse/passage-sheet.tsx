import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { LoadingState } from '@/components/loading-state';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import type { VerseRef } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';
import { useTranslationId } from '@/features/sync/use-preferences';
import { spacing } from '@/theme';

import type { Passage } from './passage-repository';
import { usePassage } from './use-passage';

interface PassageSheetProps {
  verseRef: VerseRef;
  onClose: () => void;
}

export function PassageSheet({ verseRef, onClose }: PassageSheetProps): ReactElement {
  const { t } = useTranslation(['verse', 'common']);
  const { data: passage, isFetching, refetch } = usePassage(verseRef);
  return (
    <Sheet title={formatVerseRef(verseRef)} onClose={onClose}>
      <View style={styles.content}>
        {passage ? (
          <PassageText passage={passage} />
        ) : isFetching ? (
          <LoadingState label={t('loading')} />
        ) : (
          <>
            <Notice
              icon="cloud-offline-outline"
              title={t('unavailable')}
              message={t('unavailableHint')}
            />
            <Button
              label={t('common:retry')}
              icon="refresh"
              variant="outline"
              onPress={() => void refetch()}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

function PassageText({ passage: { verses, omittedVerses } }: { passage: Passage }): ReactElement {
  const { t } = useTranslation('verse');
  const translation = t(`translationName.${useTranslationId()}`);
  return (
    <>
      {verses.map(({ number, text }) => (
        <View key={number} accessible style={styles.verse}>
          <AppText variant="captionStrong" color="accent" style={styles.verseNumber}>
            {number}
          </AppText>
          <AppText variant="prose" selectable style={styles.verseText}>
            {text}
          </AppText>
        </View>
      ))}
      {omittedVerses.length > 0 && (
        <Notice
          message={t('omitted', {
            count: omittedVerses.length,
            verses: omittedVerses.join(', '),
            translation,
          })}
        />
      )}
      <AppText variant="caption" color="textMuted" align="right">
        {translation}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 140, gap: spacing.md },
  verse: { flexDirection: 'row', gap: spacing.sm },
  verseNumber: { minWidth: 20, paddingTop: 5 },
  verseText: { flex: 1 },
});
