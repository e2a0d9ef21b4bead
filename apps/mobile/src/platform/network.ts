import NetInfo from '@react-native-community/netinfo';

// The default check would call a third party's server, and is blocked in some countries.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a connection: once at the start, then at each change. */
export function watchConnection(listener: (online: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
