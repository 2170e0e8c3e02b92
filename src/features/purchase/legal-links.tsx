import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { useOpenLegalPage } from '@/features/account/use-open-link';
import { layout, spacing } from '@/theme';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('purchase');
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} role="link" style={styles.link} onPress={() => openLegalPage(page)}>
          <AppText variant="caption" color="textMuted">
            {t(page)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: layout.minTouchSize, justifyContent: 'center', paddingHorizontal: spacing.md },
});
