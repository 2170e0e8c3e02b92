import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CanvasSize } from './viewport/viewport';

export const PHONE_CANVAS: CanvasSize = { width: 390, height: 716 };

/** Jest has no layout, and the tree renders only once it knows its size. */
export async function measureTree(size = PHONE_CANVAS): Promise<void> {
  await act(async () => {
    fireEvent(screen.getByTestId('tree-container'), 'layout', { nativeEvent: { layout: size } });
  });
}
