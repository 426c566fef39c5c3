import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
  /** Calls `listener` with true, false or null (unknown), at first and on each change. */
  subscribe: (listener) => {
    // The reachability check polls a Google server, which is not one of the app's providers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected));
  },
};
