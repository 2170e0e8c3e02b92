import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { LockBadge, useLockableLabel } from './lock-badge';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: keyof typeof VARIANTS;
  isLocked?: boolean;
}

const VARIANTS = {
  accent: { backgroundColor: colors.accentTint, labelColor: 'accent', iconColor: 'accent' },
  neutral: { backgroundColor: colors.surface, labelColor: 'textPrimary', iconColor: 'accent' },
  selected: { backgroundColor: colors.accent, labelColor: 'onAccent', iconColor: 'onAccent' },
} as const;

/** A 32 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  icon,
  trailingIcon,
  variant = 'accent',
  isLocked = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { backgroundColor, labelColor, iconColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={useLockableLabel(label, isLocked)}
      style={[styles.touchTarget, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={iconColor} />}
        <AppText variant="captionStrong" color={labelColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={labelColor} />}
        {isLocked && <LockBadge isOverlay />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: layout.minTouchSize,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
