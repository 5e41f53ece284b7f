import createListenerSet from './createListenerSet';

export default function createFakeNetwork() {
  const { addListener, notifyListeners } = createListenerSet();
  let state = { isConnected: true, isWifi: true };
  return {
    addNetworkListener(listener) {
      listener(state);
      return addListener(listener);
    },
    controls: {
      getNetworkState: () => state,
      /** @param {'wifi' | 'cellular' | 'none'} connectionType */
      setConnectionType(connectionType) {
        state = { isConnected: connectionType !== 'none', isWifi: connectionType === 'wifi' };
        notifyListeners(state);
      },
    },
  };
}
