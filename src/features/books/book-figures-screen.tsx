import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { ScreenProps } from '@/components/screen-props';
import { getBookFigures } from '@/dataset/book-figures';
import { getBook } from '@/dataset/dataset';
import { FigureList } from '@/features/figure/figure-list';

export function BookFiguresScreen({ route }: ScreenProps<'BookFigures'>): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const navigation = useNavigation();
  const { id, name } = getBook(route.params.bookId);
  const figures = getBookFigures(id);
  return (
    <Screen>
      <ScreenHeader title={name} />
      {figures.length === 0 ? (
        <EmptyState
          icon="book-outline"
          title={t('emptyTitle', { name })}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <FigureList title={t('common:figureCount', { count: figures.length })} figures={figures} />
      )}
    </Screen>
  );
}
