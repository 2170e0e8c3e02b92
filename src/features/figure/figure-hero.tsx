import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { hasNamesake } from '@/dataset/dataset';
import { normalizeText } from '@/dataset/normalize-text';
import type { Figure } from '@/dataset/types';
import { formatMeaning } from '@/i18n/format-meaning';
import { radii, sexColors, spacing } from '@/theme';

import { useLanguageName } from './use-language-name';

const RING_SIZE = 116;
const MAX_FONT_SIZE = 42;
/** The font size at which one letter would fill the ring's usable width. */
const SINGLE_LETTER_FONT_SIZE = 134;

function getOriginalNameFontSize(originalName: string): number {
  const letterCounts = normalizeText(originalName)
    .split(' ')
    .map((word) => word.length);
  return Math.min(MAX_FONT_SIZE, SINGLE_LETTER_FONT_SIZE / Math.max(...letterCounts));
}

export function FigureHero({ figure }: { figure: Figure }): ReactElement {
  const languageName = useLanguageName(figure);
  const { border, gradient } = sexColors[figure.sex];
  const fontSize = getOriginalNameFontSize(figure.originalName);
  return (
    <View style={styles.hero}>
      <View
        aria-hidden
        style={[styles.ring, { borderColor: border, backgroundColor: gradient[0] }]}
      >
        <AppText
          variant="prose"
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {figure.originalName}
        </AppText>
      </View>
      <AppText variant="display" align="center" role="heading" maxFontSizeMultiplier={1.5}>
        {figure.name}
      </AppText>
      {hasNamesake(figure) && (
        <AppText color="textSecondary" align="center">
          {figure.disambiguator}
        </AppText>
      )}
      <AppText variant="meaning" color="accent" align="center" style={styles.meaning}>
        {formatMeaning(figure.meaning)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {`${languageName} · ${figure.role}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: spacing.lg },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderWidth: 3,
    borderRadius: radii.full,
  },
  meaning: { marginVertical: spacing.xs, fontSize: 21, lineHeight: 28 },
});
