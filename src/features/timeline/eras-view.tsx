import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useOpenFigure } from '@/features/figure/use-open-figure';
import { playSelectionHaptic } from '@/services/haptics';
import { colors } from '@/theme';

import { EraChips } from './era-chips';
import { layOutEras } from './era-layout';
import { EraPanel } from './era-panel';

const MAX_FONT_SCALE = 2;
/** An era counts as in view once its left edge is this close to the screen's left edge. */
const ERA_ACTIVATION_DISTANCE = 140;

export function ErasView(): ReactElement {
  const [eraLayouts] = useState(layOutEras);
  const [visibleEraIndex, setVisibleEraIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const openFigure = useOpenFigure();
  const isMotionReduced = useReducedMotion();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);

  const getEraOffset = (index: number): number =>
    eraLayouts.slice(0, index).reduce((sum, { width }) => sum + width * scale, 0);

  const jumpToEra = (index: number): void => {
    playSelectionHaptic();
    scrollViewRef.current?.scrollTo({ x: getEraOffset(index), animated: !isMotionReduced });
  };

  const updateVisibleEra = (scrollX: number): void => {
    const startedEras = eraLayouts.filter(
      (_, index) => getEraOffset(index) <= scrollX + ERA_ACTIVATION_DISTANCE,
    );
    setVisibleEraIndex(Math.max(0, startedEras.length - 1));
  };

  return (
    <>
      <EraChips selectedIndex={visibleEraIndex} onSelect={jumpToEra} />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        directionalLockEnabled
        scrollEventThrottle={50}
        style={styles.scrollView}
        onScroll={(event) => updateVisibleEra(event.nativeEvent.contentOffset.x)}
      >
        {eraLayouts.map((eraLayout) => (
          <EraPanel
            key={eraLayout.era.id}
            eraLayout={eraLayout}
            scale={scale}
            onFigurePress={openFigure}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, borderTopWidth: 1, borderTopColor: colors.surface },
});
