import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { getBookFigures } from '@/dataset/book-figures';
import type { Book } from '@/dataset/types';
import { colors, radii, spacing } from '@/theme';

export function BookRow({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const navigation = useNavigation();
  const count = getBookFigures(book.id).length;
  const figureCount = count === 0 ? t('noFigureCount') : t('common:figureCount', { count });
  return (
    <Touchable
      aria-label={t('bookLabel', { name: book.name, figureCount })}
      style={cardStyles.row}
      onPress={() => navigation.navigate('BookFigures', { bookId: book.id })}
    >
      <View style={styles.cover}>
        <AppText variant="captionStrong" color="accent" allowFontScaling={false}>
          {book.order}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="name">{book.name}</AppText>
        <AppText variant="caption" color={count === 0 ? 'textMuted' : 'textSecondary'}>
          {figureCount}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // At a large text size, the count moves under the name.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  cover: {
    width: 32,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderRadius: 2,
    borderTopRightRadius: radii.card / 2,
    borderBottomRightRadius: radii.card / 2,
    backgroundColor: colors.accentTint,
  },
});
