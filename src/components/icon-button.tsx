import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { colors, layout, radii, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { LockBadge, useLockableLabel } from './lock-badge';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonVariant = 'plain' | 'neutral' | 'primary';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  isLocked?: boolean;
}

const VARIANTS: Record<IconButtonVariant, { container: ViewStyle; iconColor: ColorName }> = {
  plain: { container: {}, iconColor: 'textPrimary' },
  neutral: { container: { backgroundColor: colors.border }, iconColor: 'textPrimary' },
  primary: { container: { backgroundColor: colors.accent }, iconColor: 'onAccent' },
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  isLocked = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { container, iconColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={useLockableLabel(label, isLocked)}
      style={[styles.button, container, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color ?? iconColor} />
      {isLocked && <LockBadge isOverlay />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTouchSize,
    height: layout.minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
