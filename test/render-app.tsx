import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/app/app-providers';
import { createQueryClient } from '@/app/query-client';
import { RootNavigator } from '@/app/root-navigator';
import type { RootStackParamList, TabParamList } from '@/app/routes';

import { createTestServices, type TestServices } from './create-test-services';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface RenderAppOptions {
  /** Defaults to Books, which renders much faster than the tree. */
  tab?: keyof TabParamList;
  /** A screen to open above the tab. */
  route?: StackRoute;
  services?: TestServices;
}

interface RenderedApp {
  services: TestServices;
  user: ReturnType<typeof userEvent.setup>;
}

/** Renders the real providers and navigator over fake services, and waits for stored data. */
export async function renderApp({
  tab = 'Books',
  route,
  services = createTestServices(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: tab }] } };
  const initialState: InitialState = { routes: route ? [tabsRoute, route] : [tabsRoute] };
  render(
    <AppProviders services={services} queryClient={createQueryClient()}>
      <NavigationContainer initialState={initialState}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { services, user: userEvent.setup() };
}
