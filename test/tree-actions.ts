import { fireEvent, screen } from '@testing-library/react-native';

import { measureTree } from '@/features/tree/test-support';

import { advanceTime } from './account-actions';
import { renderApp } from './render-app';

/** Longer than a viewport transition. */
const TRANSITION_TIMEOUT_MS = 500;

/** Renders the Tree tab at phone size. The test must use fake timers. */
export async function renderTree(options: Parameters<typeof renderApp>[0] = {}): Promise<void> {
  await renderApp({ ...options, tab: 'Tree' });
  await advanceTime();
  await measureTree();
  await advanceTime(TRANSITION_TIMEOUT_MS);
}

/** Presses the control with the accessibility label `label`, and waits for the viewport to rest. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(TRANSITION_TIMEOUT_MS);
}

export function getNodeLabels(testId: string | RegExp = /^tree-node/): string[] {
  return screen.queryAllByTestId(testId).map((node) => node.props['aria-label']);
}
