import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for screens that slide up from the bottom, such as editors. */
  dismissal?: 'back' | 'close';
  /** Defaults to navigating back. */
  onDismiss?: () => void;
  /** Controls at the right end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  onDismiss,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(dismissal)}
        onPress={onDismiss ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: layout.screenPadding,
  },
  title: { flex: 1 },
});
