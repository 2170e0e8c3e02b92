import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import Svg from 'react-native-svg';

import { i18n } from '@/i18n';

import { advanceTime } from '../../../test/account-actions';

import { FocusedTree } from './focused-tree';

jest.useFakeTimers();

const BYTES_PER_SQUARE_POINT = 3 * 3 * 4;

function createTree(figureId: string) {
  return (
    <I18nextProvider i18n={i18n}>
      <FocusedTree figureId={figureId} />
    </I18nextProvider>
  );
}

async function getBitmapMegabytes() {
  render(createTree('ruth'));
  await advanceTime();
  return screen
    .UNSAFE_getAllByType(Svg)
    .map(({ props }) => (props.width * props.height * BYTES_PER_SQUARE_POINT) / 1e6);
}

it('moves the highlight when the figure changes', async () => {
  render(createTree('ruth'));

  screen.rerender(createTree('paul'));
  await advanceTime();

  expect(
    screen.getByTestId('tree-node-highlighted', { includeHiddenElements: true }),
  ).toHaveTextContent(/^Paul/);
});

it('has no Svg whose bitmap exceeds 35 MB at 3x', async () => {
  expect(Math.max(...(await getBitmapMegabytes()))).toBeLessThanOrEqual(35);
});

it('keeps the bitmaps of two mounted trees within 120 MB at 3x', async () => {
  const totalMegabytes = (await getBitmapMegabytes()).reduce((total, size) => total + size);

  expect(2 * totalMegabytes).toBeLessThanOrEqual(120);
});
