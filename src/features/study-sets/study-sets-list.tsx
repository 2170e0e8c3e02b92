import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { dataset } from '@/dataset/dataset';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { DraftRow } from '@/features/study/shared/draft-row';
import { RecordList } from '@/features/study/shared/record-list';
import { UnloadedState, UnreadableRecordsNotice } from '@/features/study/shared/storage-states';
import { MAX_SET_COUNT } from '@/features/sync/study-data-rules';
import { useStudySetDrafts } from '@/features/sync/use-draft';
import { useStudySetActions, useStudySets } from '@/features/sync/use-study-sets';
import { useErrorMessage } from '@/services/api/use-error-message';
import { spacing } from '@/theme';

import { LockedSetsCard, NoSetsCard } from './state-cards';
import { StudySetCard } from './study-set-card';

export function StudySetsList(): ReactElement {
  const { t } = useTranslation('studySets');
  const navigation = useNavigation();
  const isLocked = !useHasPremium();
  const runWithPremium = usePremiumGate();
  const { studySets, loadState } = useStudySets();
  const { retryStudySet } = useStudySetActions();
  if (loadState !== 'loaded') return <UnloadedState loadState={loadState} />;

  const openStudySet = (params: ReactNavigation.RootParamList['StudySet']): void =>
    runWithPremium({ feature: 'studySets' }, () => navigation.navigate('StudySet', params));

  return (
    <View style={styles.container}>
      <RecordList
        data={studySets}
        renderItem={({ item }) => (
          <StudySetCard
            studySet={item}
            isLocked={isLocked}
            onPress={() => openStudySet({ setId: item.id })}
            onRetry={() => retryStudySet(item.id)}
          />
        )}
        ListHeaderComponent={<OwnSetsHeader />}
        ListFooterComponent={
          <View>
            <SectionLabel>{t('starterLessons')}</SectionLabel>
            <View style={styles.column}>
              <AppText variant="caption" color="textMuted">
                {t('starterLessonsMessage')}
              </AppText>
              {dataset.starterLessons.map((lesson) => (
                <StudySetCard
                  key={lesson.id}
                  studySet={lesson}
                  isLocked={isLocked}
                  onPress={() => openStudySet({ lessonId: lesson.id })}
                />
              ))}
            </View>
          </View>
        }
      />
    </View>
  );
}

function OwnSetsHeader(): ReactElement {
  const { t } = useTranslation('studySets');
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const getErrorMessage = useErrorMessage();
  const { studySets, unreadableCount } = useStudySets();
  const drafts = useStudySetDrafts();

  return (
    <View style={styles.column}>
      {!hasPremium && <LockedSetsCard />}
      {hasPremium && studySets.length >= MAX_SET_COUNT && (
        <Notice message={getErrorMessage('set_limit_reached')} />
      )}
      <UnreadableRecordsNotice count={unreadableCount} />
      {drafts.map(({ id, title }) => (
        <DraftRow
          key={id}
          preview={title}
          onPress={() => navigation.navigate('StudySetEditor', { setId: id })}
        />
      ))}
      {hasPremium && studySets.length === 0 && <NoSetsCard />}
      {studySets.length > 0 && (
        <AppText variant="overline" color="accent" role="heading" style={styles.heading}>
          {t('ownSets')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: spacing.md },
  column: { gap: spacing.sm },
  heading: { paddingVertical: spacing.sm },
});
