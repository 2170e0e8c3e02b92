import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, applyOpacity } from '@/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  title?: string;
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
  /** An action under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const SEVERITIES = {
  info: { color: 'accent', icon: 'information-circle-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
} as const;

/** An inline banner. Errors are announced to screen readers. */
export function Notice({
  message,
  title,
  severity = 'info',
  icon,
  children,
  style,
}: NoticeProps): ReactElement {
  const { color, icon: defaultIcon } = SEVERITIES[severity];
  useAnnouncement(severity === 'error' ? (title ?? message) : undefined);
  const tint = {
    borderColor: applyOpacity(colors[color], 0.4),
    backgroundColor: applyOpacity(colors[color], 0.1),
  };
  return (
    <View style={[styles.notice, tint, style]}>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText color={title === undefined ? 'textPrimary' : 'textSecondary'} style={styles.text}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
  text: { fontSize: 14, lineHeight: 20 },
});
