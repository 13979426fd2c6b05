import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // Only `isConnected` is used, so the default probe of a third-party host is turned off.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToLink: (onChange) => addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
