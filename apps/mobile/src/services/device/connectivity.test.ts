import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

it.each([
  { isConnected: true, isInternetReachable: null, isOnline: true },
  { isConnected: null, isInternetReachable: null, isOnline: true },
  { isConnected: false, isInternetReachable: false, isOnline: false },
])(
  'reports isOnline $isOnline for isConnected $isConnected and reachability $isInternetReachable',
  ({ isOnline, ...state }) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  },
);
