import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/theme';

interface AppModalProps extends Pick<ModalProps, 'animationType' | 'transparent'> {
  /** The accessibility label. */
  title: string;
  children: ReactNode;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/** The app's own orientation lock restricts these further. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/**
 * An edge-to-edge `Modal`, visible for as long as it is mounted. Its touches pass through its React
 * ancestors, so a scroll view above one with a text input needs `keyboardShouldPersistTaps`.
 */
export function AppModal({
  title,
  animationType,
  transparent,
  children,
  onRequestClose,
}: AppModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // The keyboard of the screen underneath would cover the modal's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={transparent}
      animationType={isMotionReduced && animationType === 'slide' ? 'fade' : animationType}
      backdropColor={colors.background}
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <View collapsable={false} style={styles.content} onAccessibilityEscape={onRequestClose}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
