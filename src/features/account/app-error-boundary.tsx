import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useServices } from '@/services/services-context';

/** Reports a rendering error and offers a restart, which mounts `children` again from storage. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen hasGradient>
      <EmptyState
        icon="warning-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
