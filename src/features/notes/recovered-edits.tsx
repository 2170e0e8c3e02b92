import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useRecordAction } from '@/features/study/shared/use-record-action';
import type { RecoveredEdit } from '@/features/sync/study-data';
import { useNoteActions } from '@/features/sync/use-notes';

import { ConflictVersionCard } from './conflict-version-card';

export function RecoveredEdits({ edits }: { edits: RecoveredEdit[] }): ReactElement | null {
  const { t } = useTranslation('notes');
  const runAction = useRecordAction();
  const { restoreRecoveredEdit } = useNoteActions();
  if (edits.length === 0) return null;

  const restoreEdit = (edit: RecoveredEdit): Promise<void> =>
    runAction({ write: () => restoreRecoveredEdit(edit), successMessage: t('recovered.restored') });

  return (
    <>
      <Notice
        icon="git-branch-outline"
        title={t('recovered.title')}
        message={t('recovered.message', { count: edits.length })}
      />
      {edits.map((edit) => (
        <ConflictVersionCard
          key={edit.version.id}
          {...edit}
          onRestore={() => void restoreEdit(edit)}
        />
      ))}
    </>
  );
}
