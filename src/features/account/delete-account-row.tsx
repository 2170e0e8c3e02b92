import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { toApiError } from '@/services/api/api-error';
import { useErrorMessage } from '@/services/api/use-error-message';

import { useSessionStore } from './session-context';
import type { Session } from './session-store';

export function DeleteAccountRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const sessionStore = useSessionStore();
  const hasPremium = useHasPremium();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => sessionStore.deleteAccount(session) });

  function cancelDeletion(): void {
    // A sent request cannot be recalled, so the dialog stays until its result is known.
    if (deletion.isPending) return;
    deletion.reset();
    setIsConfirming(false);
  }

  const purchaseMessage = hasPremium ? `\n\n${t('deletion.purchaseMessage')}` : '';
  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('deletion.action')}
        accessory={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('deletion.title')}
          message={t('deletion.message') + purchaseMessage}
          confirmLabel={t('deletion.confirm')}
          errorMessage={
            deletion.isError ? getErrorMessage(toApiError(deletion.error).code) : undefined
          }
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
