import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './connectivity';

export function createPhoneConnectivity(): Connectivity {
  // By default the library polls a Google server on iOS, and the app must contact no third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(listener) {
      // An unknown state counts as online, so that a request is tried and reports its own result.
      return { remove: NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
    },
  };
}
