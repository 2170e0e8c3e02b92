import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Figure } from '@/dataset/types';
import { formatYear } from '@/i18n/format-year';
import { colors, layout, spacing } from '@/theme';

import { LANE_HEIGHT, type EraLayout, type EraSection } from './era-layout';
import { FigureMarker, MarkerStem } from './figure-marker';

interface EraPanelProps {
  eraLayout: EraLayout;
  /** The font scale, by which every size of the layout is multiplied. */
  scale: number;
  onFigurePress: (figure: Figure) => void;
}

const AXIS_HEIGHT = 28;

export const EraPanel = memo(function EraPanel({
  eraLayout,
  scale,
  onFigurePress,
}: EraPanelProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { era, width, sections } = eraLayout;
  const years = era.isDated
    ? t('eraYears', { start: formatYear(era.startYear), end: formatYear(era.endYear) })
    : t('undatedEra');
  return (
    <View style={[{ width: width * scale }, era.order % 2 === 0 && styles.alternateEra]}>
      <View accessible role="heading" style={styles.heading}>
        <AppText variant="heading" numberOfLines={1}>
          {era.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {years}
        </AppText>
      </View>
      <View style={styles.sections}>
        {sections.map((section) => (
          <View key={String(section.isDated)} style={{ width: section.width * scale }}>
            <SectionAxis section={section} scale={scale} />
            <SectionMarkers section={section} scale={scale} onFigurePress={onFigurePress} />
          </View>
        ))}
      </View>
    </View>
  );
});

interface SectionProps {
  section: EraSection;
  scale: number;
}

function SectionAxis({ section, scale }: SectionProps): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <View
      style={[styles.axis, { height: AXIS_HEIGHT * scale }, section.isDated && styles.datedAxis]}
    >
      {!section.isDated && (
        <AppText variant="caption" color="textMuted" style={styles.undatedLabel}>
          {t('undatedAxis')}
        </AppText>
      )}
      {section.ticks.map(({ year, x }) => (
        <View key={year} aria-hidden style={[styles.tick, { left: x * scale }]}>
          <AppText variant="captionStrong" color="accent">
            {formatYear(year)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Each section scrolls down by itself, because only the most crowded years exceed the screen. */
function SectionMarkers({
  section: { markers },
  scale,
  onFigurePress,
}: SectionProps & Pick<EraPanelProps, 'onFigurePress'>): ReactElement {
  const laneCount = Math.max(...markers.map(({ laneIndex }) => laneIndex)) + 1;
  return (
    <ScrollView
      directionalLockEnabled
      nestedScrollEnabled
      alwaysBounceVertical={false}
      contentContainerStyle={{ height: laneCount * LANE_HEIGHT * scale + spacing.xl }}
    >
      {markers.map((marker) => (
        <MarkerStem key={marker.figure.id} marker={marker} scale={scale} />
      ))}
      {markers.map((marker) => (
        <FigureMarker
          key={marker.figure.id}
          marker={marker}
          scale={scale}
          onPress={onFigurePress}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  alternateEra: { backgroundColor: colors.surfaceLow },
  heading: { paddingHorizontal: layout.screenPadding, paddingVertical: spacing.sm },
  sections: { flex: 1, flexDirection: 'row' },
  axis: { justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: colors.border },
  datedAxis: { borderBottomColor: colors.accent },
  undatedLabel: { paddingLeft: layout.screenPadding },
  tick: {
    position: 'absolute',
    bottom: 0,
    paddingLeft: 6,
    paddingBottom: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.accent,
  },
});
