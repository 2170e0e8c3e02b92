import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { layout, spacing } from '@/theme';

import { Chip } from './chip';

/** How much of the previous chip stays visible beside the selected one. */
const LEADING_OFFSET = 64;

interface JumpBarProps {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A row of chips that scrolls to keep the selected one in view. */
export function JumpBar({ labels, selectedIndex, onSelect }: JumpBarProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (chipOffsets.current[selectedIndex] ?? 0) - LEADING_OFFSET);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {labels.map((label, index) => (
        <Chip
          key={label}
          role="tab"
          aria-selected={index === selectedIndex}
          label={label}
          variant={index === selectedIndex ? 'selected' : 'neutral'}
          onLayout={({ nativeEvent }) => {
            chipOffsets.current[index] = nativeEvent.layout.x;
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
