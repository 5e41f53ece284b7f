/** How requests and live updates reach the server. */

import axios from 'axios';

export default {
  /** An axios adapter. */
  sendRequest: config => axios.getAdapter('xhr')(config),
  openSocket: (url, subprotocols) => new WebSocket(url, subprotocols),
};
