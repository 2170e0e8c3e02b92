import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { Figure } from '@/dataset/types';
import { formatApproximateYear } from '@/i18n/format-year';
import { radii, sexColors, spacing, applyOpacity } from '@/theme';

import { LANE_HEIGHT, MARKER_HEIGHT, MARKER_WIDTH, type Marker } from './era-layout';

interface MarkerProps {
  marker: Marker;
  scale: number;
}

function getMarkerTop({ laneIndex }: Marker, scale: number): number {
  return spacing.md + laneIndex * LANE_HEIGHT * scale;
}

/** The line from the axis down to a marker. */
export function MarkerStem({ marker, scale }: MarkerProps): ReactElement {
  const backgroundColor = applyOpacity(sexColors[marker.figure.sex].border, 0.35);
  return (
    <View
      style={[
        styles.stem,
        { left: marker.x * scale, height: getMarkerTop(marker, scale), backgroundColor },
      ]}
    />
  );
}

export function FigureMarker({
  marker,
  scale,
  onPress,
}: MarkerProps & { onPress: (figure: Figure) => void }): ReactElement {
  const { t } = useTranslation('timeline');
  const { figure } = marker;
  const { name, disambiguator, approxYear } = figure;
  const date = approxYear === null ? t('undated') : formatApproximateYear(approxYear);
  const { border, gradient } = sexColors[figure.sex];
  return (
    <Touchable
      testID="timeline-marker"
      aria-label={t('markerLabel', { name, disambiguator, date })}
      style={[
        styles.marker,
        {
          left: marker.x * scale,
          top: getMarkerTop(marker, scale),
          width: MARKER_WIDTH * scale,
          height: MARKER_HEIGHT * scale,
          borderLeftColor: border,
          backgroundColor: gradient[0],
        },
      ]}
      onPress={() => onPress(figure)}
    >
      <View style={styles.firstLine}>
        <AppText variant="name" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant="captionStrong"
          color={approxYear === null ? 'textSecondary' : 'accent'}
          style={styles.smallText}
        >
          {date}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.smallText}>
        {disambiguator}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stem: { position: 'absolute', top: 0, width: 1 },
  marker: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 3,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  name: { flex: 1, fontSize: 17, lineHeight: 22 },
  smallText: { fontSize: 11, lineHeight: 15 },
});
