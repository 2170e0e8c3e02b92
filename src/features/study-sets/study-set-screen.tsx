import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import type { ScreenProps } from '@/components/screen-props';
import { dataset } from '@/dataset/dataset';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import {
  FallbackScreen,
  LockedScreen,
  UnloadedScreen,
} from '@/features/study/shared/fallback-screen';
import { useRecordAction } from '@/features/study/shared/use-record-action';
import type { StudySetFields } from '@/features/sync/study-data-rules';
import { SyncBadge } from '@/features/sync/sync-badge';
import { useStudySet, useStudySetActions, useStudySets } from '@/features/sync/use-study-sets';
import { useServices } from '@/services/services-context';

import { createCopyTitle } from './create-copy-title';
import { LessonView } from './lesson-view';

export function StudySetScreen({ route: { params } }: ScreenProps<'StudySet'>): ReactElement {
  const hasPremium = useHasPremium();
  if (!hasPremium) return <LockedScreen feature="studySets" />;
  return 'lessonId' in params ? <StarterLesson {...params} /> : <OwnStudySet {...params} />;
}

/** Returns a function that saves `fields` as a new set and opens it in place of this screen. */
function useCopyStudySet(): (fields: StudySetFields) => void {
  const { t } = useTranslation('studySets');
  const navigation = useNavigation();
  const { createId } = useServices();
  const { saveStudySet } = useStudySetActions();
  const runAction = useRecordAction();
  return ({ title, theme, figureIds }) => {
    const id = createId();
    void runAction({
      write: () => saveStudySet({ id, title, theme, figureIds }),
      successMessage: t('detail.copied'),
      onSuccess: () => {
        if (navigation.isFocused()) {
          navigation.dispatch(StackActions.replace('StudySet', { setId: id }));
        }
      },
    });
  };
}

function StarterLesson({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation('studySets');
  const copyStudySet = useCopyStudySet();
  const lesson = getStarterLesson(lessonId);
  return (
    <LessonView
      lesson={lesson}
      kindLabel={t('detail.starterLesson')}
      headerActions={
        <Chip icon="copy-outline" label={t('detail.copy')} onPress={() => copyStudySet(lesson)} />
      }
    />
  );
}

function getStarterLesson(lessonId: string): StudySetFields {
  const lesson = dataset.starterLessons.find(({ id }) => id === lessonId);
  if (lesson === undefined) throw new Error(`dataset has no starter lesson with id "${lessonId}"`);
  return lesson;
}

function OwnStudySet({ setId }: { setId: string }): ReactElement {
  const { t } = useTranslation(['studySets', 'common']);
  const navigation = useNavigation();
  const { loadState } = useStudySets();
  const { deleteStudySet, retryStudySet } = useStudySetActions();
  const copyStudySet = useCopyStudySet();
  const runAction = useRecordAction();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const studySet = useStudySet(setId);

  if (loadState !== 'loaded') return <UnloadedScreen loadState={loadState} />;
  if (studySet === undefined) return <DeletedSetScreen />;

  const duplicateStudySet = (): void =>
    copyStudySet({
      ...studySet,
      title: createCopyTitle(studySet.title, t('detail.duplicateSuffix')),
    });

  const confirmDeletion = (): void => {
    setIsConfirmingDeletion(false);
    void runAction({
      write: () => deleteStudySet(setId),
      successMessage: t('detail.deleted'),
      onSuccess: () => {
        // The user may have navigated back during the write.
        if (navigation.isFocused()) navigation.goBack();
      },
    });
  };

  return (
    <>
      <LessonView
        lesson={studySet}
        kindLabel={t('detail.studySet')}
        syncBadge={
          <SyncBadge syncState={studySet.syncState} onRetry={() => retryStudySet(setId)} />
        }
        headerActions={
          <>
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              label={t('detail.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
            <IconButton
              icon="copy-outline"
              color="textSecondary"
              label={t('detail.duplicate')}
              onPress={duplicateStudySet}
            />
            <Chip
              icon="create-outline"
              label={t('detail.edit')}
              onPress={() => navigation.navigate('StudySetEditor', { setId })}
            />
          </>
        }
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={t('detail.deleteTitle')}
          message={t('detail.deleteMessage', { title: studySet.title })}
          confirmLabel={t('common:delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

function DeletedSetScreen(): ReactElement {
  const { t } = useTranslation(['studySets', 'common']);
  const navigation = useNavigation();
  return (
    <FallbackScreen>
      <EmptyState
        icon="trash-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
      />
    </FallbackScreen>
  );
}
