import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { useAnnouncement } from '@/components/use-announcement';
import { VerseChip } from '@/features/verse/verse-chip';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, radii, spacing } from '@/theme';

import type { PathHighlight } from './highlight';
import { describePathStep } from './path-step';

interface PathCardProps {
  highlight: PathHighlight;
  stepIndex: number;
  footer?: ReactNode;
  onStep: (stepIndex: number) => void;
  onClose: () => void;
}

/** Steps through the figures of a highlighted path, with the verse for each. */
export function PathCard({
  highlight,
  stepIndex,
  footer,
  onStep,
  onClose,
}: PathCardProps): ReactElement {
  const { t } = useTranslation('tree');
  const { title, path } = highlight;
  const [stepNumber, stepCount] = [stepIndex + 1, path.figureIds.length];
  const step = describePathStep(path, stepIndex);
  const position = t('path.position', { stepNumber, stepCount });
  useAnnouncement(`${position}. ${step.title}`);

  const changeStep = (offset: number): void => {
    playSelectionHaptic();
    onStep(stepIndex + offset);
  };

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color="accent" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="overline" color="textSecondary">
          {position}
        </AppText>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('path.close', { title })}
          onPress={onClose}
        />
      </View>
      <ProgressBar fraction={stepNumber / stepCount} height={3} style={styles.progress} />
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.body}>
          <AppText variant="name" align="center">
            {step.title}
          </AppText>
          {step.isLegal && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('path.legalNote')}
            </AppText>
          )}
          <View style={styles.stepControls}>
            <IconButton
              icon="chevron-up"
              variant="neutral"
              label={t('path.previous')}
              disabled={stepIndex === 0}
              onPress={() => changeStep(-1)}
            />
            <View style={styles.verse}>
              <VerseChip verseRef={step.verseRef} />
            </View>
            <IconButton
              icon="chevron-down"
              variant="primary"
              label={t('path.next')}
              disabled={stepNumber === stepCount}
              onPress={() => changeStep(1)}
            />
          </View>
        </View>
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  progress: { marginHorizontal: spacing.lg },
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  stepControls: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  verse: { flex: 1, alignItems: 'center' },
});
