import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import type { Figure } from '@/dataset/types';
import { spacing, textStyles } from '@/theme';

import { FigureSlide } from './figure-slide';
import { BASE_SLIDE_SIZE, getTextScale, scaleText } from './slide-metrics';
import { StepControls } from './step-controls';
import type { Steps } from './use-steps';

export interface LessonPanelProps {
  title: string;
  figure: Figure;
  steps: Steps;
  onClose: () => void;
}

const MAX_HEADER_FONT_SCALE = 1.4;

export function LessonPanel({ title, figure, steps, onClose }: LessonPanelProps): ReactElement {
  const { t } = useTranslation('teaching');
  const [slideSize, setSlideSize] = useState(BASE_SLIDE_SIZE);
  const hasSeveralSteps = steps.count > 1;
  const headerTextProps = {
    variant: 'overline',
    color: 'accent',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  } as const;
  const headerTextSize = scaleText(textStyles.overline, Math.max(1, getTextScale(slideSize)));

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View accessible style={styles.caption}>
          <AppText {...headerTextProps} style={[headerTextSize, styles.title]}>
            {title}
          </AppText>
          {hasSeveralSteps && (
            <AppText {...headerTextProps} style={[headerTextSize, styles.position]}>
              {`· ${t('position', { position: steps.index + 1, count: steps.count })}`}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          label={t('close')}
          color="textSecondary"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <View style={styles.slide} onLayout={(event) => setSlideSize(event.nativeEvent.layout)}>
        <FigureSlide key={figure.id} figure={figure} size={slideSize} />
      </View>
      {hasSeveralSteps && <StepControls steps={steps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  title: { flexShrink: 1 },
  position: { flexShrink: 0 },
  closeButton: { marginRight: -spacing.sm },
  slide: { flex: 1 },
});
