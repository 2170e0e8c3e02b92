import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { useToast } from '@/components/toast';
import { useSyncActions } from '@/features/sync/use-sync-status';
import { colors } from '@/theme';

import { useSessionStore } from './session-context';
import type { Session } from './session-store';

/** Signs out after one sync attempt, and asks first when edits remain unsent. */
export function SignOutRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const sessionStore = useSessionStore();
  const { syncAndCountUnsent } = useSyncActions();
  const [unsentCount, setUnsentCount] = useState(0);

  const showFailure = (): void => showToast({ message: t('signOut.failed'), isError: true });
  const finalSync = useMutation({ mutationFn: syncAndCountUnsent, onError: showFailure });

  function signOut(): void {
    setUnsentCount(0);
    sessionStore.signOut(session).catch(showFailure);
  }

  function requestSignOut(): void {
    finalSync.mutate(undefined, {
      onSuccess: (count) => (count === 0 ? signOut() : setUnsentCount(count)),
    });
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('signOut.action')}
        subtitle={finalSync.isPending ? t('signOut.syncing') : undefined}
        accessory={finalSync.isPending && <ActivityIndicator color={colors.accent} aria-hidden />}
        disabled={finalSync.isPending}
        onPress={requestSignOut}
      />
      {unsentCount > 0 && (
        <ConfirmDialog
          title={t('signOut.unsentTitle', { count: unsentCount })}
          message={t('signOut.unsentMessage', { email: session.email })}
          confirmLabel={t('signOut.confirm')}
          cancelLabel={t('signOut.cancel')}
          onConfirm={signOut}
          onCancel={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
