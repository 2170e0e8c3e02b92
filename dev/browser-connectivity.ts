import type { Connectivity } from '@/services/connectivity';

/** NetInfo's web build misses the `online` and `offline` events in Chromium. */
export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
