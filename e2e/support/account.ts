import { randomUUID } from 'node:crypto';

import { expect, type APIResponse, type Page } from '@playwright/test';

import { serializeCredentials, type Credentials } from '../../src/features/account/credentials';

import { SERVER_URL } from './environment';
import { getTab, openApp, openTab, tapButton } from './navigation';

/** The key under which the dev entry stores the session in a browser. */
const TOKEN_KEY = 'dev/token';

export function createEmail(): string {
  return `reader-${randomUUID().slice(0, 8)}@example.test`;
}

async function postToServer(
  page: Page,
  path: string,
  { data, token }: { data?: object; token?: string },
): Promise<APIResponse> {
  const headers = token === undefined ? undefined : { Authorization: `Bearer ${token}` };
  const response = await page.request.post(SERVER_URL + path, { data, headers });
  await expect(response).toBeOK();
  return response;
}

export async function readSignInCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${SERVER_URL}/dev/inbox`, { params: { email } });
  await expect(response).toBeOK();
  return (await response.json()).code;
}

/** Starts on the email step of the sign-in screen and ends on its code step. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tapButton(page, 'Send code');
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Completes the sign-in screen, which must be open. */
export async function completeSignIn(page: Page, email = createEmail()): Promise<string> {
  await submitEmail(page, email);
  await enterCode(page, await readSignInCode(page, email));
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeHidden();
  return email;
}

/** Signs in from the Account tab, stays there, and returns the email address. */
export async function signIn(page: Page, email?: string): Promise<string> {
  await openTab(page, 'Account');
  await tapButton(page, 'Sign in');
  return completeSignIn(page, email);
}

/** Signs in through the server's API. The browser does not receive the session. */
export async function createSession(page: Page, email = createEmail()): Promise<Credentials> {
  await postToServer(page, '/auth/request-code', { data: { email } });
  const code = await readSignInCode(page, email);
  const response = await postToServer(page, '/auth/verify', { data: { email, code } });
  return { ...(await response.json()), email };
}

export async function buyScholar(page: Page, token: string): Promise<void> {
  const data = { billingProvider: 'dev', receipt: `success:${randomUUID()}` };
  await postToServer(page, '/entitlements/verify', { data, token });
}

/** The app learns of the refund on its next start, foreground or 403 response. */
export async function refundScholar(page: Page, token: string): Promise<void> {
  await postToServer(page, '/dev/refund', { token });
}

export async function revokeSession(page: Page, token: string): Promise<void> {
  await postToServer(page, '/auth/sign-out', { token });
}

export async function deleteAccount(page: Page, token: string): Promise<void> {
  await postToServer(page, '/account/deletion', { token });
}

/** Stores the session once, so that a reload after a sign-out stays signed out. */
export async function openAppWithSession(page: Page, credentials: Credentials): Promise<void> {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto('/blank');
  const item = { key: TOKEN_KEY, value: serializeCredentials(credentials) };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
  await page.unroute('/blank');
  await openApp(page);
}

/** Waits for the Timeline tab's lock, so a screen with the tab bar must be open. */
export async function expectPremium(page: Page, hasPremium: boolean): Promise<void> {
  const expectedName = hasPremium ? 'Timeline' : 'Timeline, locked';
  await expect(getTab(page, 'Timeline')).toHaveAccessibleName(expectedName);
}

/** Opens the Tree tab, signed in and purchased. The same `email` on another page is a second device. */
export async function openAppAsScholar(page: Page, email?: string): Promise<Credentials> {
  const credentials = await createSession(page, email);
  await buyScholar(page, credentials.token);
  await openAppWithSession(page, credentials);
  await expectPremium(page, true);
  return credentials;
}

/** Starts on the Account tab or the Paywall. */
export async function setStoreBehavior(
  page: Page,
  label: 'Success' | 'Cancel' | 'Failure' | 'Store unavailable',
): Promise<void> {
  await page.getByTestId('dev-panel-handle').tap();
  await page.getByRole('radio', { name: label }).tap();
  await expect(page.getByRole('radio', { name: label })).toBeHidden();
}

/** Makes the app's requests to `path` receive an error response, until `page.unrouteAll()`. */
export async function refuseRequests(
  page: Page,
  path: string,
  {
    status,
    code,
    retryAfterSeconds = 0,
  }: { status: number; code: string; retryAfterSeconds?: number },
): Promise<void> {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
    'Retry-After': String(retryAfterSeconds),
  };
  await page.route(SERVER_URL + path, (route) =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
}

/** Makes the app's requests to `path` fail without a response, until `page.unrouteAll()`. */
export async function dropRequests(page: Page, path: string): Promise<void> {
  await page.route(SERVER_URL + path, (route) => route.abort());
}
