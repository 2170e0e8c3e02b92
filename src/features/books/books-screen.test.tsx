import { screen } from '@testing-library/react-native';

import { dataset } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';

jest.useFakeTimers();

test('lists the 66 books in canonical order', async () => {
  await renderApp({ tab: 'Books' });

  const rows = await screen.findAllByRole('button', { name: / figures?$/ });

  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual(
    dataset.books.map(({ name }) => name),
  );
});

test('opens the figures of a book', async () => {
  const { user } = await renderApp({ tab: 'Books' });

  await user.press(await screen.findByRole('button', { name: 'Ruth, 16 figures' }));

  expect(await screen.findAllByRole('button', { name: /Meaning: / })).toHaveLength(16);
});

test('explains a book without figures', async () => {
  await renderApp({ route: { name: 'BookFigures', params: { bookId: 'JOL' } } });

  expect(screen.getByText('No one from the tree is named in Joel.')).toBeOnTheScreen();
});
