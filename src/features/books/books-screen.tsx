import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowSeparator } from '@/components/row-separator';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { TabHeader } from '@/components/tab-header';
import { dataset } from '@/dataset/dataset';
import type { Book } from '@/dataset/types';
import { layout, spacing } from '@/theme';

import { BookRow } from './book-row';

type Testament = Book['testament'];

const TESTAMENTS: Testament[] = ['old', 'new'];
const VIEWABILITY = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

function getFirstBookIndex(testament: Testament): number {
  return dataset.books.findIndex((book) => book.testament === testament);
}

/** One list of all 66 books. The segmented control follows the scroll and jumps to a testament. */
export function BooksScreen(): ReactElement {
  const { t } = useTranslation('books');
  const listRef = useRef<FlashListRef<Book>>(null);
  const [visibleTestament, setVisibleTestament] = useState<Testament>('old');

  return (
    <Screen isTab>
      <TabHeader title={t('title')} />
      <SegmentedControl
        options={TESTAMENTS.map((value) => ({ value, label: t(`testament.${value}`) }))}
        selectedValue={visibleTestament}
        onSelect={(testament) =>
          void listRef.current?.scrollToIndex({ index: getFirstBookIndex(testament) })
        }
      />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={dataset.books}
          keyExtractor={(book) => book.id}
          renderItem={({ item: book, index }) => (
            <>
              {index === getFirstBookIndex(book.testament) && (
                <SectionLabel>{t(`testament.${book.testament}`)}</SectionLabel>
              )}
              <BookRow book={book} />
            </>
          )}
          ItemSeparatorComponent={RowSeparator}
          contentContainerStyle={styles.content}
          viewabilityConfig={VIEWABILITY}
          onViewableItemsChanged={({ viewableItems: [first] }) => {
            if (first) setVisibleTestament(first.item.testament);
          }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: spacing.xs },
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
});
