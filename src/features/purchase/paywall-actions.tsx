import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

import { useEntitlement, useEntitlementStore } from './entitlement-context';
import { selectIsConfirming } from './entitlement-store';
import { PurchaseNotice } from './purchase-notice';
import { useProduct } from './use-product';
import type { PurchaseFlow } from './use-purchase-flow';

/** The notice and the buttons of the Paywall while the account has no premium. */
export function PaywallActions({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation(['purchase', 'common']);
  const product = useProduct();
  const entitlement = useEntitlementStore();
  const isConfirming = useEntitlement(selectIsConfirming);
  const refresh = useMutation({ mutationFn: () => entitlement.refresh() });

  if (isConfirming) {
    return (
      <>
        <PurchaseNotice />
        <Button
          label={t('checkAgain')}
          variant="outline"
          isLoading={flow.isRunning || refresh.isPending}
          onPress={() => refresh.mutate()}
        />
      </>
    );
  }

  return (
    <>
      <PurchaseNotice
        outcome={flow.outcome ?? (product.isError ? { type: 'storeUnavailable' } : undefined)}
      />
      {product.isError ? (
        <Button
          label={t('common:retry')}
          icon="refresh"
          variant="outline"
          disabled={flow.isRunning}
          isLoading={product.isFetching}
          onPress={() => {
            flow.reset();
            void product.refetch();
          }}
        />
      ) : (
        <Button
          label={product.data ? t('buy', { price: product.data.displayPrice }) : t('loadingPrice')}
          disabled={flow.isRunning}
          isLoading={product.isPending || (flow.isRunning && flow.intent === 'buy')}
          onPress={() => flow.start('buy')}
        />
      )}
      <Button
        label={t('restore')}
        variant="text"
        disabled={flow.isRunning}
        isLoading={flow.isRunning && flow.intent === 'restore'}
        onPress={() => flow.start('restore')}
      />
    </>
  );
}
