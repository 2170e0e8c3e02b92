import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Chip } from '@/components/chip';
import { IconTile } from '@/components/icon-tile';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { layout, spacing } from '@/theme';

import { useOpenLink } from './use-open-link';

const CREDITS = [
  { id: 'method', icon: 'create-outline', links: [] },
  {
    id: 'people',
    icon: 'people-outline',
    links: [
      { id: 'stepBible', url: 'https://www.STEPBible.org' },
      { id: 'license', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
  { id: 'meanings', icon: 'language-outline', links: [] },
  { id: 'translations', icon: 'book-outline', links: [] },
  { id: 'typefaces', icon: 'text-outline', links: [] },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const openLink = useOpenLink();
  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        {CREDITS.map(({ id, icon, links }) => (
          <View key={id} style={[cardStyles.card, styles.card]}>
            <View style={styles.row}>
              <IconTile icon={icon} />
              <AppText variant="name" role="heading" style={cardStyles.rowText}>
                {t(`credits.${id}.title`)}
              </AppText>
            </View>
            <AppText color="textSecondary">{t(`credits.${id}.text`)}</AppText>
            {links.length > 0 && (
              <View style={styles.row}>
                {links.map((link) => (
                  <Chip
                    key={link.id}
                    role="link"
                    label={t(`credits.links.${link.id}`)}
                    trailingIcon="open-outline"
                    onPress={() => openLink(link.url)}
                  />
                ))}
              </View>
            )}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: layout.screenPadding, paddingTop: spacing.sm },
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
