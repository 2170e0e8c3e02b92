import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` on every change and returns the function that unsubscribes it. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe contacts a third-party host; the link state is sufficient.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
