import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, applyOpacity } from '@/theme';

import { treeLayout } from '../tree-layout';

/** Covers a tablet's canvas beside the tree at the smallest zoom. */
const OVERHANG = 3000;

/** Tints every second era. */
export const EraBands = memo(function EraBands(): ReactElement[] {
  return treeLayout.eraBands
    .filter((_band, index) => index % 2 === 1)
    .map(({ eraId, top, bottom }) => (
      <View key={eraId} style={[styles.band, { top, height: bottom - top }]} />
    ));
});

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: -OVERHANG,
    right: -OVERHANG,
    backgroundColor: applyOpacity(colors.surface, 0.3),
  },
});
