import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { RELATIONSHIP_TYPES } from '@/dataset/types';
import { LineSample } from '@/features/filters/line-sample';
import { spacing } from '@/theme';
import { nodeStyles, type NodeVariant } from '@/theme/node-styles';

const NODE_VARIANTS: NodeVariant[] = ['male', 'female', 'highlighted', 'locked'];

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['tree', 'filters']);
  return (
    <Sheet title={t('legend.title')} onClose={onClose}>
      {NODE_VARIANTS.map((variant) => (
        <LegendRow
          key={variant}
          sample={<NodeSample variant={variant} />}
          label={t(`legend.${variant}`)}
        />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('legend.subtitles')}
      </AppText>
      <SectionLabel>{t('filters:relationships')}</SectionLabel>
      {RELATIONSHIP_TYPES.map((type) => (
        <LegendRow
          key={type}
          sample={<LineSample type={type} />}
          label={t(`filters:type.${type}`)}
        />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('legend.crossings')}
      </AppText>
    </Sheet>
  );
}

function LegendRow({ sample, label }: { sample: ReactElement; label: string }): ReactElement {
  return (
    <View style={styles.row}>
      {sample}
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

function NodeSample({ variant }: { variant: NodeVariant }): ReactElement {
  const { gradient, border, borderWidth, borderDashArray } = nodeStyles[variant];
  const borderStyle = borderDashArray ? 'dashed' : 'solid';
  return (
    <LinearGradient
      colors={gradient}
      style={[styles.nodeSample, { borderColor: border, borderWidth, borderStyle }]}
    >
      {variant === 'locked' && <Icon name="lock-closed" size={12} color="accent" />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  label: { flex: 1 },
  note: { marginTop: spacing.sm },
  nodeSample: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
});
