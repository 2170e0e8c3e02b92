import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { Icon } from './icon';

interface Toast {
  message: string;
  isError?: boolean;
}

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar and the bottom action bars. */
const BOTTOM_OFFSET = 92;

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that displays a short message over the screen, but under a `Modal`. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {/* Always mounted: it only detects a keyboard that opens after it mounts. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && (
          <View style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}>
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              size={20}
              color={toast.isError ? 'error' : 'success'}
            />
            <AppText style={styles.message}>{toast.message}</AppText>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
  toast: {
    maxWidth: '90%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceHigh,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  message: { flexShrink: 1, fontSize: 15 },
});
