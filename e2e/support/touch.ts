import type { Page } from '@playwright/test';

interface TouchPoint {
  x: number;
  y: number;
}

interface FingerPath {
  from: TouchPoint;
  to: TouchPoint;
}

/** Moves one finger along each of `paths` at the same time, one step a frame. */
export async function dragFingers(page: Page, paths: FingerPath[], stepCount = 12): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number): (TouchPoint & { id: number })[] =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= stepCount; step += 1) {
    const touchPoints = getTouchPoints(step / stepCount);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
