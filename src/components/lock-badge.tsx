import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { Icon } from './icon';

interface LockBadgeProps {
  /** Positions the badge over the top right corner of its parent. */
  isOverlay?: boolean;
}

export function LockBadge({ isOverlay = false }: LockBadgeProps): ReactElement {
  return (
    <View testID="lock-badge" style={[styles.badge, isOverlay && styles.overlay]}>
      <Icon name="lock-closed" size={10} color="onAccent" />
    </View>
  );
}

/** Returns the accessibility label of a control that displays a `LockBadge` when `isLocked`. */
export function useLockableLabel(label: string, isLocked: boolean): string {
  const { t } = useTranslation();
  return isLocked ? t('lockedLabel', { label }) : label;
}

const styles = StyleSheet.create({
  badge: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  overlay: {
    position: 'absolute',
    top: -5,
    right: -5,
    boxShadow: `0 0 0 2px ${colors.background}`,
  },
});
