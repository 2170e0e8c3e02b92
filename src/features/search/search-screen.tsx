import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { isQueryTooShort } from '@/dataset/search-figures';
import { layout, spacing } from '@/theme';

import { SearchResults } from './search-results';
import { SearchSuggestions } from './search-suggestions';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          onPress={() => navigation.goBack()}
        />
        <SearchField
          autoFocus
          label={t('placeholder')}
          value={query}
          onChangeText={setQuery}
          style={styles.field}
        />
      </View>
      {isQueryTooShort(query) ? (
        <SearchSuggestions onSelect={setQuery} />
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: layout.screenPadding,
  },
  field: { flex: 1 },
});
