import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/icon';
import { hasNamesake } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { colors, fonts } from '@/theme';

import { treeLayout } from '../tree-layout';

import { getOversampledStyle, oversample } from './oversampling';

interface NodeLabelProps {
  figure: Figure;
  isLocked: boolean;
}

/** The name, above a namesake's disambiguator or an unlocked figure's meaning. */
export const NodeLabel = memo(function NodeLabel({
  figure,
  isLocked,
}: NodeLabelProps): ReactElement {
  const isNamesake = hasNamesake(figure);
  return (
    <View style={styles.label}>
      {isLocked && (
        <View style={styles.icons}>
          <Icon name="person" size={oversample(13)} color="edge" />
          <Icon name="lock-closed" size={oversample(10)} color="accent" />
        </View>
      )}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.name, isLocked && styles.lockedName]}
      >
        {figure.name}
      </Text>
      {(isNamesake || !isLocked) && (
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.subtitle, isLocked && styles.lockedText]}
        >
          {isNamesake ? figure.disambiguator : figure.shortMeaning}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    ...getOversampledStyle(treeLayout.nodeWidth, treeLayout.nodeHeight),
    paddingHorizontal: oversample(3),
  },
  icons: { flexDirection: 'row', alignItems: 'center', gap: oversample(4) },
  name: {
    color: colors.textPrimary,
    fontFamily: fonts.serifBold,
    fontSize: oversample(17),
    lineHeight: oversample(22),
  },
  lockedName: { color: colors.textMuted, fontSize: oversample(15), lineHeight: oversample(20) },
  subtitle: {
    color: colors.textSecondary,
    fontFamily: fonts.sans,
    fontSize: oversample(10.5),
    lineHeight: oversample(14),
    textAlign: 'center',
  },
  lockedText: { color: colors.textMuted },
});
