import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Figure } from '@/dataset/types';
import { spacing } from '@/theme';

import { FigureHeading } from './figure-heading';
import { KeyVerse } from './key-verse';
import { getTextScale, type Size } from './slide-metrics';

interface FigureSlideProps {
  figure: Figure;
  size: Size;
}

/** Reanimated skips this animation under Reduce Motion. */
const ENTERING_ANIMATION = FadeIn.duration(240);
/** Stops a browser from claiming horizontal swipes. iOS and Android ignore the property. */
const SCROLL_STYLE = { touchAction: 'pan-y' } as ViewStyle;

export function FigureSlide({ figure, size }: FigureSlideProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [headingHeight, setHeadingHeight] = useState(size.height / 2);
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.slide}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        indicatorStyle="white"
        // Indicates that a long verse continues, on Android and on iOS respectively.
        persistentScrollbar
        onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
        style={SCROLL_STYLE}
        contentContainerStyle={styles.content}
      >
        <View onLayout={(event) => setHeadingHeight(event.nativeEvent.layout.height)}>
          <FigureHeading figure={figure} slideSize={size} />
        </View>
        <KeyVerse
          verseRef={figure.keyVerse}
          area={{ width: size.width, height: size.height - headingHeight }}
          textScale={getTextScale(size)}
        />
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The overhang leaves room for the scroll indicator and for the tail of a capital J.
  slide: { flex: 1, marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.md },
});
