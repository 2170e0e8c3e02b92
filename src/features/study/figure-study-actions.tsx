import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFigure } from '@/dataset/dataset';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { AddToSetSheet } from '@/features/study-sets/add-to-set-sheet';

import { ActionBar } from './shared/action-bar';

/** The bottom bar of Figure Detail. */
export function FigureStudyActions({ figureId }: { figureId: string }): ReactElement {
  const { t } = useTranslation(['notes', 'studySets']);
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const isLocked = !useHasPremium();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && isLocked) setIsSheetOpen(false);
  const openNoteEditor = (): void => navigation.navigate('NoteEditor', { figureId });

  return (
    <>
      <ActionBar
        secondary={{
          label: t('add'),
          icon: 'create-outline',
          isLocked,
          onPress: () => runWithPremium({ feature: 'notes' }, openNoteEditor),
        }}
        primary={{
          label: t('studySets:addFigure.action'),
          icon: 'albums-outline',
          isLocked,
          onPress: () => runWithPremium({ feature: 'studySets' }, () => setIsSheetOpen(true)),
        }}
      />
      {isSheetOpen && (
        <AddToSetSheet figure={getFigure(figureId)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
