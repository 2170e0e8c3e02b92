import { screen } from '@testing-library/react-native';

import type { ApiSchemas } from '@/services/api/api-types';

import { createErrorResponse, FAKE_SIGN_IN_CODE } from '../../../dev/fake-account-routes';
import { advanceTime, enterCode, pressButton, submitEmail } from '../../../test/account-actions';
import { renderApp } from '../../../test/render-app';
import { createSignedOutServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

async function renderSignIn() {
  const services = createSignedOutServices();
  await renderApp({ tab: 'Account', route: { name: 'SignIn' }, services });
  return services;
}

function createRateLimitResponse(retryAfterSeconds: number) {
  return {
    ...createErrorResponse(429, 'rate_limited'),
    headers: { 'retry-after': String(retryAfterSeconds) },
  };
}

describe('the email step', () => {
  it('refuses a malformed address without a request', async () => {
    const { network } = await renderSignIn();

    await submitEmail('ruth@example');

    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    const { network } = await renderSignIn();
    network.setOnline(false);

    await submitEmail();

    expect(screen.getByText(/^We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ruth@example.test')).toBeOnTheScreen();
  });

  it('reports a failed delivery', async () => {
    const { network } = await renderSignIn();
    network.addRoute('POST', '/auth/request-code', () =>
      createErrorResponse(502, 'mail_delivery_failed'),
    );

    await submitEmail();

    expect(screen.getByText(/^We couldn’t send the email/)).toBeOnTheScreen();
  });

  it.each([
    [20, 'a minute'],
    [700, '12 minutes'],
    [30_000, '9 hours'],
  ])('states a Retry-After of %i seconds as %s', async (seconds, expectedDuration) => {
    const { network } = await renderSignIn();
    network.addRoute('POST', '/auth/request-code', () => createRateLimitResponse(seconds));

    await submitEmail();

    expect(screen.getByText(`Too many tries. Try again in ${expectedDuration}.`)).toBeOnTheScreen();
  });

  it('accepts an earlier code while code requests are rate-limited', async () => {
    const { network } = await renderSignIn();
    network.addRoute('POST', '/auth/request-code', () => createRateLimitResponse(700));
    await submitEmail();

    await pressButton('I already have a code');
    await enterCode(FAKE_SIGN_IN_CODE);

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in with a pasted code and a normalized address', async () => {
    await renderSignIn();
    await submitEmail(' Ruth@Example.test ');

    await enterCode('123 456');

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
    expect(screen.getByText('ruth@example.test')).toBeOnTheScreen();
  });

  it.each<[ApiSchemas['ErrorCode'], RegExp]>([
    ['code_incorrect', /^That code is not right/],
    ['code_expired', /^That code has expired/],
    ['code_attempts_exceeded', /^Too many tries with that code/],
  ])('explains %s and offers a new code at once', async (code, expectedMessage) => {
    const { network } = await renderSignIn();
    network.addRoute('POST', '/auth/verify', () => createErrorResponse(400, code));
    await submitEmail();

    await enterCode('000000');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('resubmits the same code after the server was unreachable', async () => {
    const { network } = await renderSignIn();
    await submitEmail();
    network.setOnline(false);
    await enterCode(FAKE_SIGN_IN_CODE);
    network.setOnline(true);

    await pressButton('Continue');

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  it('does not take the page of a captive portal for a session', async () => {
    const services = await renderSignIn();
    services.network.addRoute('POST', '/auth/verify', () => ({ status: 200, body: '<html>' }));
    await submitEmail();

    await enterCode(FAKE_SIGN_IN_CODE);

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('counts down to the next code request', async () => {
    await renderSignIn();
    await submitEmail();

    await advanceTime(21_000);

    expect(screen.getByText('Send a new code in 0:09')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('sends a new code after the countdown', async () => {
    const { network } = await renderSignIn();
    await submitEmail();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(screen.getByText(/^We sent a new code/)).toBeOnTheScreen();
    expect(network.requests.filter(({ path }) => path === '/auth/request-code')).toHaveLength(2);
  });

  it('returns to the email step with the address filled in', async () => {
    await renderSignIn();
    await submitEmail();

    await pressButton('Use a different email');

    expect(screen.getByDisplayValue('ruth@example.test')).toBeOnTheScreen();
  });
});
