import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { LockedState } from '@/components/locked-state';
import { useSession } from '@/features/account/session-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';

const FEATURE_ICONS = { notes: 'create-outline', studySets: 'easel-outline' } as const;

/** Describes `feature` to a user who is signed out or has no entitlement. */
export function LockedFeatureState({
  feature,
}: {
  feature: keyof typeof FEATURE_ICONS;
}): ReactElement {
  const { t } = useTranslation(['notes', 'studySets']);
  const runWithPremium = usePremiumGate();
  return (
    <>
      <LockedState
        icon={FEATURE_ICONS[feature]}
        title={t(`${feature}:locked.title`)}
        message={t(`${feature}:locked.message`)}
        onUnlock={() => runWithPremium({ feature })}
      />
      <SignInButton />
    </>
  );
}

/** Renders nothing while a user is signed in. */
export function SignInButton(): ReactElement | null {
  const { t } = useTranslation('study');
  const navigation = useNavigation();
  const isSignedIn = useSession((state) => state.session !== null);
  if (isSignedIn) return null;
  return (
    <Button
      variant="text"
      label={t('locked.signIn')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
