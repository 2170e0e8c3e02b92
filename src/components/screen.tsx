import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

import { colors, layout } from '@/theme';

interface ScreenContainerProps {
  children: ReactNode;
  /** True above the tab bar, which already covers the bottom safe area. */
  isTab?: boolean;
  /** Lifts the tablet width limit. */
  isFullWidth?: boolean;
  hasGradient?: boolean;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const ALL_EDGES: Edge[] = [...TAB_EDGES, 'bottom'];

/** The root of every screen: background, safe areas, keyboard avoidance and width limit. */
export function Screen({
  children,
  isTab = false,
  isFullWidth = false,
  hasGradient = false,
}: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, which `SafeAreaView` still pads.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={styles.background}
    >
      {hasGradient && (
        <LinearGradient colors={[colors.surfaceHigh, colors.background]} style={styles.gradient} />
      )}
      <SafeAreaView
        edges={isTab ? TAB_EDGES : ALL_EDGES}
        style={[styles.content, !isFullWidth && styles.limitedWidth]}
      >
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: layout.maxContentWidth },
});
