import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { TabHeader } from '@/components/tab-header';
import { dataset } from '@/dataset/dataset';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { PlanCard } from '@/features/purchase/plan-card';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { useTranslationId } from '@/features/sync/use-preferences';
import { layout, spacing } from '@/theme';

import { DeleteAccountRow } from './delete-account-row';
import { ProfileCard } from './profile-card';
import { useSession } from './session-context';
import { SignOutRow } from './sign-out-row';
import { useOpenLegalPage } from './use-open-link';

const EXTERNAL_LINK_ICON = <Icon name="open-outline" size={18} color="textMuted" />;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'verse']);
  const navigation = useNavigation();
  const session = useSession((state) => state.session);
  const hasPremium = useHasPremium();
  const runWithPremium = usePremiumGate();
  const translationId = useTranslationId();
  const openLegalPage = useOpenLegalPage();
  const scrollViewRef = useRef<ScrollView>(null);

  // The rows that end a session are at the bottom, and the card that shows the result is at the top.
  useEffect(() => {
    if (session === null) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [session]);

  return (
    <Screen isTab>
      <TabHeader title={t('title')} />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View style={styles.cards}>
          <ProfileCard />
          <PlanCard />
        </View>

        <SectionLabel>{t('sections.reading')}</SectionLabel>
        <ListRow
          icon="language-outline"
          title={t('translation.title')}
          subtitle={t(`verse:translationName.${translationId}`)}
          isLocked={!hasPremium}
          onPress={() =>
            runWithPremium({ feature: 'translations' }, () =>
              navigation.navigate('TranslationChoice'),
            )
          }
        />

        <SectionLabel>{t('sections.about')}</SectionLabel>
        <View style={styles.rows}>
          <ListRow
            icon="library-outline"
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
          <ListRow
            role="link"
            icon="shield-checkmark-outline"
            title={t('privacy')}
            accessory={EXTERNAL_LINK_ICON}
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow
            role="link"
            icon="document-text-outline"
            title={t('terms')}
            accessory={EXTERNAL_LINK_ICON}
            onPress={() => openLegalPage('terms')}
          />
        </View>

        {session && (
          <>
            <SectionLabel>{t('sections.manage')}</SectionLabel>
            <View style={styles.rows}>
              <SignOutRow session={session} />
              <DeleteAccountRow session={session} />
            </View>
          </>
        )}

        <AppText variant="caption" color="textMuted" align="center" style={styles.versions}>
          {t('versions', {
            appVersion: Constants.expoConfig?.version,
            datasetVersion: dataset.datasetVersion,
          })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xl },
  cards: { gap: spacing.md },
  rows: { gap: spacing.sm },
  versions: { marginTop: spacing.xl },
});
