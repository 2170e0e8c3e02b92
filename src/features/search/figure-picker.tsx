import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppModal } from '@/components/app-modal';
import { BottomBar } from '@/components/bottom-bar';
import { FigureRow } from '@/components/figure-row';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SearchField } from '@/components/search-field';
import { chronologicalFigures, isQueryTooShort } from '@/dataset/search-figures';
import type { Figure } from '@/dataset/types';
import { FigureList } from '@/features/figure/figure-list';
import { layout, spacing } from '@/theme';

import { SearchResults } from './search-results';

interface FigurePickerProps {
  title: string;
  /** Turns the rows into checkboxes. */
  selectedIds?: string[];
  excludedId?: string;
  footer?: ReactNode;
  onSelect: (figure: Figure) => void;
  onClose: () => void;
}

/** A full-screen, searchable list of the figures, visible for as long as it is mounted. */
export function FigurePicker({
  title,
  selectedIds,
  excludedId,
  footer,
  onSelect,
  onClose,
}: FigurePickerProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const [query, setQuery] = useState('');
  const allFigures = chronologicalFigures.filter((figure) => figure.id !== excludedId);

  const renderRow = (figure: Figure): ReactElement => {
    const onPress = (): void => onSelect(figure);
    if (selectedIds === undefined) return <FigureRow figure={figure} onPress={onPress} />;
    const isSelected = selectedIds.includes(figure.id);
    const checkmark = (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'accent' : 'textMuted'}
      />
    );
    return (
      <FigureRow
        figure={figure}
        role="checkbox"
        aria-checked={isSelected}
        accessory={checkmark}
        onPress={onPress}
      />
    );
  };

  return (
    <AppModal animationType="slide" title={title} onRequestClose={onClose}>
      {/* A Modal is a separate native window, so it measures its own safe area. */}
      <SafeAreaProvider>
        <Screen>
          <ScreenHeader title={title} dismissal="close" onDismiss={onClose} />
          <SearchField
            label={t('placeholder')}
            value={query}
            onChangeText={setQuery}
            style={styles.field}
          />
          {isQueryTooShort(query) ? (
            <FigureList
              title={t('common:figureCount', { count: allFigures.length })}
              figures={allFigures}
              renderRow={renderRow}
            />
          ) : (
            <SearchResults
              query={query}
              excludedId={excludedId}
              renderRow={renderRow}
              onClear={() => setQuery('')}
            />
          )}
          {footer !== undefined && <BottomBar>{footer}</BottomBar>}
        </Screen>
      </SafeAreaProvider>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: layout.screenPadding, marginBottom: spacing.sm },
});
