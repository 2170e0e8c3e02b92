import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { SectionLabel } from '@/components/section-label';
import { useFontScale } from '@/components/use-font-scale';
import type { Figure } from '@/dataset/types';
import { VerseChip } from '@/features/verse/verse-chip';
import { spacing } from '@/theme';

import { useLanguageName } from './use-language-name';

/** With less room than this beside its label, a value moves under it. */
const MIN_VALUE_WIDTH = 150;

export function NameSection({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation('figure');
  const languageName = useLanguageName(figure);
  const { strongsNumber, verseRef } = figure.meaningSource;
  return (
    <>
      <SectionLabel>{t('name')}</SectionLabel>
      <View style={[cardStyles.card, styles.card]}>
        <NameFact label={t('nameFacts.spelling')}>
          <AppText variant="prose" selectable>
            {figure.originalName}
          </AppText>
          <AppText variant="meaning" color="textSecondary">
            {figure.transliteration}
          </AppText>
        </NameFact>
        <NameFact label={t('nameFacts.language')}>
          <AppText style={styles.text}>{languageName}</AppText>
        </NameFact>
        {figure.alternateNames.length > 0 && (
          <NameFact label={t('nameFacts.alternateNames')}>
            <AppText style={styles.text}>{figure.alternateNames.join(', ')}</AppText>
          </NameFact>
        )}
        <NameFact label={t('nameFacts.dictionary')}>
          <AppText style={styles.text}>{t('nameFacts.strongs', { number: strongsNumber })}</AppText>
        </NameFact>
        {verseRef && (
          <NameFact label={t('nameFacts.explainedIn')}>
            <VerseChip verseRef={verseRef} />
          </NameFact>
        )}
      </View>
    </>
  );
}

function NameFact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const flexBasis = MIN_VALUE_WIDTH * useFontScale();
  return (
    <View style={styles.fact}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.value, { flexBasis }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  fact: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { minWidth: 88 },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1, fontSize: 15 },
});
