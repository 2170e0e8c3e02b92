import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SectionLabel } from '@/components/section-label';
import { useAnnouncement } from '@/components/use-announcement';
import { MAX_SET_FIGURE_COUNT, type StudySetFields } from '@/features/sync/study-data-rules';
import { useValidationMessage } from '@/features/sync/use-sync-messages';
import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';
import { layout, spacing } from '@/theme';

import { DraggableFigureRow } from './draggable-figure-row';
import { SetFigurePicker } from './set-figure-picker';

interface SetFiguresFieldProps {
  control: Control<StudySetFields>;
  /** The form's other fields. They scroll inside this list, because nested lists break dragging. */
  header: ReactNode;
}

/** Below this distance a touch scrolls the list instead of starting the drag gesture. */
const DRAG_ACTIVATION_DISTANCE = 10;
/** The new order is reported when the drop's spring ends, so it must end before a tap on Save. */
const DROP_ANIMATION = { energyThreshold: 0.001 };

export function SetFiguresField({ control, header }: SetFiguresFieldProps): ReactElement {
  const { t } = useTranslation('studySets');
  const getValidationMessage = useValidationMessage();
  const {
    field: { value: figureIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'figureIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const errorMessage = getValidationMessage(error?.message);
  useAnnouncement(errorMessage);

  const renderItem = useCallback<RenderItem<string>>(
    ({ item: figureId, drag, isActive }) => {
      const count = figureIds.length;
      const otherIds = figureIds.filter((id) => id !== figureId);
      const moveFigure = (index: number): void => {
        onChange([...otherIds.slice(0, index), figureId, ...otherIds.slice(index)]);
        playSelectionHaptic();
        AccessibilityInfo.announceForAccessibility(
          t('editor.moved', { position: index + 1, count }),
        );
      };
      return (
        <DraggableFigureRow
          figureId={figureId}
          index={figureIds.indexOf(figureId)}
          count={count}
          isDragging={isActive}
          onDragStart={drag}
          onMove={moveFigure}
          onRemove={() => onChange(otherIds)}
        />
      );
    },
    [figureIds, onChange, t],
  );

  return (
    <>
      <DraggableFlatList
        data={figureIds}
        keyExtractor={(figureId) => figureId}
        renderItem={renderItem}
        animationConfig={DROP_ANIMATION}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={styles.content}
        onDragBegin={playImpactHaptic}
        onPlaceholderIndexChange={playSelectionHaptic}
        onDragEnd={({ data }) => onChange(data)}
        ListHeaderComponent={
          <View>
            {header}
            <SectionLabel>
              {t('editor.figures', { count: figureIds.length, maxCount: MAX_SET_FIGURE_COUNT })}
            </SectionLabel>
            {figureIds.length > 1 && (
              <AppText variant="caption" color="textMuted" style={styles.message}>
                {t('editor.reorderHint')}
              </AppText>
            )}
            {errorMessage !== undefined && (
              <AppText variant="caption" color="error" style={styles.message}>
                {errorMessage}
              </AppText>
            )}
          </View>
        }
        ListFooterComponent={
          <Button
            variant="outline"
            icon="person-add-outline"
            label={t('editor.addFigures')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <SetFigurePicker
          figureIds={figureIds}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
  message: { paddingBottom: spacing.md },
});
