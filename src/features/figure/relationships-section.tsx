import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { getRelatives } from '@/dataset/relatives';
import type { Figure } from '@/dataset/types';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { FigurePicker } from '@/features/search/figure-picker';
import { colors, spacing } from '@/theme';

import { RelativeCard } from './relative-card';

export function RelationshipsSection({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation('figure');
  const relatives = getRelatives(figure.id);
  return (
    <>
      <SectionLabel>{t('relationships')}</SectionLabel>
      <View style={styles.cards}>
        {relatives.length === 0 && (
          <AppText color="textSecondary">{t('noRelationships', { name: figure.name })}</AppText>
        )}
        {relatives.map((relative) => (
          <RelativeCard key={`${relative.role}:${relative.figure.id}`} relative={relative} />
        ))}
        <KinshipEntry figure={figure} />
      </View>
    </>
  );
}

function KinshipEntry({ figure: { id, name } }: { figure: Figure }): ReactElement {
  const { t } = useTranslation('figure');
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const runWithPremium = usePremiumGate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openKinship = (otherFigure: Figure): void => {
    setIsPickerOpen(false);
    navigation.navigate('Kinship', { fromFigureId: id, toFigureId: otherFigure.id });
  };

  return (
    <>
      <ListRow
        icon="git-compare-outline"
        title={t('kinship.title')}
        subtitle={t('kinship.subtitle', { name })}
        isLocked={!hasPremium}
        style={styles.kinshipRow}
        onPress={() => runWithPremium({ feature: 'kinship' }, () => setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <FigurePicker
          title={t('kinship.pickerTitle', { name })}
          excludedId={id}
          onSelect={openKinship}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  kinshipRow: {
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceLow,
  },
});
