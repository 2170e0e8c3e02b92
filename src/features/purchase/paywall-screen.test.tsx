import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/fake-account-routes';
import { advanceTime, completeSignIn, pressButton } from '../../../test/account-actions';
import { renderApp } from '../../../test/render-app';
import {
  createSignedInServices,
  createSignedOutServices,
  type AccountTestServices,
} from '../../../test/signed-in-services';

const BUY_LABEL = 'Unlock for $9.99';

jest.useFakeTimers();

/** Opens the Paywall with a deferred action that opens the translation choice. */
async function openPaywall(services: AccountTestServices) {
  const buy = jest.spyOn(services.billing, 'buy');
  await renderApp({ tab: 'Account', services });
  await pressButton(/^Bible translation/);
  return { ...services, buy };
}

function queryActionResult() {
  return screen.queryByRole('radio', { name: /King James Version/ });
}

it('names the locked figure in the headline', async () => {
  await renderApp({
    route: { name: 'Paywall', params: { feature: 'figures', figureId: 'elijah' } },
  });
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Meet Elijah, and everyone else' })).toBeOnTheScreen();
});

it('disables buying until the store has named its price', async () => {
  const services = createSignedOutServices();
  jest.spyOn(services.billing, 'getProduct').mockReturnValue(new Promise(() => {}));

  await openPaywall(services);

  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
});

describe('buying', () => {
  it('completes the action that opened the Paywall', async () => {
    await openPaywall(await createSignedInServices());

    await pressButton(BUY_LABEL);

    expect(queryActionResult()).toBeOnTheScreen();
  });

  it('removes the Paywall from the history', async () => {
    await openPaywall(await createSignedInServices());
    await pressButton(BUY_LABEL);

    await pressButton('Back');

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  it('continues after a sign-in without a second tap', async () => {
    const { buy } = await openPaywall(createSignedOutServices());

    await pressButton(BUY_LABEL);
    await completeSignIn();

    expect(buy).toHaveBeenCalledTimes(1);
    expect(queryActionResult()).toBeOnTheScreen();
  });

  it('completes one purchase for a double tap', async () => {
    const { buy } = await openPaywall(await createSignedInServices());

    fireEvent.press(screen.getByRole('button', { name: BUY_LABEL }));
    await pressButton(BUY_LABEL);

    expect(buy).toHaveBeenCalledTimes(1);
    expect(queryActionResult()).toBeOnTheScreen();
  });

  it('opens the store once for a double tap that is then canceled', async () => {
    const { buy, billing } = await openPaywall(await createSignedInServices());
    billing.setBehavior('cancel');

    fireEvent.press(screen.getByRole('button', { name: BUY_LABEL }));
    await pressButton(BUY_LABEL);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('charges nothing when the sign-in is closed', async () => {
    const { buy } = await openPaywall(createSignedOutServices());

    await pressButton(BUY_LABEL);
    await pressButton('Close');

    expect(buy).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('does not charge an account that already owns Scholar', async () => {
    const { buy } = await openPaywall(createSignedOutServices({ hasPremium: true }));

    await pressButton(BUY_LABEL);
    await completeSignIn();
    expect(screen.getByText('You already own Scholar')).toBeOnTheScreen();
    await pressButton('Continue');

    expect(buy).not.toHaveBeenCalled();
    expect(queryActionResult()).toBeOnTheScreen();
  });

  it('does not charge while the server cannot tell what the account owns', async () => {
    const { buy, network } = await openPaywall(await createSignedInServices());
    network.setOnline(false);

    await pressButton(BUY_LABEL);

    expect(buy).not.toHaveBeenCalled();
    expect(screen.getByText('We couldn’t check your account')).toBeOnTheScreen();
  });

  it.each(['cancel', 'failure'] as const)('stays on the Paywall after a %s', async (behavior) => {
    const { billing } = await openPaywall(await createSignedInServices());
    billing.setBehavior(behavior);

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Payment not completed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('shows why the server rejected the receipt', async () => {
    const { network } = await openPaywall(await createSignedInServices());
    network.addRoute('POST', '/entitlements/verify', () =>
      createErrorResponse(409, 'receipt_already_claimed'),
    );

    await pressButton(BUY_LABEL);

    expect(screen.getByText(/^This purchase belongs to another account/)).toBeOnTheScreen();
  });
});

describe('a payment that the server has not confirmed', () => {
  async function payAndLoseConnection() {
    const { buy, network } = await openPaywall(await createSignedInServices());
    buy.mockImplementation(async () => {
      network.setOnline(false);
      return { outcome: 'purchased', receipt: { billingProvider: 'dev', receipt: 'success:1' } };
    });
    await pressButton(BUY_LABEL);
    return network;
  }

  it('is shown as confirming, with no way to pay again', async () => {
    await payAndLoseConnection();

    expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();
    expect(screen.queryByText('Payment not completed')).toBeNull();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  it('completes the action on reconnect', async () => {
    const network = await payAndLoseConnection();

    network.setOnline(true);
    await advanceTime();
    await advanceTime();

    expect(queryActionResult()).toBeOnTheScreen();
  });

  it('unlocks without the action after the Paywall was closed', async () => {
    const network = await payAndLoseConnection();
    await pressButton('Close');

    network.setOnline(true);
    await advanceTime();

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(queryActionResult()).toBeNull();
  });
});

describe('restoring', () => {
  it('asks the server before the store', async () => {
    const { billing } = await openPaywall(createSignedOutServices({ hasPremium: true }));
    const restore = jest.spyOn(billing, 'restore');

    await pressButton('Restore purchase');
    await completeSignIn();

    expect(restore).not.toHaveBeenCalled();
    expect(queryActionResult()).toBeOnTheScreen();
  });

  it('submits a receipt that the store holds', async () => {
    const { billing } = await openPaywall(await createSignedInServices());
    await billing.buy();

    await pressButton('Restore purchase');

    expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall(await createSignedInServices());

    await pressButton('Restore purchase');

    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });
});

describe('an unavailable store', () => {
  async function openPaywallWithoutStore() {
    const services = createSignedOutServices({ hasPremium: true });
    services.billing.setBehavior('unavailable');
    return openPaywall(services);
  }

  it('is explained, with no price', async () => {
    await openPaywallWithoutStore();

    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  it('shows its price after a retry', async () => {
    const { billing } = await openPaywallWithoutStore();
    billing.setBehavior('success');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('does not prevent restoring from the server', async () => {
    await openPaywallWithoutStore();

    await pressButton('Restore purchase');
    await completeSignIn();

    expect(queryActionResult()).toBeOnTheScreen();
  });
});
