/** Passes traffic to `serverTransport` while the fake network is connected, and cuts it if not. */

const ABNORMAL_CLOSE_CODE = 1006;

const FAILED_SOCKET = {
  close() {},
  addEventListener(eventName, listener) {
    if (eventName === 'close') {
      listener({ code: ABNORMAL_CLOSE_CODE });
    }
  },
};

/** Without `serverTransport`, the server is always unreachable. */
export default function createFakeTransport(network, serverTransport = null) {
  const isReachable = () => serverTransport && network.controls.getNetworkState().isConnected;

  const addDisconnectListener = listener =>
    network.addNetworkListener(({ isConnected }) => isConnected || listener());

  return {
    async sendRequest(config) {
      if (!isReachable()) {
        throw new Error('Network Error');
      }
      const controller = new AbortController();
      const removeListener = addDisconnectListener(() => controller.abort());
      const signal = AbortSignal.any([controller.signal, config.signal].filter(Boolean));
      return serverTransport.sendRequest({ ...config, signal }).finally(removeListener);
    },

    openSocket(url, subprotocols) {
      if (!isReachable()) {
        return FAILED_SOCKET;
      }
      const socket = serverTransport.openSocket(url, subprotocols);
      socket.addEventListener(
        'close',
        addDisconnectListener(() => socket.close()),
      );
      return socket;
    },
  };
}
