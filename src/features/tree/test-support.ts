import { act, screen } from '@testing-library/react-native';

import type { CanvasSize } from './viewport/viewport';

export const PHONE_CANVAS: CanvasSize = { width: 390, height: 716 };

/** Jest has no layout, and the tree renders only once it knows its size. */
export async function measureTree(size = PHONE_CANVAS): Promise<void> {
  const container = screen.getByTestId('tree-container', { includeHiddenElements: true });
  await act(async () => container.props.onLayout({ nativeEvent: { layout: size } }));
}
