import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { dataset, getEra, getFigure } from '@/dataset/dataset';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, spacing } from '@/theme';

import { getNodes } from '../tree-layout';

import { FloatingChip } from './floating-chip';

interface EraPickerProps {
  currentEraId: string;
  /** An era without one of these figures is not listed. */
  visibleFigureIds: ReadonlySet<string>;
  onSelect: (eraId: string) => void;
}

/** A chip that names the era in view and opens the list of eras. */
export function EraPicker({ onSelect, ...listProps }: EraPickerProps): ReactElement {
  const { t } = useTranslation('tree');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name } = getEra(listProps.currentEraId);

  const selectAndClose = (eraId: string): void => {
    playSelectionHaptic();
    setIsSheetOpen(false);
    onSelect(eraId);
  };

  return (
    <>
      <FloatingChip
        label={name}
        aria-label={t('era.chipLabel', { name })}
        icon="hourglass-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('era.title')} onClose={() => setIsSheetOpen(false)}>
          <EraList {...listProps} onSelect={selectAndClose} />
        </Sheet>
      )}
    </>
  );
}

function EraList({ currentEraId, visibleFigureIds, onSelect }: EraPickerProps): ReactElement {
  const { t } = useTranslation(['tree', 'common']);
  const visibleNodes = getNodes(visibleFigureIds);

  const rows = dataset.eras.map(({ id, name }) => {
    const nodes = visibleNodes.filter((node) => getFigure(node.id).eraId === id);
    if (nodes.length === 0) return null;
    const prominentNames = nodes
      .filter((node) => node.isProminent)
      .map((node) => getFigure(node.id).name);
    const subtitle = [t('common:figureCount', { count: nodes.length }), prominentNames.join(', ')]
      .filter(Boolean)
      .join(' · ');
    const isCurrent = id === currentEraId;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={subtitle}
        accessory={isCurrent ? <Icon name="location" size={18} color="accent" /> : undefined}
        style={[styles.row, isCurrent && styles.currentRow]}
        onPress={() => onSelect(id)}
      />
    );
  });
  return <View style={styles.list}>{rows}</View>;
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  currentRow: { boxShadow: `inset 0 0 0 1px ${colors.accent}` },
});
