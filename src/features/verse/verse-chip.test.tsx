import { screen } from '@testing-library/react-native';

import { addFakeVerseRoutes } from '../../../dev/fake-verse-routes';
import { createTestServices } from '../../../test/create-test-services';
import { renderApp } from '../../../test/render-app';

jest.useFakeTimers();

const VERSE_TEXT = 'WEB text of MAT 1:13.';
const UNAVAILABLE_TEXT = 'Verse text unavailable offline';

async function openPassage(services = createTestServices()) {
  const { user } = await renderApp({
    route: { name: 'FigureDetail', params: { figureId: 'abiud' } },
    services,
  });
  await user.press(screen.getAllByRole('button', { name: 'Read Matthew 1:13' })[0]!);
  return user;
}

test('shows the passage in the default translation', async () => {
  await openPassage();

  expect(await screen.findByText(VERSE_TEXT)).toBeOnTheScreen();
});

test('shows a loading state until the server answers', async () => {
  const services = createTestServices();
  services.network.addRoute('GET', '/verses', () => new Promise(() => {}));

  await openPassage(services);

  expect(screen.getByText('Loading the passage…')).toBeOnTheScreen();
});

test('keeps the reference beside the offline message', async () => {
  const services = createTestServices();
  services.network.setOnline(false);

  await openPassage(services);

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Matthew 1:13' })).toBeOnTheScreen();
});

test.each([
  ['a refusal', { status: 404, body: { code: 'verse_not_found' } }],
  ['a captive portal page', { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
])('shows the offline message after %s', async (_name, response) => {
  const services = createTestServices();
  services.network.addRoute('GET', '/verses', () => response);

  await openPassage(services);

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

test('loads the passage on retry', async () => {
  const services = createTestServices();
  services.network.addRoute('GET', '/verses', () => ({ status: 503 }));
  const user = await openPassage(services);
  addFakeVerseRoutes(services.network);

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(VERSE_TEXT)).toBeOnTheScreen();
});

test('shows a cached passage offline after a restart', async () => {
  const services = createTestServices();
  await openPassage(services);
  await screen.findByText(VERSE_TEXT);
  screen.unmount();
  services.network.setOnline(false);

  await openPassage(services);

  expect(await screen.findByText(VERSE_TEXT)).toBeOnTheScreen();
});

test('shows the passage when storage is full', async () => {
  const services = createTestServices();
  services.storage.isFull = true;

  await openPassage(services);

  expect(await screen.findByText(VERSE_TEXT)).toBeOnTheScreen();
});

test('says when the translation omits a verse', async () => {
  const services = createTestServices();
  const body = { ref: 'Matthew 1:13', text: '', verses: [], omittedVerses: [13] };
  services.network.addRoute('GET', '/verses', () => ({ status: 200, body }));

  await openPassage(services);

  expect(
    await screen.findByText('The World English Bible does not include verse 13.'),
  ).toBeOnTheScreen();
});
