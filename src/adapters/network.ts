import { addEventListener, configure } from '@react-native-community/netinfo';

/** An unknown state counts as online, so that no offline banner flashes at launch. */
export function watchNetwork(listener: (isOnline: boolean) => void): void {
  // By default the library polls a Google server to test the connection.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => listener(isConnected !== false));
}
