import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { IconTile } from '@/components/icon-tile';
import { dataset } from '@/dataset/dataset';
import { spacing } from '@/theme';

import type { PremiumFeature } from './paywall-params';

const BENEFITS = [
  { id: 'figures', icon: 'people-outline' },
  { id: 'filters', icon: 'hourglass-outline' },
  { id: 'teaching', icon: 'easel-outline' },
  { id: 'notes', icon: 'create-outline' },
  { id: 'export', icon: 'document-text-outline' },
  { id: 'translations', icon: 'language-outline' },
  { id: 'kinship', icon: 'git-compare-outline' },
] as const;

const BENEFIT_IDS: Record<PremiumFeature, (typeof BENEFITS)[number]['id']> = {
  figures: 'figures',
  filters: 'filters',
  timeline: 'filters',
  notes: 'notes',
  studySets: 'teaching',
  teaching: 'teaching',
  export: 'export',
  translations: 'translations',
  kinship: 'kinship',
  genealogy: 'kinship',
};

/** Lists what Scholar unlocks, starting with `firstFeature`. */
export function BenefitList({ firstFeature }: { firstFeature: PremiumFeature }): ReactElement {
  const { t } = useTranslation('purchase');
  const firstId = BENEFIT_IDS[firstFeature];
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === firstId),
    ...BENEFITS.filter(({ id }) => id !== firstId),
  ];
  return (
    <View style={styles.list}>
      {benefits.map(({ id, icon }) => (
        <View key={id} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={cardStyles.rowText}>
            <AppText variant="bodyStrong">
              {t(`benefits.${id}.title`, { figureCount: dataset.figures.length })}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t(`benefits.${id}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
