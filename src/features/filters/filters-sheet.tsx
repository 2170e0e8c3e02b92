import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { Sheet } from '@/components/sheet';
import { useAnnouncement } from '@/components/use-announcement';
import { dataset } from '@/dataset/dataset';
import { RELATIONSHIP_TYPES } from '@/dataset/types';
import { playSelectionHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { filterGraph, NO_FILTERS, type Filters } from './filter-graph';
import { TypeCheckbox } from './type-checkbox';

interface FiltersSheetProps {
  appliedFilters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Edits a copy of `appliedFilters`, which closing the sheet discards. */
export function FiltersSheet({
  appliedFilters,
  onApply,
  onClose,
}: FiltersSheetProps): ReactElement {
  const { t } = useTranslation('filters');
  const [draft, setDraft] = useState(appliedFilters);

  const updateDraft = (changes: Partial<Filters>): void => {
    playSelectionHaptic();
    setDraft({ ...draft, ...changes });
  };

  return (
    <Sheet
      title={t('title')}
      footer={<FiltersFooter draft={draft} onApply={onApply} />}
      onClose={onClose}
    >
      <GroupHeader title={t('relationships')} selectedCount={draft.types.length} />
      {RELATIONSHIP_TYPES.map((type) => (
        <TypeCheckbox
          key={type}
          type={type}
          isChecked={draft.types.includes(type)}
          onPress={() => updateDraft({ types: toggleItem(draft.types, type) })}
        />
      ))}
      <GroupHeader title={t('eras')} selectedCount={draft.eraIds.length} />
      <ChipGroup>
        {dataset.eras.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            role="checkbox"
            aria-checked={draft.eraIds.includes(id)}
            variant={draft.eraIds.includes(id) ? 'selected' : 'neutral'}
            onPress={() => updateDraft({ eraIds: toggleItem(draft.eraIds, id) })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

interface GroupHeaderProps {
  title: string;
  selectedCount: number;
}

function GroupHeader({ title, selectedCount }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <View style={styles.groupHeader}>
      <AppText variant="overline" color="accent" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {selectedCount === 0 ? t('allSelected') : t('selectedCount', { count: selectedCount })}
      </AppText>
    </View>
  );
}

interface FiltersFooterProps {
  draft: Filters;
  onApply: (filters: Filters) => void;
}

function FiltersFooter({ draft, onApply }: FiltersFooterProps): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const { matchingFigureIds, relationshipIds } = filterGraph(draft);
  const result =
    matchingFigureIds.size === 0
      ? t('empty.title')
      : t('resultCount', {
          figures: t('common:figureCount', { count: matchingFigureIds.size }),
          relationships: t('relationshipCount', { count: relationshipIds.size }),
        });
  useAnnouncement(result);

  return (
    <View style={styles.footer}>
      <AppText variant="captionStrong" color="textSecondary" align="center">
        {result}
      </AppText>
      <View style={styles.actions}>
        <Button
          label={t('reset')}
          variant="neutral"
          style={styles.action}
          onPress={() => onApply(NO_FILTERS)}
        />
        <Button label={t('apply')} style={styles.action} onPress={() => onApply(draft)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groupHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  footer: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
