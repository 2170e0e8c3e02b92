import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { cardStyles } from '@/components/card-styles';
import type { VerseRef } from '@/dataset/types';
import { useOpenFigure } from '@/features/figure/use-open-figure';
import { VerseChipList } from '@/features/verse/verse-chip';
import { colors, layout, spacing } from '@/theme';

import { findAliveAtBirth, type Life } from './lives';

export function LifeDetails({ life }: { life: Life }): ReactElement {
  const { t } = useTranslation('timeline');
  const openFigure = useOpenFigure();
  const { figure, father } = life;
  const { name } = figure;
  const aliveNames = findAliveAtBirth(life).map((other) => other.figure.name);
  const summary = father
    ? t('lifespans.contemporaries', {
        name,
        count: aliveNames.length,
        others: aliveNames.slice(0, -1).join(', '),
        last: aliveNames.at(-1),
      })
    : t('lifespans.first', { name });

  return (
    <View style={[cardStyles.card, styles.card]}>
      <AppText variant="prose" style={styles.summary}>
        {summary}
      </AppText>
      {father && (
        <LifeFact
          statement={t('lifespans.birth', {
            year: life.birthYear,
            father: father.name,
            age: life.fatherAge,
          })}
          explanation={life.derivation}
          verseRefs={life.fatherAgeVerseRefs}
        />
      )}
      <LifeFact
        statement={t('lifespans.yearsLived', { count: life.yearsLived })}
        explanation={life.note}
        verseRefs={life.yearsLivedVerseRefs}
      />
      <Button
        variant="text"
        label={t('lifespans.openFigure', { name })}
        onPress={() => openFigure(figure)}
      />
    </View>
  );
}

interface LifeFactProps {
  statement: string;
  explanation: string | undefined;
  verseRefs: VerseRef[];
}

function LifeFact({ statement, explanation, verseRefs }: LifeFactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <AppText variant="captionStrong">{statement}</AppText>
      {explanation !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      )}
      <VerseChipList verseRefs={verseRefs} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: layout.screenPadding,
    marginBottom: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  summary: { marginBottom: spacing.sm, fontSize: 18, lineHeight: 25 },
  fact: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
