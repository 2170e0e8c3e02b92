import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

async function renderKinship(fromFigureId: string, toFigureId: string) {
  const services = await createSignedInServices({ hasPremium: true });
  const { user } = await renderApp({
    services,
    route: { name: 'Kinship', params: { fromFigureId, toFigureId } },
  });
  return { services, user };
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function listCitedVerses() {
  return screen
    .getAllByRole('button', { name: /^Read / })
    .map(({ props }) => props.accessibilityLabel);
}

it('cites a verse for every step', async () => {
  await renderKinship('ruth', 'david');

  expect(screen.getByText('Ruth is David’s great-grandmother.')).toBeOnTheScreen();
  expect(listCitedVerses()).toEqual(['Read Matthew 1:5', 'Read Ruth 4:17', 'Read Ruth 4:17']);
});

it('quotes a step that passes through someone who is not a figure', async () => {
  await renderKinship('lot', 'abraham');

  expect(
    screen.getByText('Through Haran: “Lot the son of Haran, his son’s son”'),
  ).toBeOnTheScreen();
});

it('shows the chain of the selected tie', async () => {
  const { user } = await renderKinship('sarah', 'abraham');

  await user.press(screen.getByLabelText('Half-sister'));

  expect(screen.getByText('half-sister of')).toBeOnTheScreen();
  expect(listCitedVerses()).toContain('Read Genesis 20:12');
});

it('swaps the two people and returns to the main tie', async () => {
  const { user } = await renderKinship('sarah', 'abraham');
  await user.press(screen.getByLabelText('Half-sister'));

  await user.press(getButton('Swap the two people'));

  expect(screen.getByText('Abraham is Sarah’s husband and half-brother.')).toBeOnTheScreen();
  expect(screen.getByText('husband of')).toBeOnTheScreen();
});

it.each([
  [/^Change Ruth/, 'Boaz is David’s great-grandfather.'],
  [/^Change David/, 'Ruth is Boaz’s wife.'],
])('replaces one person through %s', async (buttonName, expectedHeadline) => {
  const { user } = await renderKinship('ruth', 'david');

  await user.press(getButton(buttonName));
  await user.press(getButton(/^Boaz, .*Meaning/));

  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});

it('opens a person of the chain', async () => {
  const { user } = await renderKinship('ruth', 'david');

  await user.press(getButton('Obed, son of Boaz and Ruth'));

  expect(await screen.findByRole('heading', { name: 'Obed' })).toBeOnTheScreen();
});

it('does not call a pair without a chain unrelated, and has nothing to show in the tree', async () => {
  await renderKinship('job', 'paul');

  expect(screen.getByText(/^That does not mean they are unrelated/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show in tree' })).not.toBeOnTheScreen();
});

it('locks when the purchase is refunded while the screen is open', async () => {
  const { services } = await renderKinship('ruth', 'david');

  services.account.entitlementStatus = 'refunded';
  await act(async () => {
    services.network.setOnline(false);
    services.network.setOnline(true);
  });

  expect(await screen.findByRole('button', { name: 'Unlock Scholar' })).toBeOnTheScreen();
  expect(screen.queryByText(/great-grandmother/)).not.toBeOnTheScreen();
});
