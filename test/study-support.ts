import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from './create-test-services';
import { FakeSyncServer } from './fake-sync-server';
import { createSignedInServices, type AccountTestServices } from './signed-in-services';

export interface StudyAccount {
  services: AccountTestServices;
  server: FakeSyncServer;
}

/** Creates a signed-in device and the server that holds the account's notes and sets. */
export async function createStudyAccount(
  entitlementStatus: 'active' | 'refunded' | 'none' = 'active',
): Promise<StudyAccount> {
  const services = await createSignedInServices({ entitlementStatus });
  return { services, server: new FakeSyncServer(services.network) };
}

/** Reconnects the device, which makes it upload its queue and pull at once. */
export async function triggerSync({ network }: TestServices): Promise<void> {
  await act(async () => {
    network.setOnline(false);
    network.setOnline(true);
  });
}

/** Presses the button and waits for the local writes that it starts. */
export async function pressButton(
  name: string | RegExp,
  scope: Pick<typeof screen, 'findByRole'> = screen,
): Promise<void> {
  const button = await scope.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function selectTab(name: string): Promise<void> {
  const tab = await screen.findByText(name);
  await act(async () => fireEvent.press(tab));
}

/** Replaces the field's text in one change, as pasting does. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Returns the names in the open set or set editor, in display order. */
export function getSetFigureNames(): string[] {
  return screen.getAllByTestId('set-figure-name').map((name) => name.props.children);
}
