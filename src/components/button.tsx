import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { colors, layout, radii, spacing, type ColorName } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { LockBadge, useLockableLabel } from './lock-badge';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'outline' | 'neutral' | 'danger' | 'text';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Renders a 44 pt pill instead of a full-height button. */
  isCompact?: boolean;
  isLoading?: boolean;
  isLocked?: boolean;
}

const VARIANTS: Record<ButtonVariant, { container: ViewStyle; contentColor: ColorName }> = {
  primary: { container: { backgroundColor: colors.accent }, contentColor: 'onAccent' },
  outline: { container: { borderWidth: 1, borderColor: colors.accent }, contentColor: 'accent' },
  neutral: { container: { backgroundColor: colors.border }, contentColor: 'textPrimary' },
  danger: { container: { backgroundColor: colors.error }, contentColor: 'onAccent' },
  text: { container: { minHeight: layout.minTouchSize }, contentColor: 'accent' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isLocked = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { container, contentColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={useLockableLabel(label, isLocked)}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, container, isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
      {isLocked && <LockBadge isOverlay />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  compact: { minHeight: layout.minTouchSize, paddingHorizontal: 20, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
