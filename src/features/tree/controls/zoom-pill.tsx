import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { colors, layout, radii, type ColorName } from '@/theme';

import { isOverviewZoom, MAX_ZOOM, MIN_ZOOM } from '../viewport/viewport';

import { floatingStyles } from './floating-styles';

const ZOOM_FACTOR = 1.5;

interface ZoomPillProps {
  zoom: number;
  onZoomBy: (factor: number) => void;
  onToggleOverview: () => void;
}

export function ZoomPill({ zoom, onZoomBy, onToggleOverview }: ZoomPillProps): ReactElement {
  const { t } = useTranslation('tree');
  const isOverview = isOverviewZoom(zoom);
  return (
    <View style={[floatingStyles.control, styles.pill]}>
      <ZoomButton
        icon="add"
        aria-label={t('zoom.in')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomBy(ZOOM_FACTOR)}
      />
      <ZoomButton
        icon="remove"
        aria-label={t('zoom.out')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoomBy(1 / ZOOM_FACTOR)}
      />
      <ZoomButton
        icon={isOverview ? 'locate-outline' : 'scan-outline'}
        color="accent"
        aria-label={isOverview ? t('zoom.readable') : t('zoom.overview')}
        onPress={onToggleOverview}
      />
    </View>
  );
}

interface ZoomButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
}

function ZoomButton({ icon, color, ...touchableProps }: ZoomButtonProps): ReactElement {
  return (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      <View style={styles.circle}>
        <Icon name={icon} size={19} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', borderColor: colors.accentBorder },
  touchTarget: { width: layout.minTouchSize, height: layout.minTouchSize, padding: 5 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
});
