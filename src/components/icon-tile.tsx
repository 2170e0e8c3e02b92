import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, applyOpacity } from '@/theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  color?: 'accent' | 'error' | 'success';
}

export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(colors[color], 0.12) }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
