import NetInfo from '@react-native-community/netinfo';

// By default iOS polls a Google URL for `isInternetReachable`, which the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  /**
   * Calls `listener` with the current state and with each change; returns the remove function.
   * An unknown state counts as connected, so that requests are still attempted.
   */
  addNetworkListener: listener =>
    NetInfo.addEventListener(state =>
      listener({ isConnected: state.isConnected !== false, isWifi: state.type === 'wifi' }),
    ),
};
