import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import type { IconName } from './icon';

interface LockedStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  onUnlock: () => void;
}

/** Replaces premium content for a user without an entitlement. */
export function LockedState({
  icon = 'lock-closed-outline',
  onUnlock,
  ...textProps
}: LockedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...textProps}
      icon={icon}
      action={{ label: t('unlock'), icon: 'lock-open-outline', onPress: onUnlock }}
    />
  );
}
