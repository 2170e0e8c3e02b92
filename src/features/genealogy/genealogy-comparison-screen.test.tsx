import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

async function renderComparison({ hasPremium = true } = {}) {
  const services = await createSignedInServices({ hasPremium });
  return renderApp({ services, route: { name: 'GenealogyComparison' } });
}

it('shows the five women and the four omitted kings', async () => {
  await renderComparison();

  expect(screen.getAllByText(/^his mother/)).toHaveLength(5);
  expect(screen.getAllByText('not in Matthew')).toHaveLength(4);
});

it('labels the explanation that Luke gives Mary’s line as interpretation', async () => {
  await renderComparison();

  expect(screen.getByLabelText('Interpretation: Does Luke give Mary’s line?')).toBeOnTheScreen();
});

it('links only the Joseph that has a figure id', async () => {
  await renderComparison();

  expect(screen.getAllByText('Joseph')).toHaveLength(5);
  expect(
    screen.getAllByLabelText(/^Joseph, /).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Joseph, Matthew 1:16', 'Joseph, Luke 3:23']);
});

it('opens the figure behind a name that the Gospel spells differently', async () => {
  const { user } = await renderComparison();

  await user.press(screen.getByLabelText('Cainan, Luke 3:37'));

  expect(await screen.findByText('Kenan')).toBeOnTheScreen();
});

it('shows no names without premium', async () => {
  await renderComparison({ hasPremium: false });

  expect(screen.getByRole('button', { name: 'Unlock Scholar' })).toBeOnTheScreen();
  expect(screen.queryByText('Adam')).not.toBeOnTheScreen();
});
