import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import {
  getOrientationLockAsync,
  lockAsync,
  OrientationLock,
  supportsOrientationLockAsync,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { devicePresentationDisplay } from './presentation-display';

jest.mock('expo-keep-awake');
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-screen-orientation');

const { startPresentation } = devicePresentationDisplay;
let currentLock: OrientationLock;

function flushTasks() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.resetAllMocks();
  currentLock = OrientationLock.PORTRAIT_UP;
  jest.mocked(getOrientationLockAsync).mockImplementation(async () => currentLock);
  jest.mocked(supportsOrientationLockAsync).mockResolvedValue(true);
  jest.mocked(lockAsync).mockImplementation(async (lock) => {
    currentLock = lock;
  });
});

it('locks landscape', async () => {
  startPresentation();
  await flushTasks();

  expect(currentLock).toBe(OrientationLock.LANDSCAPE);
});

it.each([OrientationLock.PORTRAIT_UP, OrientationLock.ALL])(
  'restores the previous lock %s',
  async (previousLock) => {
    currentLock = previousLock;
    const stopPresentation = startPresentation();
    await flushTasks();

    stopPresentation();
    await flushTasks();

    expect(currentLock).toBe(previousLock);
  },
);

it('restores upright portrait when the device rejects the lock that it reported', async () => {
  currentLock = OrientationLock.PORTRAIT;
  jest.mocked(supportsOrientationLockAsync).mockResolvedValue(false);

  startPresentation()();
  await flushTasks();

  expect(currentLock).toBe(OrientationLock.PORTRAIT_UP);
});

it('restores the lock only after a lock that is in flight has resolved', async () => {
  let resolveLock = () => {};
  jest.mocked(lockAsync).mockImplementationOnce(async (lock) => {
    await new Promise<void>((resolve) => (resolveLock = resolve));
    currentLock = lock;
  });
  const stopPresentation = startPresentation();
  await flushTasks();

  stopPresentation();
  await flushTasks();
  resolveLock();
  await flushTasks();

  expect(currentLock).toBe(OrientationLock.PORTRAIT_UP);
});

it('restores portrait after two presentations in immediate succession', async () => {
  startPresentation()();
  const stopSecondPresentation = startPresentation();
  await flushTasks();

  stopSecondPresentation();
  await flushTasks();

  expect(currentLock).toBe(OrientationLock.PORTRAIT_UP);
});

it('keeps the screen awake when the lock is rejected', async () => {
  jest.mocked(lockAsync).mockRejectedValue(new Error('unsupported orientation lock'));

  startPresentation();
  await flushTasks();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('presentation');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('releases the screen when the presentation stops', async () => {
  startPresentation()();
  await flushTasks();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('presentation');
});

it('hides and then displays the navigation bar, on Android only', async () => {
  startPresentation()();
  await flushTasks();

  const expectedCalls = Platform.OS === 'android' ? [[true], [false]] : [];
  expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual(expectedCalls);
});
