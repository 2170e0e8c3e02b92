import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, fonts } from '@/theme';

import { getOversampledStyle, oversampleLength } from './oversampling';

const DIAMETER = 22;

/** A path figure's number, over the top left corner of its node. */
export function StepBadge({ stepNumber }: { stepNumber: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <Text allowFontScaling={false} style={styles.number}>
        {stepNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...getOversampledStyle(DIAMETER, DIAMETER),
    marginLeft: -8,
    marginTop: -8,
    borderRadius: oversampleLength(DIAMETER / 2),
    backgroundColor: colors.accent,
  },
  number: {
    color: colors.onAccent,
    fontFamily: fonts.sansSemiBold,
    fontSize: oversampleLength(11),
  },
});
