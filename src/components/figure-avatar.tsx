import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '@/dataset/types';
import { radii, sexColors } from '@/theme';

import { AppText } from './app-text';

interface FigureAvatarProps {
  figure: Figure;
  size?: number;
}

/** The figure's initial in a blue or rose ring. */
export function FigureAvatar({ figure, size = 40 }: FigureAvatarProps): ReactElement {
  const { border, gradient } = sexColors[figure.sex];
  return (
    <View
      aria-hidden
      style={[
        styles.ring,
        { width: size, height: size, borderColor: border, backgroundColor: gradient[0] },
      ]}
    >
      <AppText
        variant="name"
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.62 }}
      >
        {figure.name.charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.full,
  },
});
