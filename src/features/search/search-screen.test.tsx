import { screen } from '@testing-library/react-native';

import { getFigure } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';

jest.useFakeTimers();

async function searchFor(query: string) {
  const { user } = await renderApp({ route: { name: 'Search' } });
  await user.paste(screen.getByPlaceholderText('Search a name or meaning'), query);
  return user;
}

test('shows suggestions instead of results for one letter', async () => {
  await searchFor('a');

  expect(screen.getByText('Try a name')).toBeOnTheScreen();
});

test('searches for a suggestion', async () => {
  const user = await searchFor('');

  await user.press(screen.getByRole('button', { name: 'salvation' }));

  expect(await screen.findByText('5 matches')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await searchFor('zzz');

  expect(screen.getByText('No names match. Try another word.')).toBeOnTheScreen();
});

test('marks a premium figure as locked', async () => {
  await searchFor('elijah');

  expect(await screen.findByRole('button', { name: /^Elijah, .*, locked$/ })).toBeOnTheScreen();
});

test('opens a result', async () => {
  const user = await searchFor('noah');

  await user.press(await screen.findByRole('button', { name: /^Noah, / }));

  expect(screen.getByText(getFigure('noah').story)).toBeOnTheScreen();
});
