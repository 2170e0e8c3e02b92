import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/components/screen-props';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { LockedScreen, UnloadedScreen } from '@/features/study/shared/fallback-screen';
import { RecordLimitGuard } from '@/features/study/shared/record-limit-guard';
import { MAX_SET_COUNT } from '@/features/sync/study-data-rules';
import { useStudySetDraft } from '@/features/sync/use-draft';
import { useStudySets } from '@/features/sync/use-study-sets';
import { useServices } from '@/services/services-context';

import { StudySetForm } from './study-set-form';

export function StudySetEditorScreen({
  route: { params },
}: ScreenProps<'StudySetEditor'>): ReactElement {
  const { createId } = useServices();
  const [setId] = useState(() => params.setId ?? createId());
  const hasPremium = useHasPremium();
  if (!hasPremium) return <LockedScreen feature="studySets" />;
  return (
    <StudySetFormLoader
      setId={setId}
      isNew={params.setId === undefined}
      initialFigureIds={params.figureIds ?? []}
    />
  );
}

interface StudySetFormLoaderProps {
  setId: string;
  isNew: boolean;
  initialFigureIds: string[];
}

/** Reads the draft at mount, so an edit that a refund interrupted resumes after a purchase. */
function StudySetFormLoader({
  setId,
  isNew,
  initialFigureIds,
}: StudySetFormLoaderProps): ReactElement {
  const { t } = useTranslation('studySets');
  const { studySets, loadState } = useStudySets();
  const draft = useStudySetDraft(setId);

  if (loadState !== 'loaded' || draft.isLoading) return <UnloadedScreen loadState={loadState} />;
  return (
    <RecordLimitGuard
      isBlocked={isNew && studySets.length >= MAX_SET_COUNT}
      title={t('limitTitle')}
      limitCode="set_limit_reached"
    >
      <StudySetForm setId={setId} initialFigureIds={initialFigureIds} draft={draft} />
    </RecordLimitGuard>
  );
}
