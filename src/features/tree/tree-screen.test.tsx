import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dataset } from '@/dataset/dataset';

import { advanceTime } from '../../../test/account-actions';
import { createTestServices } from '../../../test/create-test-services';
import { createSignedInServices } from '../../../test/signed-in-services';
import { getNodeLabels, pressControl, renderTree } from '../../../test/tree-actions';

jest.useFakeTimers();

async function activateWithScreenReader(label: RegExp) {
  const node = screen.getByLabelText(label);
  if (Platform.OS === 'ios') fireEvent(node, 'accessibilityTap');
  else fireEvent(node, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime();
}

it('locks exactly the premium figures for a free user', async () => {
  await renderTree();

  const expectedLabels = dataset.figures.map(
    ({ name, disambiguator, isFree }) => `${name}, ${disambiguator}${isFree ? '' : ', locked'}`,
  );
  expect(getNodeLabels().sort()).toEqual(expectedLabels.sort());
});

it('displays the meaning of a premium figure only after the purchase', async () => {
  await renderTree();
  expect(screen.getByLabelText(/^Samson, /)).not.toHaveTextContent(/sun/);
  screen.unmount();

  await renderTree({ services: await createSignedInServices({ hasPremium: true }) });
  expect(screen.getByLabelText(/^Samson, /)).toHaveTextContent(/sun/);
});

it('displays the disambiguator of a locked namesake', async () => {
  await renderTree();

  expect(screen.getByLabelText('Mary, of Bethany, locked')).toHaveTextContent(/of Bethany$/);
});

it('captions the legal and adoptive fathers', async () => {
  await renderTree();

  expect(screen.getByText('Legal father')).toBeOnTheScreen();
  expect(screen.getByText('Adoptive father')).toBeOnTheScreen();
});

it('opens a figure that a screen reader activates', async () => {
  await renderTree();

  await activateWithScreenReader(/^Noah, /);

  expect(screen.getByRole('heading', { name: 'Noah' })).toBeOnTheScreen();
});

it('opens a figure from the list of all figures', async () => {
  await renderTree();

  await pressControl('All figures');
  await pressControl(/^Noah, .*Meaning/);

  expect(screen.getByRole('heading', { name: 'Noah' })).toBeOnTheScreen();
});

it('explains every line in the legend', async () => {
  await renderTree();

  await pressControl('Legend');

  expect(
    screen.getAllByText(
      /^(Parent and child|Spouse|Sibling|In-law|Teacher and disciple|Forerunner|Companion)$/,
    ),
  ).toHaveLength(7);
});

it('starts in the era of the saved viewport', async () => {
  const services = createTestServices();
  await renderTree({ services });
  await pressControl('Beginnings. Jump to an era');
  await pressControl(/^Judges, \d+ figures/);
  screen.unmount();

  await renderTree({ services });

  expect(screen.getByLabelText('Judges. Jump to an era')).toBeOnTheScreen();
});
