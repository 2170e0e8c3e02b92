import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { FigurePicker } from '@/features/search/figure-picker';
import { FigureIdAvatar } from '@/features/study/shared/figure-id-avatar';
import { useFigureName } from '@/features/study/shared/use-figure-name';
import type { NoteFields } from '@/features/sync/study-data-rules';
import { colors, layout, spacing } from '@/theme';

interface NoteFigureFieldProps {
  control: Control<NoteFields>;
  isReadOnly: boolean;
}

export function NoteFigureField({
  control,
  isReadOnly,
}: NoteFigureFieldProps): ReactElement | null {
  const { t } = useTranslation('notes');
  const { value: figureId, onChange } = useController({ control, name: 'figureId' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  if (isReadOnly) {
    return figureId === null ? null : (
      <View style={styles.row}>
        <FigureLabel figureId={figureId} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {figureId === null ? (
        <Chip icon="person-add-outline" label={t('editor.linkFigure')} onPress={openPicker} />
      ) : (
        <LinkedFigure figureId={figureId} onChange={openPicker} onRemove={() => onChange(null)} />
      )}
      {isPickerOpen && (
        <FigurePicker
          title={t('editor.linkFigure')}
          onSelect={(figure) => {
            onChange(figure.id);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

interface LinkedFigureProps {
  figureId: string;
  onChange: () => void;
  onRemove: () => void;
}

function LinkedFigure({ figureId, onChange, onRemove }: LinkedFigureProps): ReactElement {
  const { t } = useTranslation('notes');
  const name = useFigureName(figureId);
  return (
    <>
      <Touchable
        aria-label={t('editor.changeFigure', { name })}
        style={styles.changeButton}
        onPress={onChange}
      >
        <FigureLabel figureId={figureId} />
      </Touchable>
      <IconButton
        icon="close-circle-outline"
        color="textMuted"
        label={t('editor.unlinkFigure')}
        onPress={onRemove}
      />
    </>
  );
}

function FigureLabel({ figureId }: { figureId: string }): ReactElement {
  const name = useFigureName(figureId);
  return (
    <View style={styles.label}>
      <FigureIdAvatar figureId={figureId} size={32} />
      <AppText variant="name" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: layout.screenPadding,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
  },
  changeButton: { flex: 1, minHeight: layout.minTouchSize, justifyContent: 'center' },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
