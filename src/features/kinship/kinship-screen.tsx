import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { LockedState } from '@/components/locked-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { ScreenProps } from '@/components/screen-props';
import { getFigure } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { useShowInTree } from '@/features/tree/use-show-in-tree';
import { playSelectionHaptic } from '@/services/haptics';
import { layout, spacing } from '@/theme';

import { AnswerCard } from './answer-card';
import { ChainRow } from './chain-row';
import { describeKinship, type TieDescription } from './describe-kinship';
import { FigurePair } from './figure-pair';
import { getFamilyLink, listFigureIds } from './kinship-graph';
import { TieSummary } from './tie-summary';

export function KinshipScreen({ route }: ScreenProps<'Kinship'>): ReactElement {
  const { t } = useTranslation('kinship');
  const hasPremium = useHasPremium();
  const runWithPremium = usePremiumGate();
  return (
    <Screen hasGradient>
      <ScreenHeader title={t('title')} />
      {hasPremium ? (
        <KinshipResult {...route.params} />
      ) : (
        <LockedState
          title={t('locked.title')}
          message={t('locked.message')}
          onUnlock={() => runWithPremium({ feature: 'kinship' })}
        />
      )}
    </Screen>
  );
}

type KinshipParams = ScreenProps<'Kinship'>['route']['params'];

function KinshipResult({ fromFigureId, toFigureId }: KinshipParams): ReactElement {
  const { t } = useTranslation(['kinship', 'common']);
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Kinship'>>();
  const showInTree = useShowInTree();
  const [fromFigure, toFigure] = [getFigure(fromFigureId), getFigure(toFigureId)];
  const description = useMemo(
    () => describeKinship(fromFigureId, toFigureId),
    [fromFigureId, toFigureId],
  );
  const { ties } = description;
  const [chosenTie, setChosenTie] = useState<TieDescription>();
  // A choice made for the previous pair is not among `ties`, so a new pair shows its main tie.
  const selectedTie = ties.find((tie) => tie === chosenTie) ?? ties[0];
  const chain = selectedTie?.chain ?? [];
  const figureIds = listFigureIds(chain);

  const changePair = (nextFromFigure: Figure, nextToFigure: Figure): void => {
    playSelectionHaptic();
    navigation.setParams({ fromFigureId: nextFromFigure.id, toFigureId: nextToFigure.id });
  };

  const showChainInTree = (): void => {
    const title = t('pair', { first: fromFigure.name, second: toFigure.name });
    const relationshipIds = chain.map((step) => (getFamilyLink(step) ? null : step.source.id));
    showInTree({ chain: { title, figureIds, relationshipIds } });
  };

  return (
    <>
      <FlashList
        data={figureIds}
        keyExtractor={(figureId) => figureId}
        renderItem={({ item: figureId, index }) => (
          <ChainRow
            figure={getFigure(figureId)}
            step={chain[index]}
            isEndpoint={figureId === fromFigureId || figureId === toFigureId}
          />
        )}
        ListHeaderComponent={
          <>
            <FigurePair fromFigure={fromFigure} toFigure={toFigure} onChange={changePair} />
            <AnswerCard description={description} />
            {selectedTie && (
              <TieSummary ties={ties} selectedTie={selectedTie} onSelect={setChosenTie} />
            )}
          </>
        }
        contentContainerStyle={styles.content}
        // Otherwise the first tap in a figure picker only dismisses the keyboard.
        keyboardShouldPersistTaps="handled"
        // A swap must not scroll to follow the previous first row.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedTie && (
        <BottomBar>
          <Button icon="locate-outline" label={t('common:showInTree')} onPress={showChainInTree} />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xl },
});
