import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import type { LimitCode } from '@/features/sync/study-data-rules';
import { useErrorMessage } from '@/services/api/use-error-message';

import { FallbackScreen } from './fallback-screen';

interface RecordLimitGuardProps {
  /** Read at mount only: a limit that is reached later must not unmount an open form. */
  isBlocked: boolean;
  title: string;
  limitCode: LimitCode;
  children: ReactNode;
}

/** States the account's record limit in place of a form that could not be saved. */
export function RecordLimitGuard({
  isBlocked,
  title,
  limitCode,
  children,
}: RecordLimitGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const [wasBlockedAtMount] = useState(isBlocked);
  if (!wasBlockedAtMount) return children;
  return (
    <FallbackScreen>
      <EmptyState
        icon="file-tray-full-outline"
        title={title}
        message={getErrorMessage(limitCode)}
        action={{ label: t('done'), onPress: () => navigation.goBack() }}
      />
    </FallbackScreen>
  );
}
