import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { cardStyles } from './card-styles';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { LockBadge, useLockableLabel } from './lock-badge';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLocked?: boolean;
  /** Replaces the chevron. It must not be interactive. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  isLocked = false,
  accessory = <Icon name="chevron-forward" size={18} color="textMuted" />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const label = useLockableLabel(subtitle ? `${title}, ${subtitle}` : title, isLocked);
  return (
    <Touchable aria-label={label} style={[cardStyles.row, style]} {...touchableProps}>
      {icon && <IconTile icon={icon} color={isDestructive ? 'error' : 'accent'} />}
      <View style={cardStyles.rowText}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {isLocked && <LockBadge />}
      {accessory}
    </Touchable>
  );
}
