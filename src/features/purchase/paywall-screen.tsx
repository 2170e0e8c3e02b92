import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Emblem } from '@/components/emblem';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import type { ScreenProps } from '@/components/screen-props';
import { getFigure } from '@/dataset/dataset';
import { spacing } from '@/theme';

import { BenefitList } from './benefit-list';
import { LegalLinks } from './legal-links';
import { PaywallActions } from './paywall-actions';
import { PurchaseNotice } from './purchase-notice';
import { usePaywallCompletion } from './use-paywall-completion';
import { usePurchaseFlow } from './use-purchase-flow';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['purchase', 'common']);
  const navigation = useNavigation();
  const flow = usePurchaseFlow();
  const { isAlreadyOwned, returnToOrigin } = usePaywallCompletion(flow);
  const { feature, figureId } = route.params;
  const headline =
    feature === 'figures' && figureId !== undefined
      ? t('headline.figure', { name: getFigure(figureId).name })
      : t(`headline.${feature}`);

  return (
    <Screen hasGradient>
      <View style={styles.body}>
        <ScrollView contentContainerStyle={styles.content}>
          <Emblem icon="git-network" />
          <AppText
            variant="title"
            role="heading"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.headline}
          >
            {headline}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('tagline')}
          </AppText>
          <BenefitList firstFeature={feature} />
        </ScrollView>
        <ScrollView
          style={styles.footer}
          contentContainerStyle={styles.footerContent}
          alwaysBounceVertical={false}
        >
          {isAlreadyOwned ? (
            <>
              <PurchaseNotice outcome={{ type: 'alreadyOwned' }} />
              <Button label={t('continue')} onPress={returnToOrigin} />
            </>
          ) : (
            <PaywallActions flow={flow} />
          )}
          <LegalLinks />
        </ScrollView>
        <IconButton
          icon="close"
          label={t('common:close')}
          style={styles.closeButton}
          onPress={() => navigation.goBack()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  headline: { marginTop: spacing.md, marginBottom: spacing.xs },
  // At large text sizes the footer scrolls instead of covering the list.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  footerContent: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.sm },
});
