import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

const SEARCH_FIELD_PROPS = { role: 'searchbox' };

it.each([
  [{ name: 'FigureDetail', params: { figureId: 'ruth' } }, /^How are they related/],
  [{ name: 'Kinship', params: { fromFigureId: 'ruth', toFigureId: 'david' } }, /^Change Ruth/],
] as const)('gets the first tap while its keyboard is open, over %j', async (route, label) => {
  const services = await createSignedInServices({ hasPremium: true });
  const { user } = await renderApp({ route, services });

  await user.press(screen.getByLabelText(label));

  const ancestorSettings = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => scrollView.findAllByProps(SEARCH_FIELD_PROPS).length > 0)
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(ancestorSettings).toEqual(['handled']);
});
