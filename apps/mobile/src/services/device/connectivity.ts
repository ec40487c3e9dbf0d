import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export const connectivity: Connectivity = {
  subscribe(listener) {
    // NetInfo's reachability probe calls a third-party host. The API client detects an unreachable server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected is null until the system has answered, which must not count as offline.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
