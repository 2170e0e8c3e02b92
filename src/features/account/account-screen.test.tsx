import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { dataset } from '@/dataset/dataset';
import { systemClock } from '@/features/sync/engine/clock';
import { SyncEngine } from '@/features/sync/engine/sync-engine';

import { advanceTime, pressButton } from '../../../test/account-actions';
import { createNoteInput } from '../../../test/create-test-engine';
import { FakeSyncServer } from '../../../test/fake-sync-server';
import { renderApp } from '../../../test/render-app';
import {
  createSignedInServices,
  createSignedOutServices,
  type AccountTestServices,
} from '../../../test/signed-in-services';

jest.useFakeTimers();

async function renderAccount(services: AccountTestServices) {
  await renderApp({ tab: 'Account', services });
  await advanceTime();
  return services;
}

/** Creates the services of an offline device that holds `noteCount` unsent notes. */
async function createServicesWithUnsentNotes(noteCount: number) {
  const services = await createSignedInServices({ hasPremium: true });
  services.network.setOnline(false);
  const session = { userId: services.account.userId, http: services.http };
  const engine = new SyncEngine({ ...services, session, clock: systemClock });
  await engine.start();
  for (let index = 0; index < noteCount; index += 1) {
    await engine.notes.save(createNoteInput('A note'));
  }
  engine.stop();
  return services;
}

describe('about', () => {
  it('shows the dataset version', async () => {
    await renderAccount(createSignedOutServices());

    expect(
      screen.getByText(`Dataset ${dataset.datasetVersion}`, { exact: false }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Privacy policy', 'https://server.test/privacy'],
    ['Terms of use', 'https://server.test/terms'],
  ])('opens %s on the server', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderAccount(createSignedOutServices());

    fireEvent.press(screen.getByRole('link', { name }));

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('credits the sources and states what a model wrote', async () => {
    await renderAccount(createSignedOutServices());

    await pressButton('Sources and credits');

    expect(screen.getByText(/STEP Bible .* CC BY 4\.0\. We changed the data/)).toBeOnTheScreen();
    expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('needs no confirmation when the final sync sends everything', async () => {
    const services = await createServicesWithUnsentNotes(1);
    services.network.setOnline(true);
    await renderAccount(services);
    // The attempt at launch found no server, and its retry is not due yet.
    const server = new FakeSyncServer(services.network);

    await pressButton('Sign out');

    expect(server.notes.size).toBe(1);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('states the unsent count and stays signed in on cancel', async () => {
    await renderAccount(await createServicesWithUnsentNotes(2));

    await pressButton('Sign out');
    expect(screen.getByText('2 changes are not synced')).toBeOnTheScreen();
    await pressButton('Stay signed in');

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  it('relocks premium after the confirmation', async () => {
    await renderAccount(await createServicesWithUnsentNotes(1));

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(screen.getByLabelText('Timeline, locked')).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  async function renderExpiredSession() {
    const services = await createSignedInServices();
    services.account.revocationCode = 'session_expired';
    await renderAccount(services);
  }

  it('is explained', async () => {
    await renderExpiredSession();

    expect(
      screen.getByText(/still on this device\. Sign in as ruth@example\.test/),
    ).toBeOnTheScreen();
  });

  it('fills in the address at the next sign-in', async () => {
    await renderExpiredSession();

    await pressButton('Sign in');

    expect(screen.getByDisplayValue('ruth@example.test')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('sends nothing before the confirmation', async () => {
    const { account } = await renderAccount(await createSignedInServices());

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(account.revocationCode).toBeNull();
  });

  it('erases the local data, unsent notes included', async () => {
    const services = await renderAccount(await createServicesWithUnsentNotes(1));
    services.network.setOnline(true);

    await pressButton('Delete account');
    await pressButton('Delete forever');

    expect(screen.getByText('This account has been deleted.')).toBeOnTheScreen();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('keeps the session and shows the error while offline', async () => {
    const services = await renderAccount(await createServicesWithUnsentNotes(1));

    await pressButton('Delete account');
    await pressButton('Delete forever');

    expect(screen.getByText(/^We can’t reach the server/)).toBeOnTheScreen();
    expect(await services.tokenStorage.read()).not.toBeNull();
  });
});

describe('choosing a translation', () => {
  async function openTranslationChoice() {
    const services = await createSignedInServices({ hasPremium: true });
    const server = new FakeSyncServer(services.network);
    await renderAccount(services);
    await pressButton(/^Bible translation/);
    return { services, server };
  }

  async function selectKingJames() {
    fireEvent.press(screen.getByRole('radio', { name: /King James Version/ }));
    await advanceTime();
  }

  it('opens the Paywall for a free user', async () => {
    await renderAccount(createSignedOutServices());

    await pressButton(/^Bible translation.*locked/);

    expect(screen.getByText(/translation you love/)).toBeOnTheScreen();
  });

  it('shows the sample verse in each translation', async () => {
    await openTranslationChoice();

    expect(screen.getAllByText(/^(WEB|KJV|ASV) text of PSA 23:1/)).toHaveLength(3);
  });

  it('stores the choice on the server', async () => {
    const { server } = await openTranslationChoice();

    await selectKingJames();

    expect(screen.getByRole('radio', { name: /King James Version/ })).toBeChecked();
    expect(server.preferences.translationId).toBe('kjv');
  });

  it('reports a choice that could not be stored', async () => {
    const { services } = await openTranslationChoice();
    services.storage.isFull = true;

    await selectKingJames();

    expect(screen.getByText(/^We couldn’t save your choice/)).toBeOnTheScreen();
  });
});
