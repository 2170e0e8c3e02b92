import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { colors, layout, radii, spacing, applyOpacity } from '@/theme';

import { lastYear, type Life } from './lives';

const AXIS_YEARS = [0, 500, 1000, 1500, 2000];
/** Chart labels share fixed columns, so they scale less than other text. */
const MAX_FONT_MULTIPLIER = 1.2;

const BAR_COLORS = {
  selected: colors.accent,
  alive: colors.male,
  other: applyOpacity(colors.edge, 0.55),
};

function toPercentage(yearCount: number): `${number}%` {
  return `${(yearCount / lastYear) * 100}%`;
}

export function LifeAxis(): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <View aria-hidden style={[styles.row, styles.axis]}>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        style={[styles.name, styles.axisText]}
      >
        {t('lifespans.axisTitle')}
      </AppText>
      <View style={styles.track}>
        {AXIS_YEARS.map((year) => (
          <AppText
            key={year}
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
            style={[styles.axisText, styles.tick, { left: toPercentage(year) }]}
          >
            {year}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface LifeRowProps {
  life: Life;
  emphasis: keyof typeof BAR_COLORS;
  /** The birth year of the selected figure, drawn as a vertical line through every row. */
  markedYear: number;
  onPress: () => void;
}

export function LifeRow({ life, emphasis, markedYear, onPress }: LifeRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { figure, birthYear, endYear, yearsLived } = life;
  const isInRightHalf = birthYear > lastYear / 2;
  const agePosition = isInRightHalf
    ? { right: toPercentage(lastYear - birthYear) }
    : { left: toPercentage(endYear) };
  return (
    <Touchable
      aria-label={t('lifespans.rowLabel', { name: figure.name, count: yearsLived })}
      aria-expanded={emphasis === 'selected'}
      style={styles.row}
      onPress={onPress}
    >
      <AppText
        variant="name"
        color={emphasis === 'selected' ? 'accent' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        style={styles.name}
      >
        {figure.name}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              left: toPercentage(birthYear),
              width: toPercentage(yearsLived),
              backgroundColor: BAR_COLORS[emphasis],
            },
          ]}
        />
        <View style={[styles.markedYear, { left: toPercentage(markedYear) }]} />
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          style={[styles.age, agePosition]}
        >
          {yearsLived}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: layout.screenPadding,
  },
  name: { width: 104, fontSize: 17 },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  bar: { position: 'absolute', height: 18, borderRadius: radii.card / 2 },
  markedYear: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1.5,
    backgroundColor: colors.accent,
  },
  age: {
    position: 'absolute',
    marginHorizontal: 4,
    paddingHorizontal: 2,
    backgroundColor: colors.background,
  },
  axis: {
    minHeight: 28,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  axisText: { fontSize: 11, lineHeight: 16 },
  tick: {
    position: 'absolute',
    bottom: 0,
    paddingLeft: 3,
    paddingBottom: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.edge,
  },
});
