import { render, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  State,
  type PanGesture,
} from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '../../../../test/account-actions';
import { PHONE_CANVAS } from '../test-support';
import { getNode, LINEAGE_X, treeLayout } from '../tree-layout';

import { isNodeInView } from './framing';
import { useMoveGesture } from './use-move-gesture';
import { FLING_DURATION_MS, useViewport } from './use-viewport';

jest.useFakeTimers();

const START = { x: LINEAGE_X, y: 1000, zoom: 1 };

function renderMoveGesture(boundingNodes = treeLayout.nodes) {
  const onRest = jest.fn();
  const { result } = renderHook(() => {
    const controller = useViewport(START, onRest);
    return {
      viewport: controller.viewport,
      gesture: useMoveGesture(controller, PHONE_CANVAS, boundingNodes),
    };
  });
  const { viewport, gesture } = result.current;
  render(
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View />
      </GestureDetector>
    </GestureHandlerRootView>,
  );
  const [pan] = gesture.toGestureArray();

  const performDrag = (translationY: number, velocityY: number) =>
    fireGestureHandler<PanGesture>(pan as PanGesture, [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY },
      { state: State.END, translationX: 0, translationY, velocityX: 0, velocityY },
    ]);
  return { viewport, onRest, performDrag };
}

it('rests where a slow drag ends', async () => {
  const { onRest, performDrag } = renderMoveGesture();

  performDrag(-100, 0);
  await advanceTime();

  expect(onRest.mock.calls).toEqual([[{ ...START, y: 1100 }]]);
});

it('continues after a fling, and reports only its end', async () => {
  const { viewport, onRest, performDrag } = renderMoveGesture();

  performDrag(-100, -1500);
  await advanceTime(FLING_DURATION_MS / 2);
  expect(viewport.get().y).toBeGreaterThan(1100);
  expect(onRest).not.toHaveBeenCalled();

  await advanceTime(FLING_DURATION_MS);
  expect(onRest.mock.calls).toEqual([[{ ...START, y: 1600 }]]);
});

it('ends a fling before the last bounding node leaves the view', async () => {
  const noah = getNode('noah');
  const { viewport, performDrag } = renderMoveGesture([noah]);

  performDrag(-100, -9000);
  await advanceTime(2 * FLING_DURATION_MS);

  expect(isNodeInView(noah, viewport.get(), PHONE_CANVAS)).toBe(true);
});

it('stops a fling at the next touch', async () => {
  const { viewport, onRest, performDrag } = renderMoveGesture();
  performDrag(-100, -1500);
  await advanceTime(100);
  const stoppedViewport = viewport.get();

  performDrag(0, 0);
  await advanceTime(FLING_DURATION_MS);

  expect(onRest.mock.calls).toEqual([[stoppedViewport]]);
});
