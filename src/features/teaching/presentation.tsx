import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/use-announcement';
import { FocusedTree } from '@/features/tree/focused-tree';
import { useServices } from '@/services/services-context';
import { colors, spacing } from '@/theme';

import { LessonPanel, type LessonPanelProps } from './lesson-panel';
import { useSwipeGesture } from './use-swipe-gesture';

interface PaneStyles {
  container: ViewStyle;
  tree: ViewStyle;
  panel: ViewStyle;
}

const TABLET_MIN_SIDE = 600;

/** A tablet or a split screen can ignore the landscape lock, so the panes also stack. */
function getPaneStyles(width: number, height: number, insets: EdgeInsets): PaneStyles {
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const padding = isTablet ? spacing.xxl + spacing.sm : spacing.xl;
  const paddingTop = isTablet ? spacing.xl : spacing.xs;
  const panel = {
    paddingRight: Math.max(padding, insets.right),
    paddingBottom: Math.max(isTablet ? padding : spacing.md, insets.bottom),
  };
  if (width > height) {
    return {
      container: { flexDirection: 'row' },
      tree: { width: '45%', paddingLeft: insets.left, borderRightWidth: 1 },
      panel: { ...panel, paddingLeft: padding, paddingTop: Math.max(paddingTop, insets.top) },
    };
  }
  return {
    container: { flexDirection: 'column' },
    tree: { height: '38%', paddingTop: insets.top, borderBottomWidth: 1 },
    panel: { ...panel, paddingLeft: Math.max(padding, insets.left), paddingTop },
  };
}

export function Presentation(props: LessonPanelProps): ReactElement {
  const { figure, steps, onClose } = props;
  const { t } = useTranslation('teaching');
  const { width, height } = useWindowDimensions();
  const paneStyles = getPaneStyles(width, height, useSafeAreaInsets());
  const swipeGesture = useSwipeGesture(steps.moveBy);

  useFocusEffect(useServices().presentationDisplay.startPresentation);
  useAnnouncement(
    t('announcement', { name: figure.name, position: steps.index + 1, count: steps.count }),
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        testID="presentation"
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.container, paneStyles.container]}
      >
        <StatusBar hidden />
        <View style={[styles.tree, paneStyles.tree]}>
          <FocusedTree figureId={figure.id} />
        </View>
        <View style={[styles.panel, paneStyles.panel]}>
          <LessonPanel {...props} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  tree: { borderColor: colors.border },
  panel: { flex: 1, backgroundColor: colors.surfaceLow },
});
