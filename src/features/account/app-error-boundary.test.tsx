import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '@/app/app-providers';
import { createQueryClient } from '@/app/query-client';

import { createTestServices } from '../../../test/create-test-services';

const renderError = new Error('render failed');

async function renderFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  const Content = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  render(
    <AppProviders services={services} queryClient={createQueryClient()}>
      <Content />
    </AppProviders>,
  );
  await screen.findByText('Something went wrong');
  return { services, Content };
}

afterEach(() => jest.restoreAllMocks());

it('reports a rendering error', async () => {
  const { services } = await renderFailingScreen();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('mounts the app again on restart', async () => {
  const { Content } = await renderFailingScreen();
  Content.mockImplementation(() => <Text>The tree</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('The tree')).toBeOnTheScreen();
});
