import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent, type ViewStyle } from 'react-native';

import { cardStyles } from '@/components/card-styles';
import { IconButton } from '@/components/icon-button';
import { useFigureName } from '@/features/study/shared/use-figure-name';
import { colors, spacing } from '@/theme';

import { SetFigureSummary } from './set-figure-summary';

interface DraggableFigureRowProps {
  figureId: string;
  index: number;
  count: number;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function DraggableFigureRow({
  figureId,
  index,
  count,
  isDragging,
  onDragStart,
  onMove,
  onRemove,
}: DraggableFigureRowProps): ReactElement {
  const { t } = useTranslation('studySets');
  const name = useFigureName(figureId);
  const moves = (
    [
      { name: 'moveUp', targetIndex: Math.max(index - 1, 0) },
      { name: 'moveDown', targetIndex: Math.min(index + 1, count - 1) },
      { name: 'moveToTop', targetIndex: 0 },
      { name: 'moveToBottom', targetIndex: count - 1 },
    ] as const
  ).filter(({ targetIndex }) => targetIndex !== index);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const move = moves.find((candidate) => candidate.name === nativeEvent.actionName);
    if (move) onMove(move.targetIndex);
  };

  return (
    <View style={[cardStyles.row, styles.row, isDragging && styles.draggingRow]}>
      <SetFigureSummary figureId={figureId} position={index + 1} detail="disambiguator" />
      <View style={styles.controls}>
        <IconButton
          icon="remove-circle-outline"
          color="textMuted"
          label={t('editor.remove', { name })}
          onPress={onRemove}
        />
        <IconButton
          icon="reorder-three"
          color="accent"
          label={t('editor.reorder', { name, position: index + 1, count })}
          accessibilityActions={moves.map((move) => ({
            name: move.name,
            label: t(`editor.${move.name}`),
          }))}
          style={HANDLE_STYLE}
          onAccessibilityAction={handleAccessibilityAction}
          onPressIn={onDragStart}
        />
      </View>
    </View>
  );
}

/** Stops a browser from scrolling the list during a drag. iOS and Android ignore the property. */
const HANDLE_STYLE = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  row: {
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  draggingRow: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceHigh,
    boxShadow: `0 6px 16px ${colors.scrim}`,
  },
  controls: { flexDirection: 'row' },
});
