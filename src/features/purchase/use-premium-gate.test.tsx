import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, completeSignIn, pressButton } from '../../../test/account-actions';
import { openSavedNote } from '../../../test/note-editor-support';
import { renderApp } from '../../../test/render-app';
import type { AccountTestServices } from '../../../test/signed-in-services';
import { createStudyAccount, triggerSync } from '../../../test/study-support';

jest.useFakeTimers();

async function expireSession(services: AccountTestServices) {
  services.account.revocationCode = 'session_expired';
  await triggerSync(services);
  await advanceTime();
}

async function restoreAfterSignIn() {
  await pressButton('Restore purchase');
  await completeSignIn();
}

describe('an action that opened the Paywall before the session expired', () => {
  async function deferNoteExport() {
    const { services } = await openSavedNote({}, 'refunded');
    await pressButton('Export PDF, locked');
    await expireSession(services);
    services.account.entitlementStatus = 'active';
    return services;
  }

  it('runs when the same account signs in', async () => {
    const { pdfSharer } = await deferNoteExport();

    await restoreAfterSignIn();

    expect(pdfSharer.sharedDocuments).toHaveLength(1);
  });

  it('is dropped when another account signs in', async () => {
    const { account, pdfSharer } = await deferNoteExport();
    Object.assign(account, { userId: 'user-2', token: 'token-2' });

    await restoreAfterSignIn();

    expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
    expect(pdfSharer.sharedDocuments).toEqual([]);
  });
});

it('saves a translation that was chosen while signed out to the new session', async () => {
  const { services, server } = await createStudyAccount();
  await renderApp({ route: { name: 'TranslationChoice' }, services });
  await expireSession(services);
  fireEvent.press(screen.getByRole('radio', { name: /King James Version/ }));
  await advanceTime();

  await restoreAfterSignIn();

  expect(server.preferences.translationId).toBe('kjv');
});

it('does not reopen a sheet that a refund closed', async () => {
  const { services } = await createStudyAccount();
  await renderApp({ route: { name: 'FigureDetail', params: { figureId: 'ruth' } }, services });
  await pressButton('Add to study set');
  services.account.entitlementStatus = 'refunded';
  await triggerSync(services);

  services.account.entitlementStatus = 'active';
  await triggerSync(services);

  expect(screen.getByRole('button', { name: 'Add to study set' })).toBeOnTheScreen();
  expect(screen.queryByText('Add Ruth to a set')).toBeNull();
});
