import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { SectionLabel } from '@/components/section-label';
import { getBook } from '@/dataset/dataset';

export function BooksSection({ bookIds }: { bookIds: string[] }): ReactElement {
  const { t } = useTranslation('figure');
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('books')}</SectionLabel>
      <ChipGroup>
        {bookIds.map((bookId) => (
          <Chip
            key={bookId}
            label={getBook(bookId).name}
            variant="neutral"
            onPress={() => navigation.navigate('BookFigures', { bookId })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
