import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '@/theme';

import type { NameCell } from './comparison-rows';
import type { SectionKind } from './comparison-sections';
import { NameCard } from './name-card';

/** Both are narrow so that the longest name and its verse share one line at 320 pt. */
export const COLUMN_GAP = spacing.sm;
export const LIST_PADDING = spacing.md;

const LINE_WIDTH = 2;
const ROW_PADDING = 6;

interface NamesRowProps {
  matthew: NameCell | undefined;
  luke: NameCell | undefined;
  sectionKind: SectionKind;
}

/** A name from each list. A gold bar joins the two when they are the same person. */
export function NamesRow({ matthew, luke, sectionKind }: NamesRowProps): ReactElement {
  const isShared = sectionKind === 'shared';
  return (
    <View style={styles.row}>
      <Column cell={matthew} isShared={isShared} hasLine={sectionKind !== 'lukeOnly'} />
      <View style={[styles.gap, isShared && styles.bar]} />
      <Column cell={luke} isShared={isShared} hasLine />
    </View>
  );
}

interface ColumnProps {
  cell: NameCell | undefined;
  isShared: boolean;
  hasLine: boolean;
}

function Column({ cell, isShared, hasLine }: ColumnProps): ReactElement {
  return (
    <View style={styles.column}>
      {hasLine && <View style={[styles.line, isShared && styles.bar]} />}
      {cell && <NameCard cell={cell} isShared={isShared} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, paddingVertical: ROW_PADDING },
  gap: { width: COLUMN_GAP, height: LINE_WIDTH, marginTop: ROW_PADDING + layout.minTouchSize / 2 },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    left: '50%',
    marginLeft: -LINE_WIDTH / 2,
    backgroundColor: colors.edge,
  },
  bar: { backgroundColor: colors.accent },
});
