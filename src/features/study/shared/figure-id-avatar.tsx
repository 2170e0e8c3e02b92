import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureAvatar } from '@/components/figure-avatar';
import { Icon } from '@/components/icon';
import { findFigure } from '@/dataset/dataset';
import { colors, radii } from '@/theme';

interface FigureIdAvatarProps {
  figureId: string;
  size: number;
}

/** The avatar of `figureId`, or a question mark when this dataset version lacks that figure. */
export function FigureIdAvatar({ figureId, size }: FigureIdAvatarProps): ReactElement {
  const figure = findFigure(figureId);
  if (figure !== undefined) return <FigureAvatar figure={figure} size={size} />;
  return (
    <View style={[styles.unknown, { width: size, height: size }]}>
      <Icon name="help" size={size / 2} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  unknown: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceLow,
  },
});
