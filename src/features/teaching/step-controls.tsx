import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { colors, radii, spacing, applyOpacity } from '@/theme';

import type { Steps } from './use-steps';

/** More steps than this are displayed as a bar, because their dots overflow a small phone. */
const MAX_DOT_COUNT = 9;
const BUTTON_SIZE = 50;

export function StepControls({ steps }: { steps: Steps }): ReactElement {
  const { t } = useTranslation('teaching');
  const { index, count, moveBy } = steps;
  const position = index + 1;
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label={t('previous')}
        variant="neutral"
        disabled={index === 0}
        onPress={() => moveBy(-1)}
        style={styles.button}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('progress')}
        aria-valuetext={t('position', { position, count })}
        style={styles.progress}
      >
        {count <= MAX_DOT_COUNT ? (
          Array.from({ length: count }, (_, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
          ))
        ) : (
          <ProgressBar fraction={position / count} height={6} style={styles.bar} />
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('next')}
        variant="primary"
        disabled={position === count}
        onPress={() => moveBy(1)}
        style={styles.button}
      />
    </View>
  );
}

const INACTIVE_COLOR = applyOpacity(colors.textMuted, 0.4);

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xs },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  progress: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: INACTIVE_COLOR },
  currentDot: { width: 24, flexShrink: 1, backgroundColor: colors.accent },
  bar: { flex: 1, maxWidth: 320 },
});
