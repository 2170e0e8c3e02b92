import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** In a shorter window, the benefits take the emblem's space. */
const MIN_EMBLEM_WINDOW_HEIGHT = 700;

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['purchase', 'common']);
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const flow = usePurchaseFlow();
  const { isAlreadyOwned, returnToOrigin } = usePaywallCompletion(flow);
  const { feature, figureId } = route.params;
  const headline =
    feature === 'figures' && figureId !== undefined
      ? t('headline.figure', { name: getFigure(figureId).name })
      : t(`headline.${feature}`);

  return (
    <Screen hasGradient>
      <View style={styles.frame}>
        <View style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>
            {windowHeight >= MIN_EMBLEM_WINDOW_HEIGHT && <Emblem icon="git-network" />}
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
        </View>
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
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, width: '100%', maxWidth: 480, maxHeight: 880 },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  headline: { marginTop: spacing.md, marginBottom: spacing.xs },
  // At large text sizes the footer scrolls instead of covering the list.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  footerContent: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.sm },
});
