import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { Icon, type IconName } from './icon';

/** A large icon in a gold ring, for the top of a screen or an empty state. */
export function Emblem({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.ring}>
      <Icon name={icon} size={34} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 24px 4px ${colors.accentTint}`,
  },
});
