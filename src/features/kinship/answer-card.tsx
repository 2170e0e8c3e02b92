import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { useAnnouncement } from '@/components/use-announcement';
import { dataset } from '@/dataset/dataset';
import { colors, spacing } from '@/theme';

import type { KinshipDescription } from './describe-kinship';

export function AnswerCard({ description }: { description: KinshipDescription }): ReactElement {
  const { t } = useTranslation('kinship');
  const { headline, otherSentences, ties } = description;
  const kinds = ties.map(({ kind }) => kind);
  const hasFamilyAndMarriage = kinds.includes('family') && kinds.includes('marriage');
  useAnnouncement(headline);
  return (
    <View style={[cardStyles.card, styles.card]}>
      <AppText variant="overline" color="accent" align="center">
        {t(`kind.${hasFamilyAndMarriage ? 'familyAndMarriage' : (kinds[0] ?? 'none')}`)}
      </AppText>
      <AppText variant="heading" align="center" role="heading" selectable>
        {headline}
      </AppText>
      {otherSentences.length > 0 && (
        <View style={styles.otherTies}>
          <AppText variant="overline" color="textMuted" align="center">
            {t('also')}
          </AppText>
          {otherSentences.map((sentence) => (
            <AppText key={sentence} variant="prose" color="textSecondary" align="center">
              {sentence}
            </AppText>
          ))}
        </View>
      )}
      {ties.length === 0 && (
        <AppText color="textSecondary" align="center">
          {t('noChainHint', { figureCount: dataset.figures.length })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderWidth: 1, borderColor: colors.accentBorder },
  otherTies: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
