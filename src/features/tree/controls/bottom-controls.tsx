import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import type { Figure } from '@/dataset/types';
import { FigurePicker } from '@/features/search/figure-picker';
import { playImpactHaptic } from '@/services/haptics';
import { colors, spacing } from '@/theme';

import type { Highlight } from '../highlight/highlight';
import { LINEAGE_PATH } from '../highlight/tree-path';

import { floatingStyles } from './floating-styles';
import { LegendSheet } from './legend-sheet';

interface BottomControlsProps {
  onHighlight: (highlight: Highlight) => void;
  onOpenFigure: (figure: Figure) => void;
}

/** The legend, Line to Jesus, and the list through which a screen reader reaches any figure. */
export function BottomControls({ onHighlight, onOpenFigure }: BottomControlsProps): ReactElement {
  const { t } = useTranslation('tree');
  const [openModal, setOpenModal] = useState<'legend' | 'figures' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  const highlightLineage = (): void => {
    playImpactHaptic();
    onHighlight({ kind: 'path', title: t('lineage.title'), path: LINEAGE_PATH });
  };

  const openFigure = (figure: Figure): void => {
    closeModal();
    onOpenFigure(figure);
  };

  return (
    <View style={styles.row}>
      <IconButton
        icon="information-outline"
        color="textSecondary"
        label={t('legend.title')}
        style={floatingStyles.control}
        onPress={() => setOpenModal('legend')}
      />
      <Button
        isCompact
        icon="sparkles"
        label={t('lineage.title')}
        style={styles.lineageButton}
        onPress={highlightLineage}
      />
      <IconButton
        icon="list-outline"
        color="textSecondary"
        label={t('allFigures')}
        style={floatingStyles.control}
        onPress={() => setOpenModal('figures')}
      />
      {openModal === 'legend' && <LegendSheet onClose={closeModal} />}
      {openModal === 'figures' && (
        <FigurePicker title={t('allFigures')} onSelect={openFigure} onClose={closeModal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  lineageButton: {
    flexShrink: 1,
    minHeight: 48,
    paddingHorizontal: spacing.xl,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
