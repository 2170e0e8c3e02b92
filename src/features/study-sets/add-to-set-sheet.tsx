import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import type { Figure } from '@/dataset/types';
import { useRecordAction } from '@/features/study/shared/use-record-action';
import type { StudySet } from '@/features/sync/study-data';
import { MAX_SET_COUNT, MAX_SET_FIGURE_COUNT } from '@/features/sync/study-data-rules';
import { useStudySetActions, useStudySets } from '@/features/sync/use-study-sets';
import { useErrorMessage } from '@/services/api/use-error-message';
import { playSuccessHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { useLessonPrefetch } from './use-lesson-prefetch';

interface AddToSetSheetProps {
  figure: Figure;
  onClose: () => void;
}

export function AddToSetSheet({ figure, onClose }: AddToSetSheetProps): ReactElement {
  const { t } = useTranslation('studySets');
  const navigation = useNavigation();
  const { studySets } = useStudySets();
  const { saveStudySet } = useStudySetActions();
  const prefetchLesson = useLessonPrefetch();
  const runAction = useRecordAction();
  const getErrorMessage = useErrorMessage();
  const [writeError, setWriteError] = useState<string>();

  const openNewSet = (): void => {
    onClose();
    navigation.navigate('StudySetEditor', { figureIds: [figure.id] });
  };

  const addFigure = ({ id, title, theme, figureIds }: StudySet): Promise<void> => {
    const input = { id, title, theme, figureIds: [...figureIds, figure.id] };
    return runAction({
      write: () => saveStudySet(input),
      successMessage: t('addFigure.added', { title }),
      onError: setWriteError,
      onSuccess: () => {
        playSuccessHaptic();
        void prefetchLesson(input.figureIds);
        onClose();
      },
    });
  };

  return (
    <Sheet title={t('addFigure.title', { name: figure.name })} onClose={onClose}>
      <View style={styles.rows}>
        {writeError !== undefined && <Notice severity="error" message={writeError} />}
        {studySets.length >= MAX_SET_COUNT ? (
          <Notice message={getErrorMessage('set_limit_reached')} />
        ) : (
          <ListRow
            icon="add"
            title={t('new')}
            subtitle={t('addFigure.newSubtitle', { name: figure.name })}
            onPress={openNewSet}
          />
        )}
        {studySets.map((studySet) => (
          <TargetSetRow
            key={studySet.id}
            studySet={studySet}
            figureId={figure.id}
            onPress={() => void addFigure(studySet)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface TargetSetRowProps {
  studySet: StudySet;
  figureId: string;
  onPress: () => void;
}

function TargetSetRow({ studySet, figureId, onPress }: TargetSetRowProps): ReactElement {
  const { t } = useTranslation(['studySets', 'common']);
  const count = studySet.figureIds.length;
  const rowProps = { icon: 'albums-outline', title: studySet.title } as const;

  if (studySet.figureIds.includes(figureId)) {
    const checkmark = <Icon name="checkmark-circle" size={24} color="success" />;
    return (
      <ListRow
        {...rowProps}
        disabled
        subtitle={t('addFigure.alreadyAdded')}
        accessory={checkmark}
      />
    );
  }
  if (count >= MAX_SET_FIGURE_COUNT) {
    return (
      <ListRow {...rowProps} disabled subtitle={t('addFigure.full', { count })} accessory={null} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('common:figureCount', { count })}
      accessory={<Icon name="add-circle-outline" size={24} color="accent" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
