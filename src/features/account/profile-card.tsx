import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { cardStyles } from '@/components/card-styles';
import { colors, radii, spacing } from '@/theme';

import { useSession } from './session-context';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account');
  const email = useSession((state) => state.session?.email);
  if (email === undefined) return <SignedOutCard />;

  const [initial] = email.toUpperCase();
  return (
    <View accessible style={[cardStyles.row, cardStyles.card]}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="onAccent" allowFontScaling={false}>
          {initial}
        </AppText>
      </View>
      <View style={cardStyles.rowText}>
        <AppText variant="caption" color="textMuted">
          {t('profile.signedIn')}
        </AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </View>
    </View>
  );
}

function SignedOutCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const revocation = useSession((state) => state.revocation);
  const hasExpired = revocation?.code === 'session_expired';
  return (
    <View style={[cardStyles.card, styles.signedOutCard]}>
      <AppText variant="name" role="heading">
        {t(hasExpired ? 'profile.sessionExpiredTitle' : 'profile.signedOutTitle')}
      </AppText>
      <AppText color="textSecondary">
        {hasExpired
          ? t('profile.sessionExpiredMessage', { email: revocation.email })
          : t('profile.signedOutMessage')}
      </AppText>
      <Button
        label={t('profile.signIn')}
        variant={hasExpired ? 'primary' : 'outline'}
        style={styles.signInButton}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  signedOutCard: { gap: spacing.xs },
  signInButton: { marginTop: spacing.md },
});
