import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { JumpBar } from '@/components/jump-bar';
import { useFontScale } from '@/components/use-font-scale';
import { useOpenFigure } from '@/features/figure/use-open-figure';
import { playSelectionHaptic } from '@/services/haptics';
import { colors } from '@/theme';

import { layOutEras } from './era-layout';
import { EraPanel } from './era-panel';

/** An era counts as in view once its left edge is this close to the screen's left edge. */
const ERA_ACTIVATION_DISTANCE = 140;

export function ErasView(): ReactElement {
  const [eraLayouts] = useState(layOutEras);
  const [visibleEraIndex, setVisibleEraIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const openFigure = useOpenFigure();
  const isMotionReduced = useReducedMotion();
  const scale = useFontScale();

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
      <JumpBar
        labels={eraLayouts.map(({ era }) => era.name)}
        selectedIndex={visibleEraIndex}
        onSelect={jumpToEra}
      />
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
