import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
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

  const stepBy = (offset: number): void => {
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
      <View style={styles.progressTrack}>
        <View style={[styles.progress, { width: `${(100 * stepNumber) / stepCount}%` }]} />
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.body}>
          <IconButton
            icon="chevron-up"
            variant="neutral"
            label={t('path.previous')}
            disabled={stepIndex === 0}
            style={styles.stepButton}
            onPress={() => stepBy(-1)}
          />
          <View style={styles.step}>
            <AppText variant="name" align="center">
              {step.title}
            </AppText>
            {step.isLegal && (
              <AppText variant="caption" color="textSecondary" align="center">
                {t('path.legalNote')}
              </AppText>
            )}
            <VerseChip verseRef={step.verseRef} />
          </View>
          <IconButton
            icon="chevron-down"
            variant="primary"
            label={t('path.next')}
            disabled={stepNumber === stepCount}
            style={styles.stepButton}
            onPress={() => stepBy(1)}
          />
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
  progressTrack: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  progress: { height: 3, borderRadius: radii.full, backgroundColor: colors.accent },
  // The buttons align to the bottom, so they stay under the thumb when a title wraps.
  body: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  stepButton: { marginBottom: spacing.md },
  step: { flex: 1, alignItems: 'center' },
});
