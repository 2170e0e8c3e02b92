import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/icon';
import { hasNamesake } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';
import { colors, fonts, padOverhang } from '@/theme';

import { treeLayout } from '../tree-layout';

import { getOversampledStyle, oversampleLength } from './oversampling';

const MAX_FULL_SIZE_NAME_LENGTH = 10;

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
  const isSmall = isLocked || figure.name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return (
    <View style={styles.label}>
      {isLocked && (
        <View style={styles.icons}>
          <Icon name="person" size={oversampleLength(13)} color="edge" />
          <Icon name="lock-closed" size={oversampleLength(10)} color="accent" />
        </View>
      )}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.name, isSmall && styles.smallName, isLocked && styles.lockedText]}
      >
        {padOverhang(figure.name)}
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
    paddingHorizontal: oversampleLength(3),
  },
  icons: { flexDirection: 'row', alignItems: 'center', gap: oversampleLength(4) },
  name: {
    color: colors.textPrimary,
    fontFamily: fonts.serifBold,
    fontSize: oversampleLength(17),
    lineHeight: oversampleLength(22),
  },
  smallName: { fontSize: oversampleLength(15), lineHeight: oversampleLength(20) },
  subtitle: {
    color: colors.textSecondary,
    fontFamily: fonts.sans,
    fontSize: oversampleLength(10.5),
    lineHeight: oversampleLength(14),
    textAlign: 'center',
  },
  lockedText: { color: colors.textMuted },
});
