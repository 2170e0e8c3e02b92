import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, StackActions } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useRecordAction } from '@/features/study/shared/use-record-action';
import { useUnsavedChanges } from '@/features/study/shared/use-unsaved-changes';
import type { StudySetInput } from '@/features/sync/study-data';
import {
  MAX_SET_COUNT,
  studySetFieldsSchema,
  type StudySetFields,
} from '@/features/sync/study-data-rules';
import type { Draft } from '@/features/sync/use-draft';
import { useStudySetActions, useStudySets } from '@/features/sync/use-study-sets';
import { layout, spacing } from '@/theme';

import { SetFiguresField } from './set-figures-field';
import { SetTextField } from './set-text-field';
import { useLessonPrefetch } from './use-lesson-prefetch';

interface StudySetFormProps {
  setId: string;
  initialFigureIds: string[];
  draft: Draft<StudySetInput>;
}

function areFieldsEqual(first: StudySetFields, second: StudySetFields): boolean {
  return (
    first.title === second.title &&
    first.theme === second.theme &&
    first.figureIds.join() === second.figureIds.join()
  );
}

/** The form takes its values once, at mount, so a live update never replaces typed text. */
export function StudySetForm({ setId, initialFigureIds, draft }: StudySetFormProps): ReactElement {
  const { t } = useTranslation(['studySets', 'study', 'common']);
  const { saveStudySet } = useStudySetActions();
  const prefetchLesson = useLessonPrefetch();
  const runAction = useRecordAction();
  const [writeError, setWriteError] = useState<string>();
  const { studySets } = useStudySets();
  const liveSet = studySets.find(({ id }) => id === setId);
  const [openedSet] = useState(liveSet);
  const openedFields = openedSet ?? { title: '', theme: '', figureIds: initialFigureIds };

  const { control, handleSubmit } = useForm<StudySetFields>({
    resolver: zodResolver(studySetFieldsSchema),
    mode: 'onChange',
    defaultValues: draft.draft ?? openedFields,
  });
  const [title, theme, figureIds] = useWatch({ control, name: ['title', 'theme', 'figureIds'] });
  const input = useMemo(
    () => ({ id: setId, title, theme, figureIds }),
    [setId, title, theme, figureIds],
  );
  const hasChanges = !areFieldsEqual(input, openedFields);
  const isUnchangedDraft = hasChanges && draft.draft !== null && areFieldsEqual(input, draft.draft);
  const { discardDialog, closeEditor } = useUnsavedChanges({
    unsavedInput: hasChanges ? input : null,
    draft,
    canSave: liveSet !== undefined || studySets.length < MAX_SET_COUNT,
  });

  const saveAndClose = (fields: StudySetFields): Promise<void> =>
    runAction({
      write: () => saveStudySet({ id: setId, ...fields }),
      successMessage: t('study:saved'),
      onError: setWriteError,
      onSuccess: () => {
        void prefetchLesson(fields.figureIds);
        return closeEditor(
          openedSet ? CommonActions.goBack() : StackActions.replace('StudySet', { setId }),
        );
      },
    });

  const submitStudySet = (): void => {
    // Saving unchanged fields would overwrite a newer edit from another device.
    if (liveSet && !hasChanges) void closeEditor(CommonActions.goBack());
    else void handleSubmit(saveAndClose)();
  };

  return (
    <Screen>
      <ScreenHeader dismissal="close" title={t(openedSet ? 'editor.editTitle' : 'editor.newTitle')}>
        <Button isCompact label={t('common:save')} onPress={submitStudySet} />
      </ScreenHeader>
      {writeError !== undefined && (
        <Notice severity="error" message={writeError} style={styles.writeError} />
      )}
      <SetFiguresField
        control={control}
        header={
          <View style={styles.fields}>
            {isUnchangedDraft && (
              <Notice icon="create-outline" message={t('study:draft.restored')} />
            )}
            <SetTextField control={control} name="title" />
            <SetTextField control={control} name="theme" />
          </View>
        }
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  writeError: { marginHorizontal: layout.screenPadding, marginBottom: spacing.sm },
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
});
