import { act, screen } from '@testing-library/react-native';

import { getFigure } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

function renderFigure(
  figureId: string,
  services?: Awaited<ReturnType<typeof createSignedInServices>>,
) {
  return renderApp({ route: { name: 'FigureDetail', params: { figureId } }, services });
}

test('shows the name facts, role, story, era and books', async () => {
  const ruth = getFigure('ruth');

  await renderFigure('ruth');

  for (const text of [
    ruth.transliteration,
    'uncertain; perhaps “friend”',
    `Hebrew · ${ruth.role}`,
    ruth.story,
    'Judges',
    'Ruth, Matthew',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the disambiguator of a namesake', async () => {
  await renderFigure('jacob-son-of-matthan');

  expect(screen.getByText('son of Matthan')).toBeOnTheScreen();
});

test('opens a relative', async () => {
  const { user } = await renderFigure('ruth');

  await user.press(screen.getByRole('button', { name: 'Husband: Boaz' }));

  expect(screen.getByText(getFigure('boaz').story)).toBeOnTheScreen();
});

test('opens a relative once on a double tap', async () => {
  const { user } = await renderFigure('ruth');
  const { onClick } = screen.getByRole('button', { name: 'Husband: Boaz' }).props;

  await act(async () => {
    onClick({});
    onClick({});
  });
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText(getFigure('ruth').story)).toBeOnTheScreen();
});

test('opens the Paywall for a locked relative', async () => {
  const { user } = await renderFigure('noah');

  await user.press(screen.getByRole('button', { name: 'Son: Ham, locked' }));

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

test('hides the story of a premium figure without an entitlement', async () => {
  await renderFigure('elijah');

  expect(screen.queryByText(getFigure('elijah').story)).not.toBeOnTheScreen();
});

test('says when a figure has no relationship', async () => {
  await renderFigure('job', await createSignedInServices({ hasPremium: true }));

  expect(
    await screen.findByText('The tree draws no line from Job to anyone else.'),
  ).toBeOnTheScreen();
});

test('opens a book from its chip', async () => {
  const { user } = await renderFigure('naomi');

  await user.press(screen.getByLabelText('Ruth'));

  expect(await screen.findByText('16 figures')).toBeOnTheScreen();
});
