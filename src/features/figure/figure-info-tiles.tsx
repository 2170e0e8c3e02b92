import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Icon, type IconName } from '@/components/icon';
import { useFontScale } from '@/components/use-font-scale';
import { getBook, getEra } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { formatApproximateYear } from '@/i18n/format-year';
import { spacing } from '@/theme';

const MAX_NAMED_BOOK_COUNT = 2;
const MIN_TILE_WIDTH = 140;

export function FigureInfoTiles({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation('figure');
  const { approxYear, books } = figure;
  const eraLabel = approxYear === null ? t('era') : formatApproximateYear(approxYear);
  const bookSummary =
    books.length > MAX_NAMED_BOOK_COUNT
      ? t('bookCount', { count: books.length })
      : books.map((bookId) => getBook(bookId).name).join(', ');
  return (
    <View style={styles.tiles}>
      <InfoTile icon="hourglass-outline" label={eraLabel} value={getEra(figure.eraId).name} />
      <InfoTile icon="library-outline" label={t('appearsIn')} value={bookSummary} />
    </View>
  );
}

interface InfoTileProps {
  icon: IconName;
  label: string;
  value: string;
}

function InfoTile({ icon, label, value }: InfoTileProps): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <View accessible style={[cardStyles.row, styles.tile, { flexBasis }]}>
      <Icon name={icon} size={20} color="accent" />
      <View style={cardStyles.rowText}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="captionStrong" style={styles.value}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  value: { fontSize: 15, lineHeight: 20 },
});
