import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { JumpBar } from '@/components/jump-bar';
import { dataset } from '@/dataset/dataset';
import { playSelectionHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { ColumnHeadings, GroupHeading, SectionHeading } from './comparison-headings';
import { buildComparisonRows, type ComparisonRow } from './comparison-rows';
import { LIST_PADDING, NamesRow } from './names-row';
import { NoteCard } from './note-card';
import { getSectionText } from './section-text';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 30, minimumViewTime: 50 };

const rows = buildComparisonRows(dataset.genealogies);
const sections = rows.filter(({ type }) => type === 'section').map(({ section }) => section);

function renderRow({ item: row }: { item: ComparisonRow }): ReactElement {
  const { kind } = row.section;
  switch (row.type) {
    case 'section':
      return <SectionHeading kind={kind} text={getSectionText(row.section, sections)} />;
    case 'group':
      return <GroupHeading group={row.group} groupNumber={row.groupNumber} />;
    case 'names':
      return <NamesRow matthew={row.matthew} luke={row.luke} sectionKind={kind} />;
    case 'note':
      return <NoteCard note={row.note} />;
  }
}

export function ComparisonList(): ReactElement {
  const listRef = useRef<FlashListRef<ComparisonRow>>(null);
  const [sectionIndex, setSectionIndex] = useState(0);

  const selectVisibleSection = useCallback(
    ({ viewableItems: [firstRow] }: { viewableItems: ViewToken<ComparisonRow>[] }): void => {
      if (firstRow) setSectionIndex(sections.indexOf(firstRow.item.section));
    },
    [],
  );

  const jumpToSection = (index: number): void => {
    playSelectionHaptic();
    setSectionIndex(index);
    const rowIndex = rows.findIndex(({ section }) => section === sections[index]);
    void listRef.current?.scrollToIndex({ index: rowIndex, animated: false });
  };

  return (
    <>
      <JumpBar
        labels={sections.map((section) => getSectionText(section, sections).label)}
        selectedIndex={sectionIndex}
        onSelect={jumpToSection}
      />
      <ColumnHeadings />
      <FlashList
        ref={listRef}
        testID="genealogy-list"
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={selectVisibleSection}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: spacing.xl },
});
