import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/use-announcement';
import { FocusedTree } from '@/features/tree/focused-tree';
import { useServices } from '@/services/services-context';
import { colors } from '@/theme';

import { LessonPanel, type LessonPanelProps } from './lesson-panel';
import { getPaneStyles } from './pane-styles';
import { useSwipeGesture } from './use-swipe-gesture';

export function Presentation(props: LessonPanelProps): ReactElement {
  const { figure, steps, onClose } = props;
  const { t } = useTranslation('teaching');
  const paneStyles = getPaneStyles(useWindowDimensions(), useSafeAreaInsets());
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
