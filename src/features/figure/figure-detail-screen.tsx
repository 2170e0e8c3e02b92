import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { LockedState } from '@/components/locked-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { ScreenProps } from '@/components/screen-props';
import { SectionLabel } from '@/components/section-label';
import { getFigure } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { FigureNotesSection } from '@/features/notes/figure-notes-section';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { FigureStudyActions } from '@/features/study/figure-study-actions';
import { useShowInTree } from '@/features/tree/use-show-in-tree';
import { VerseChipList } from '@/features/verse/verse-chip';
import { layout, spacing } from '@/theme';

import { BooksSection } from './books-section';
import { FigureHero } from './figure-hero';
import { FigureInfoTiles } from './figure-info-tiles';
import { NameSection } from './name-section';
import { RelationshipsSection } from './relationships-section';
import { useIsFigureLocked } from './use-open-figure';

export function FigureDetailScreen({ route }: ScreenProps<'FigureDetail'>): ReactElement {
  const { t } = useTranslation();
  const showInTree = useShowInTree();
  const figure = getFigure(route.params.figureId);
  // A refund can lock a figure while its screen is open.
  const isLocked = useIsFigureLocked()(figure);
  return (
    <Screen hasGradient>
      <ScreenHeader>
        <Chip
          icon="locate-outline"
          label={t('showInTree')}
          onPress={() => showInTree({ focusFigureId: figure.id })}
        />
      </ScreenHeader>
      {isLocked ? <LockedFigure figure={figure} /> : <FigureContent figure={figure} />}
    </Screen>
  );
}

function FigureContent({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation('figure');
  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        // Otherwise the first tap in the kinship picker only dismisses the keyboard.
        keyboardShouldPersistTaps="handled"
      >
        <FigureHero figure={figure} />
        <FigureInfoTiles figure={figure} />
        <SectionLabel>{t('story')}</SectionLabel>
        <AppText variant="prose" selectable>
          {figure.story}
        </AppText>
        <VerseChipList verseRefs={figure.verseRefs} style={styles.verses} />
        <FigureNotesSection figureId={figure.id} />
        <RelationshipsSection figure={figure} />
        <NameSection figure={figure} />
        <BooksSection bookIds={figure.books} />
      </ScrollView>
      <FigureStudyActions figureId={figure.id} />
    </>
  );
}

function LockedFigure({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation('figure');
  const runWithPremium = usePremiumGate();
  return (
    <LockedState
      title={t('locked.title', { name: figure.name })}
      onUnlock={() => runWithPremium({ feature: 'figures', figureId: figure.id })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xl },
  verses: { marginTop: spacing.sm },
});
