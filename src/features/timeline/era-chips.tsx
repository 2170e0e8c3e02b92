import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { dataset } from '@/dataset/dataset';
import { layout, spacing } from '@/theme';

/** Leaves the end of the previous chip visible. */
const SELECTED_CHIP_INSET = 56;

interface EraChipsProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function EraChips({ selectedIndex, onSelect }: EraChipsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<number[]>([]);

  useEffect(() => {
    const x = Math.max(0, (chipOffsets.current[selectedIndex] ?? 0) - SELECTED_CHIP_INSET);
    scrollViewRef.current?.scrollTo({ x });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="tablist"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {dataset.eras.map((era, index) => (
        <Chip
          key={era.id}
          label={era.name}
          role="tab"
          aria-selected={index === selectedIndex}
          variant={index === selectedIndex ? 'selected' : 'neutral'}
          onLayout={(event) => {
            chipOffsets.current[index] = event.nativeEvent.layout.x;
          }}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: layout.screenPadding, paddingVertical: spacing.xs },
});
