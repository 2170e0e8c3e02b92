import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import {
  getOrientationLockAsync,
  lockAsync,
  OrientationLock,
  supportsOrientationLockAsync,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';

export interface PresentationDisplay {
  /**
   * Locks landscape, hides the Android navigation bar and keeps the screen awake.
   * Returns a function that restores the previous state.
   */
  startPresentation: () => () => void;
}

const KEEP_AWAKE_TAG = 'presentation';

/** Uses `setHidden` because unmounting `<NavigationBar hidden />` leaves the bar hidden. */
function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
}

/** An iPhone with a notch reports `PORTRAIT`, which includes upside down, but rejects that lock. */
async function getRestorableLock(): Promise<OrientationLock> {
  const lock = await getOrientationLockAsync();
  return (await supportsOrientationLockAsync(lock)) ? lock : OrientationLock.PORTRAIT_UP;
}

let lastTask = Promise.resolve();

/**
 * Runs tasks in order, so that a restore never precedes a lock that is still in flight.
 * Ignores rejections: a presentation also works in portrait and with the screen timeout.
 */
function enqueueTask(task: () => Promise<void>): void {
  lastTask = lastTask.then(task).catch(() => undefined);
}

function startPresentation(): () => void {
  let previousLock = OrientationLock.PORTRAIT_UP;
  setNavigationBarHidden(true);
  enqueueTask(async () => {
    previousLock = await getRestorableLock();
    await lockAsync(OrientationLock.LANDSCAPE);
  });
  enqueueTask(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));

  return () => {
    setNavigationBarHidden(false);
    enqueueTask(() => lockAsync(previousLock));
    enqueueTask(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
  };
}

export const devicePresentationDisplay: PresentationDisplay = { startPresentation };
