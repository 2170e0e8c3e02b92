import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { getEra } from '@/dataset/dataset';
import type { LayoutEraBand } from '@/dataset/layout-types';
import { colors, spacing } from '@/theme';

import { treeLayout } from '../tree-layout';
import type { Viewport } from '../viewport/viewport';

/** From the top of a band to the center of its label, in tree coordinates. */
const LABEL_OFFSET = 20;

interface EraLabelsProps {
  viewport: SharedValue<Viewport>;
}

/** Drawn outside the tree's transform, so each label keeps its size and stays at the left edge. */
export const EraLabels = memo(function EraLabels({ viewport }: EraLabelsProps): ReactElement[] {
  return treeLayout.eraBands.map((band) => (
    <EraLabel key={band.eraId} band={band} viewport={viewport} />
  ));
});

function EraLabel({ band, viewport }: EraLabelsProps & { band: LayoutEraBand }): ReactElement {
  const { top } = band;
  const positionStyle = useAnimatedStyle(() => {
    const { y, zoom } = viewport.get();
    return { transform: [{ translateY: (top + LABEL_OFFSET - y) * zoom }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.label, positionStyle]}>
      <AppText variant="overline" color="textMuted" maxFontSizeMultiplier={1.4} style={styles.name}>
        {getEra(band.eraId).name}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: '50%',
    left: 0,
    marginTop: -10,
    paddingVertical: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderTopRightRadius: spacing.md,
    borderBottomRightRadius: spacing.md,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  name: { fontSize: 10.5 },
});
