import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/components/use-announcement';
import { useErrorMessage } from '@/services/api/use-error-message';

import { useEntitlement } from './entitlement-context';
import { selectIsConfirming } from './entitlement-store';
import type { PurchaseOutcome } from './run-purchase';

const APPEARANCES = {
  confirming: { severity: 'info', icon: 'time-outline' },
  alreadyOwned: { severity: 'success', icon: 'checkmark-circle-outline' },
  notCompleted: { severity: 'error', icon: 'card-outline' },
  nothingToRestore: { severity: 'info', icon: 'search-outline' },
  storeUnavailable: { severity: 'info', icon: 'storefront-outline' },
} as const;

/** Explains an unconfirmed or rejected receipt, and otherwise `outcome`. */
export function PurchaseNotice({ outcome }: { outcome?: PurchaseOutcome }): ReactElement | null {
  const { t } = useTranslation('purchase');
  const getErrorMessage = useErrorMessage();
  const isConfirming = useEntitlement(selectIsConfirming);
  const rejectionCode = useEntitlement((state) => state.rejectionCode);

  if (outcome?.type === 'alreadyOwned') return <StatusNotice status="alreadyOwned" />;
  if (isConfirming) return <StatusNotice status="confirming" />;
  if (rejectionCode !== null) {
    return (
      <Notice
        severity="error"
        title={t('notice.rejected.title')}
        message={getErrorMessage(rejectionCode)}
      />
    );
  }
  if (outcome === undefined || outcome.type === 'submitted') return null;
  if (outcome.type === 'serverError') {
    return (
      <Notice
        severity="error"
        title={t('notice.serverError.title')}
        message={getErrorMessage(outcome.code)}
      />
    );
  }
  return <StatusNotice status={outcome.type} />;
}

function StatusNotice({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useTranslation('purchase');
  const { severity, icon } = APPEARANCES[status];
  const title = t(`notice.${status}.title`);
  // Notice announces errors itself.
  useAnnouncement(severity === 'error' ? undefined : title);
  return (
    <Notice severity={severity} icon={icon} title={title} message={t(`notice.${status}.message`)} />
  );
}
