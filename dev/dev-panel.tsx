import { NavigationContainerRefContext } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useSession } from '@/features/account/session-context';
import { useEntitlementStore, useHasPremium } from '@/features/purchase/entitlement-context';
import { PRODUCT_QUERY_KEY } from '@/features/purchase/use-product';
import { spacing } from '@/theme';

import type { FakeBillingService, FakeStoreBehavior } from './fake-billing-service';

const BEHAVIORS: { behavior: FakeStoreBehavior; label: string }[] = [
  { behavior: 'success', label: 'Success' },
  { behavior: 'cancel', label: 'Cancel' },
  { behavior: 'failure', label: 'Failure' },
  { behavior: 'unavailable', label: 'Store unavailable' },
];

function useCurrentRouteName(): string | undefined {
  const container = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();
  useEffect(
    () => container?.addListener('state', () => setRouteName(container.getCurrentRoute()?.name)),
    [container],
  );
  return routeName;
}

/** Controls the fake store. Its handle takes the free top corner of the Account tab and the Paywall. */
export function DevPanel({ billing }: { billing: FakeBillingService }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const routeName = useCurrentRouteName();
  const [isOpen, setIsOpen] = useState(false);
  if (routeName !== 'Account' && routeName !== 'Paywall') return null;

  return (
    <>
      <IconButton
        testID="dev-panel-handle"
        icon="flask-outline"
        label="Dev store"
        color="edge"
        style={[
          routeName === 'Account' ? styles.rightHandle : styles.leftHandle,
          { marginTop: top },
        ]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DevStoreSheet billing={billing} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface DevStoreSheetProps {
  billing: FakeBillingService;
  onClose: () => void;
}

function DevStoreSheet({ billing, onClose }: DevStoreSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const session = useSession((state) => state.session);
  const entitlement = useEntitlementStore();
  const hasPremium = useHasPremium();
  const selectedBehavior = useStore(billing.behavior);
  const refund = useMutation({
    mutationFn: async () => {
      await session?.http.post('/dev/refund');
      await entitlement.refresh();
    },
    onSuccess: onClose,
  });

  function selectBehavior(behavior: FakeStoreBehavior): void {
    billing.setBehavior(behavior);
    void queryClient.invalidateQueries({ queryKey: PRODUCT_QUERY_KEY });
    onClose();
  }

  return (
    <Sheet title="Dev store" onClose={onClose}>
      <View style={styles.content}>
        <AppText color="textSecondary">
          Choose how the next purchase ends. Nothing is charged.
        </AppText>
        <ChipGroup role="radiogroup">
          {BEHAVIORS.map(({ behavior, label }) => (
            <Chip
              key={behavior}
              role="radio"
              aria-checked={behavior === selectedBehavior}
              label={label}
              variant={behavior === selectedBehavior ? 'selected' : 'neutral'}
              onPress={() => selectBehavior(behavior)}
            />
          ))}
        </ChipGroup>
        {refund.isError && <Notice severity="error" message={refund.error.message} />}
        <Button
          label="Refund purchase"
          variant="outline"
          disabled={!hasPremium}
          isLoading={refund.isPending}
          onPress={() => refund.mutate()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  leftHandle: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  rightHandle: { position: 'absolute', top: spacing.sm, right: spacing.xs },
  content: { gap: spacing.md },
});
