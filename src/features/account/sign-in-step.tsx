import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Emblem } from '@/components/emblem';
import type { IconName } from '@/components/icon';
import { spacing } from '@/theme';

interface SignInStepProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

/** In a shorter window, the emblem would push the form under the keyboard. */
const MIN_EMBLEM_WINDOW_HEIGHT = 780;

export function SignInStep({ icon, title, message, children }: SignInStepProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {windowHeight >= MIN_EMBLEM_WINDOW_HEIGHT && <Emblem icon={icon} />}
      <View style={styles.heading}>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  heading: { gap: spacing.xs },
});
