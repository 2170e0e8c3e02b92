import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FigureAvatar } from '@/components/figure-avatar';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import type { Figure } from '@/dataset/types';
import { FigurePicker } from '@/features/search/figure-picker';
import { colors, radii, spacing } from '@/theme';

const AVATAR_SIZE = 64;

interface FigurePairProps {
  fromFigure: Figure;
  toFigure: Figure;
  onChange: (fromFigure: Figure, toFigure: Figure) => void;
}

/** The two people being compared. Each opens a picker, and the button between them swaps them. */
export function FigurePair({ fromFigure, toFigure, onChange }: FigurePairProps): ReactElement {
  const { t } = useTranslation('kinship');
  return (
    <View style={styles.pair}>
      <FigureSelector
        figure={fromFigure}
        otherFigure={toFigure}
        onSelect={(figure) => onChange(figure, toFigure)}
      />
      <IconButton
        icon="swap-horizontal"
        label={t('swap')}
        variant="neutral"
        color="accent"
        style={styles.swap}
        onPress={() => onChange(toFigure, fromFigure)}
      />
      <FigureSelector
        figure={toFigure}
        otherFigure={fromFigure}
        onSelect={(figure) => onChange(fromFigure, figure)}
      />
    </View>
  );
}

interface FigureSelectorProps {
  figure: Figure;
  otherFigure: Figure;
  onSelect: (figure: Figure) => void;
}

function FigureSelector({ figure, otherFigure, onSelect }: FigureSelectorProps): ReactElement {
  const { t } = useTranslation('kinship');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { name, disambiguator } = figure;
  return (
    <View style={styles.selector}>
      <Touchable
        aria-label={t('changeFigure', { name, disambiguator })}
        style={styles.figure}
        onPress={() => setIsPickerOpen(true)}
      >
        <View style={styles.avatar}>
          <FigureAvatar figure={figure} size={AVATAR_SIZE} />
          <View style={styles.editBadge}>
            <Icon name="pencil" size={12} color="onAccent" />
          </View>
        </View>
        <AppText variant="name" align="center" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {disambiguator}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <FigurePicker
          title={t('pickerTitle', { name: otherFigure.name })}
          excludedId={otherFigure.id}
          onSelect={(selectedFigure) => {
            setIsPickerOpen(false);
            onSelect(selectedFigure);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  swap: { marginTop: 10 },
  selector: { flex: 1 },
  figure: { alignItems: 'center' },
  avatar: { marginBottom: spacing.xs },
  editBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
