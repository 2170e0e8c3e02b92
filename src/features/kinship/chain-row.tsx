import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { FigureAvatar } from '@/components/figure-avatar';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { Figure } from '@/dataset/types';
import { useOpenFigure } from '@/features/figure/use-open-figure';
import { VerseChipList } from '@/features/verse/verse-chip';
import { colors, spacing } from '@/theme';

import { getFamilyLink, isFamilyStep, type Step } from './kinship-graph';
import { formatStepLabel, joinNames } from './sentences';

const AVATAR_SIZE = 40;
const LINE_WIDTH = 2;

interface ChainRowProps {
  figure: Figure;
  /** The step to the next figure. The last figure has none. */
  step: Step | undefined;
  isEndpoint: boolean;
}

export function ChainRow({ figure, step, isEndpoint }: ChainRowProps): ReactElement {
  const { t } = useTranslation();
  const openFigure = useOpenFigure();
  const { name, disambiguator } = figure;
  return (
    <>
      <Touchable
        aria-label={t('figureName', { name, disambiguator })}
        style={[cardStyles.row, styles.figure, isEndpoint && styles.endpoint]}
        onPress={() => openFigure(figure)}
      >
        <FigureAvatar figure={figure} size={AVATAR_SIZE} />
        <View style={cardStyles.rowText}>
          <AppText variant="name">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {disambiguator}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {step && <StepConnector step={step} />}
    </>
  );
}

function StepConnector({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation(['kinship', 'common']);
  const link = getFamilyLink(step);
  return (
    <View style={styles.connector}>
      <View style={[styles.line, !isFamilyStep(step) && styles.nonFamilyLine]} />
      <View style={styles.step}>
        <View style={styles.citation}>
          <AppText variant="meaning" color="textSecondary">
            {formatStepLabel(step)}
          </AppText>
          <VerseChipList verseRefs={step.source.verseRefs} hasIcon={false} style={styles.verses} />
        </View>
        {link && (
          <AppText variant="caption" color="textSecondary" style={styles.quotation}>
            {link.viaNames && `${t('via', { names: joinNames(link.viaNames) })} `}
            {t('common:quoted', { text: link.quotation })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { borderWidth: 1, borderColor: colors.surface },
  endpoint: { borderColor: colors.accent },
  connector: { flexDirection: 'row' },
  line: {
    width: LINE_WIDTH,
    marginLeft: spacing.md + AVATAR_SIZE / 2,
    marginRight: spacing.md,
    backgroundColor: colors.accent,
  },
  nonFamilyLine: { backgroundColor: colors.edge },
  step: { flex: 1, paddingVertical: spacing.xs },
  citation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  verses: { maxWidth: '100%' },
  quotation: { paddingBottom: spacing.sm },
});
