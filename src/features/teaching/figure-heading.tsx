import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { hasNamesake } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { formatMeaning } from '@/i18n/format-meaning';
import { spacing } from '@/theme';

import {
  getMeaningScale,
  getNameScale,
  getTextScale,
  scaleText,
  SLIDE_TEXT,
  type Size,
} from './slide-metrics';

interface FigureHeadingProps {
  figure: Figure;
  slideSize: Size;
}

/** The role is the smallest text of the heading, so it stops shrinking first. */
const MIN_ROLE_SCALE = 0.85;

export function FigureHeading({ figure, slideSize }: FigureHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { name, disambiguator, originalName, transliteration, role } = figure;
  const meaning = formatMeaning(figure.meaning);
  const textScale = getTextScale(slideSize);
  const nameScale = getNameScale(figure, slideSize);
  return (
    <View style={{ paddingBottom: spacing.md * textScale }}>
      {/* The names are already as large as the line allows, so the system text size is ignored. */}
      <View style={[styles.names, { columnGap: spacing.lg * nameScale }]}>
        <AppText
          variant="display"
          role="heading"
          aria-label={hasNamesake(figure) ? t('figureName', { name, disambiguator }) : undefined}
          allowFontScaling={false}
          style={scaleText(SLIDE_TEXT.name, nameScale)}
        >
          {name}
        </AppText>
        <AppText
          variant="prose"
          color="textSecondary"
          aria-label={transliteration}
          allowFontScaling={false}
          style={scaleText(SLIDE_TEXT.originalName, nameScale)}
        >
          {originalName}
        </AppText>
      </View>
      <AppText
        variant="meaning"
        color="accent"
        style={scaleText(SLIDE_TEXT.meaning, getMeaningScale(meaning, slideSize))}
      >
        {meaning}
      </AppText>
      <AppText
        color="textSecondary"
        style={scaleText(SLIDE_TEXT.role, Math.max(MIN_ROLE_SCALE, textScale))}
      >
        {role}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
