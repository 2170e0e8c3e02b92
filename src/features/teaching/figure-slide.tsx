import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { hasNamesake } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { spacing } from '@/theme';

import { KeyVerse } from './key-verse';
import { getTextScale, scaleText, type SlideSize } from './slide-metrics';

interface FigureSlideProps {
  figure: Figure;
  size: SlideSize;
}

/** Reanimated skips this animation under Reduce Motion. */
const ENTERING_ANIMATION = FadeIn.duration(240);
/** A longer name has a smaller size, which leaves room for its original spelling on the line. */
const MAX_SHORT_NAME_LENGTH = 7;
const MAX_SHORT_MEANING_LENGTH = 34;
/** The role is the smallest text of the heading, so it stops shrinking first. */
const MIN_ROLE_SCALE = 0.85;

export function FigureSlide({ figure, size }: FigureSlideProps): ReactElement {
  const { t } = useTranslation();
  const textScale = getTextScale(size);
  const nameScale = textScale * (figure.name.length > MAX_SHORT_NAME_LENGTH ? 0.78 : 1);
  const meaningScale = textScale * (figure.meaning.length > MAX_SHORT_MEANING_LENGTH ? 0.8 : 1);
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.slide}>
      <ScrollView alwaysBounceVertical={false} indicatorStyle="white" persistentScrollbar>
        <View style={[styles.names, { columnGap: spacing.lg * textScale }]}>
          <AppText
            variant="display"
            role="heading"
            aria-label={hasNamesake(figure) ? t('figureName', { ...figure }) : undefined}
            allowFontScaling={false}
            style={scaleText(56, 66, nameScale)}
          >
            {figure.name}
          </AppText>
          <AppText
            variant="prose"
            color="textSecondary"
            aria-label={figure.transliteration}
            allowFontScaling={false}
            style={scaleText(38, 56, nameScale)}
          >
            {figure.originalName}
          </AppText>
        </View>
        <AppText variant="meaning" color="accent" style={scaleText(24, 30, meaningScale)}>
          {t('quoted', { text: figure.meaning })}
        </AppText>
        <AppText
          color="textSecondary"
          style={[
            scaleText(16, 22, Math.max(MIN_ROLE_SCALE, textScale)),
            { marginBottom: spacing.sm * textScale },
          ]}
        >
          {figure.role}
        </AppText>
        <KeyVerse verseRef={figure.keyVerse} slideSize={size} />
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
