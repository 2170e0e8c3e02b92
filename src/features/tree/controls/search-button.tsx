import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { inputStyles } from '@/components/input-styles';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/theme';

/** Looks like a search field and opens the Search screen. */
export function SearchButton(): ReactElement {
  const { t } = useTranslation('tree');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('search')}
      style={[inputStyles.frame, styles.button]}
      onPress={() => navigation.navigate('Search')}
    >
      <Icon name="search-outline" size={20} color="textMuted" />
      <AppText color="textMuted" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {t('search')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 48,
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  label: { flex: 1, fontSize: 15 },
});
