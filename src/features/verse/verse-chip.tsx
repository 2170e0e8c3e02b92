import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import type { VerseRef } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';

import { PassageSheet } from './passage-sheet';

interface VerseChipProps {
  verseRef: VerseRef;
  hasIcon?: boolean;
}

/** A reference that opens its passage in a sheet. */
export function VerseChip({ verseRef, hasIcon = true }: VerseChipProps): ReactElement {
  const { t } = useTranslation('verse');
  const [isOpen, setIsOpen] = useState(false);
  const reference = formatVerseRef(verseRef);
  return (
    <View style={styles.chip}>
      <Chip
        label={reference}
        aria-label={t('read', { reference })}
        icon={hasIcon ? 'book-outline' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PassageSheet verseRef={verseRef} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

interface VerseChipListProps {
  verseRefs: VerseRef[];
  hasIcon?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VerseChipList({ verseRefs, hasIcon, style }: VerseChipListProps): ReactElement {
  return (
    <ChipGroup style={style}>
      {verseRefs.map((verseRef) => (
        <VerseChip key={formatVerseRef(verseRef)} verseRef={verseRef} hasIcon={hasIcon} />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
