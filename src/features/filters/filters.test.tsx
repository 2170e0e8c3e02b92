import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/account-actions';
import { createSignedInServices } from '../../../test/signed-in-services';
import { getNodeLabels, pressControl, renderTree } from '../../../test/tree-actions';

jest.useFakeTimers();

async function selectFilters(labels: string[]) {
  const services = await createSignedInServices({ hasPremium: true });
  await renderTree({ services });
  await pressControl('Filters');
  for (const label of labels) await pressControl(label);
  return services;
}

async function applyFilters(labels: string[]) {
  const services = await selectFilters(labels);
  await pressControl('Apply');
  return services;
}

async function changeEntitlement(
  { account, network }: Awaited<ReturnType<typeof createSignedInServices>>,
  status: 'active' | 'refunded',
) {
  account.entitlementStatus = status;
  // The app refreshes the entitlement when it reconnects.
  network.setOnline(false);
  network.setOnline(true);
  await advanceTime();
}

it('counts the result before it is applied', async () => {
  await selectFilters(['Spouse', 'Beginnings']);

  expect(screen.getByText('2 figures · 1 relationship')).toBeOnTheScreen();
  expect(getNodeLabels('tree-node')).toHaveLength(152);
});

it('draws only the edges of the selected type', async () => {
  await applyFilters(['Teacher and disciple']);

  const edgeTestIds = screen.getAllByTestId(/^tree-edge-/).map((edge) => edge.props.testID);
  expect(new Set(edgeTestIds)).toEqual(new Set(['tree-edge-teacher_disciple']));
});

it('moves to the selected era', async () => {
  await applyFilters(['Judges']);

  expect(screen.getByLabelText('Judges. Jump to an era')).toBeOnTheScreen();
});

it('restores every figure on Reset', async () => {
  await applyFilters(['Judges']);

  await pressControl('Filters, active');
  await pressControl('Reset');

  expect(getNodeLabels('tree-node')).toHaveLength(152);
});

it('offers a reset when nothing matches', async () => {
  await applyFilters(['Teacher and disciple', 'Beginnings']);
  expect(screen.getByText('Nothing matches these filters.')).toBeOnTheScreen();

  await pressControl('Reset filters');

  expect(getNodeLabels('tree-node')).toHaveLength(152);
});

it('pauses the filters for "Show in tree" of a hidden figure', async () => {
  await applyFilters(['Judges']);
  const filteredLabels = getNodeLabels();
  await pressControl('All figures');
  await pressControl(/^Noah, .*Meaning/);

  await pressControl('Show in tree');
  expect(getNodeLabels('tree-node-highlighted')).toEqual([expect.stringMatching(/^Noah, /)]);

  await pressControl('Filters paused · Resume');
  expect(getNodeLabels()).toEqual(filteredLabels);
});

it('deactivates the filters after a refund', async () => {
  const services = await applyFilters(['Judges']);

  await changeEntitlement(services, 'refunded');

  expect(screen.getByLabelText('Filters, locked')).toBeOnTheScreen();
  expect(getNodeLabels('tree-node')).toHaveLength(152);
});

it('does not reopen the sheet when a purchase follows a refund', async () => {
  const services = await selectFilters([]);

  await changeEntitlement(services, 'refunded');
  await changeEntitlement(services, 'active');

  expect(screen.getByLabelText('Filters')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Apply')).not.toBeOnTheScreen();
});
