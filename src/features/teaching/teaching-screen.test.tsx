import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, StatusBar } from 'react-native';

import { lineageFigureIds } from '@/dataset/dataset';

import { addFakeVerseRoutes } from '../../../dev/fake-verse-routes';
import { FakeSyncServer } from '../../../test/fake-sync-server';
import { renderApp } from '../../../test/render-app';
import { createSignedInServices, type AccountTestServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

async function renderPresentation(
  figureIds = ['naomi', 'ruth', 'boaz'],
  givenServices?: AccountTestServices,
) {
  const services = givenServices ?? (await createSignedInServices({ hasPremium: true }));
  await renderApp({
    services,
    route: { name: 'Teaching', params: { title: 'Harvest', figureIds } },
  });
  return services;
}

async function presentOffline(figureIds: string[]) {
  const services = await createSignedInServices({ hasPremium: true });
  services.network.setOnline(false);
  return renderPresentation(figureIds, services);
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(getButton(name)));
}

function expectClosed({ presentationDisplay }: AccountTestServices) {
  expect(screen.queryByTestId('presentation')).toBeNull();
  expect(presentationDisplay.isPresenting).toBe(false);
}

afterEach(() => jest.restoreAllMocks());

describe('a slide', () => {
  it('displays the name, spelling, meaning, role and key verse', async () => {
    await renderPresentation(['ruth']);

    expect(await screen.findByText('WEB text of RUT 1:16.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ruth' })).toBeOnTheScreen();
    for (const text of [
      'רוּת',
      'uncertain; perhaps “friend”',
      'Great-grandmother of David',
      'Ruth 1:16 · WEB',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('displays no private note', async () => {
    const services = await createSignedInServices({ hasPremium: true });
    new FakeSyncServer(services.network).putNote({ body: 'Private remark', figureId: 'ruth' });

    await renderPresentation(['ruth'], services);
    await screen.findByText('WEB text of RUT 1:16.');

    expect(screen.queryByText(/Private remark/)).toBeNull();
  });

  it('displays the reference when the verse is unavailable', async () => {
    await presentOffline(['ruth']);

    expect(await screen.findByText('Verse text unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText('Ruth 1:16')).toBeOnTheScreen();
  });

  it('loads an unavailable verse when the connection returns', async () => {
    const { network } = await presentOffline(['ruth']);
    await screen.findByText('Verse text unavailable offline');

    await act(async () => network.setOnline(true));

    expect(await screen.findByText('WEB text of RUT 1:16.')).toBeOnTheScreen();
  });

  it('loads a refused verse on retry', async () => {
    const services = await createSignedInServices({ hasPremium: true });
    services.network.addRoute('GET', '/verses', () => ({ status: 503 }));
    await renderPresentation(['ruth'], services);
    await screen.findByText('Verse text unavailable offline');
    addFakeVerseRoutes(services.network);

    await pressButton('Try again');

    expect(await screen.findByText('WEB text of RUT 1:16.')).toBeOnTheScreen();
  });

  it('displays the verse of a later step after the connection is lost', async () => {
    const { network } = await renderPresentation();
    await screen.findByText(/^WEB text of/);
    await act(async () => network.setOnline(false));

    await pressButton('Next figure');

    expect(screen.getByText('WEB text of RUT 1:16.')).toBeOnTheScreen();
  });
});

describe('stepping', () => {
  it('moves forward and back in the order of the set', async () => {
    await renderPresentation();

    await pressButton('Next figure');
    await pressButton('Next figure');
    expect(screen.getByRole('heading', { name: 'Boaz' })).toBeOnTheScreen();

    await pressButton('Previous figure');
    expect(screen.getByRole('heading', { name: 'Ruth' })).toBeOnTheScreen();
  });

  it('highlights the current figure in the tree', async () => {
    await renderPresentation();

    await pressButton('Next figure');

    const options = { includeHiddenElements: true };
    const node = screen.getByTestId('tree-node-highlighted', options);
    expect(within(node).getByText('Ruth', options)).toBeOnTheScreen();
  });

  it('disables the arrow past each end', async () => {
    await renderPresentation(['ruth', 'boaz']);
    expect(getButton('Previous figure')).toBeDisabled();

    await pressButton('Next figure');

    expect(getButton('Next figure')).toBeDisabled();
  });

  it('announces each step to a screen reader', async () => {
    await renderPresentation();

    await pressButton('Next figure');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Ruth, 2 of 3');
  });

  it('has no arrows for 1 figure', async () => {
    await renderPresentation(['ruth']);

    expect(screen.queryByRole('button', { name: 'Next figure' })).toBeNull();
  });

  it('reports the position among 60 figures', async () => {
    await renderPresentation(lineageFigureIds.slice(0, 60));

    await pressButton('Next figure');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '2 of 60' });
  });

  it('skips an unknown figure id', async () => {
    await renderPresentation(['removed-figure', 'ruth', 'boaz']);

    expect(screen.getByRole('heading', { name: 'Ruth' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 of 2' });
  });

  it('explains a set without a known figure', async () => {
    await renderPresentation(['removed-figure']);

    expect(screen.getByText('No one to present')).toBeOnTheScreen();
  });
});

describe('the display', () => {
  it('is in presentation mode with the status bar hidden', async () => {
    const { presentationDisplay } = await renderPresentation();

    expect(presentationDisplay.isPresenting).toBe(true);
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
  });

  it('is restored by the close button', async () => {
    const services = await renderPresentation();

    await pressButton('Close Teaching Mode');

    expectClosed(services);
  });

  it('is restored by Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const services = await renderPresentation();
    const handleBack = addListener.mock.lastCall?.[1];

    await act(async () => handleBack?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expectClosed(services);
  });

  it('is restored by the VoiceOver escape gesture', async () => {
    const services = await renderPresentation();

    await act(async () => fireEvent(screen.getByTestId('presentation'), 'accessibilityEscape'));

    expectClosed(services);
  });

  it('is restored when the app unmounts', async () => {
    const { presentationDisplay } = await renderPresentation();

    screen.unmount();

    expect(presentationDisplay.isPresenting).toBe(false);
  });

  it('is restored, with the reason, when the purchase is refunded', async () => {
    const services = await renderPresentation();

    services.account.entitlementStatus = 'refunded';
    await act(async () => {
      services.network.setOnline(false);
      services.network.setOnline(true);
    });

    expect(await screen.findByText('Teaching Mode is part of Scholar.')).toBeOnTheScreen();
    expectClosed(services);
  });
});
