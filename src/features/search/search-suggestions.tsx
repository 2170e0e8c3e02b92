import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { SectionLabel } from '@/components/section-label';
import { layout, spacing } from '@/theme';

const SUGGESTION_KINDS = ['name', 'meaning'] as const;

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation('search');
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {SUGGESTION_KINDS.map((kind) => (
        <Fragment key={kind}>
          <SectionLabel>{t(`${kind}SuggestionsTitle`)}</SectionLabel>
          <ChipGroup>
            {t(`${kind}Suggestions`, { returnObjects: true }).map((query) => (
              <Chip key={query} label={query} variant="neutral" onPress={() => onSelect(query)} />
            ))}
          </ChipGroup>
        </Fragment>
      ))}
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {t('hint')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding },
  hint: { marginVertical: spacing.xl },
});
