import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { colors, layout, spacing } from '@/theme';

import { floatingStyles } from './floating-styles';

interface FloatingChipProps extends TouchableProps {
  label: string;
  icon: IconName;
  trailingIcon?: IconName;
  isActive?: boolean;
}

/** Opaque to its edges: Android passes a touch on a transparent margin to the canvas's gestures. */
export function FloatingChip({
  label,
  icon,
  trailingIcon,
  isActive = false,
  ...touchableProps
}: FloatingChipProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[floatingStyles.control, styles.pill, isActive && styles.activePill]}
      {...touchableProps}
    >
      <Icon name={icon} size={14} color="accent" />
      <AppText variant="captionStrong" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: layout.minTouchSize,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  activePill: { borderColor: colors.accent },
  label: { flexShrink: 1 },
});
