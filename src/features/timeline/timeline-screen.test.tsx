import { screen } from '@testing-library/react-native';

import { dataset, getFigure } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

async function renderTimeline() {
  return renderApp({
    tab: 'Timeline',
    services: await createSignedInServices({ hasPremium: true }),
  });
}

test('offers the purchase to a free user', async () => {
  const { user } = await renderApp({ tab: 'Timeline' });

  await user.press(screen.getByRole('button', { name: 'Unlock Scholar' }));

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

test('marks a figure without a year as undated', async () => {
  await renderTimeline();

  expect(screen.getByLabelText('Job, of the land of Uz, Undated')).toBeOnTheScreen();
});

test('opens a figure from its marker', async () => {
  const { user } = await renderTimeline();

  await user.press(screen.getByLabelText('David, king of Israel, c. 1000 BC'));

  expect(screen.getByText(getFigure('david').story)).toBeOnTheScreen();
});

test('names the chronology', async () => {
  const { user } = await renderTimeline();

  await user.press(screen.getByLabelText('About the dates'));

  expect(screen.getByText(dataset.chronologyNote)).toBeOnTheScreen();
});

test('opens the lifespans on the overlap of Adam and Lamech', async () => {
  const { user } = await renderTimeline();

  await user.press(screen.getByText('Lifespans'));

  expect(
    screen.getByText(/^Adam, Seth, .* and Methuselah were alive when Lamech was born\.$/),
  ).toBeOnTheScreen();
});

test.each([
  ['shem', 'Shem, 600 years'],
  ['abraham', 'Abraham, 175 years'],
  ['joseph-son-of-jacob', 'Joseph, 110 years'],
])('states the derivation for %s', async (figureId, rowLabel) => {
  const { derivation } = dataset.lifespans.find((lifespan) => lifespan.figureId === figureId)!;
  const { user } = await renderTimeline();
  await user.press(screen.getByText('Lifespans'));

  await user.press(screen.getByLabelText(rowLabel));

  expect(screen.getByText(derivation!)).toBeOnTheScreen();
});
