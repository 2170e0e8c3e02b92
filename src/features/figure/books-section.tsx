import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { SectionLabel } from '@/components/section-label';
import { getBook } from '@/dataset/dataset';
import { spacing } from '@/theme';

export function BooksSection({ bookIds }: { bookIds: string[] }): ReactElement {
  const { t } = useTranslation('figure');
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('books')}</SectionLabel>
      <View style={styles.chips}>
        {bookIds.map((bookId) => (
          <Chip
            key={bookId}
            label={getBook(bookId).name}
            variant="neutral"
            onPress={() => navigation.navigate('BookFigures', { bookId })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
