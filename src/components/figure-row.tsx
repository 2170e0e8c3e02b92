import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Figure } from '@/dataset/types';

import { AppText } from './app-text';
import { cardStyles } from './card-styles';
import { FigureAvatar } from './figure-avatar';
import { FigureName } from './figure-name';
import { Icon } from './icon';
import { LockBadge, useLockableLabel } from './lock-badge';
import { Touchable, type TouchableProps } from './touchable';

interface FigureRowProps extends Omit<TouchableProps, 'children'> {
  figure: Figure;
  isLocked?: boolean;
  /** Replaces the chevron. It must not be interactive. */
  accessory?: ReactNode;
}

/** A list row with a figure's name, disambiguator and meaning. */
export function FigureRow({
  figure,
  isLocked = false,
  accessory = <Icon name="chevron-forward" size={18} color="textMuted" />,
  style,
  ...touchableProps
}: FigureRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, disambiguator, meaning } = figure;
  const label = useLockableLabel(t('figureLabel', { name, disambiguator, meaning }), isLocked);
  return (
    <Touchable aria-label={label} style={[cardStyles.row, style]} {...touchableProps}>
      <FigureAvatar figure={figure} />
      <View style={cardStyles.rowText}>
        <FigureName figure={figure} />
        <AppText variant="meaning" color="accent">
          {meaning}
        </AppText>
      </View>
      {isLocked && <LockBadge />}
      {accessory}
    </Touchable>
  );
}
