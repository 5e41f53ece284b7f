/** Mocks of React Native's XMLHttpRequest and WebSocket. They reach only the in-memory server. */

import { phoneState } from './phoneState';

/** Resolves to `{status, data}`, and rejects when the phone is offline. */
export async function sendRequest({ url, ...request }) {
  phoneState.requestedUrls.push(url);
  if (phoneState.connectionType === 'none') {
    throw new Error('The Internet connection appears to be offline.');
  }
  const params = Object.fromEntries(new URL(url).searchParams);
  return phoneState.server.transport.sendRequest({ ...request, url, params });
}

export class XMLHttpRequest {
  status = 0;

  onloadend = null;

  open(method, url) {
    this.request = { method, url, headers: {} };
  }

  setRequestHeader(name, value) {
    this.request.headers[name] = value;
  }

  async send(body) {
    try {
      const { status, data = '' } = await sendRequest({ ...this.request, data: body });
      this.status = status;
      this.responseText = typeof data === 'string' ? data : JSON.stringify(data);
    } catch (error) {
      this.onerror(error);
    }
    this.onloadend();
  }

  abort() {
    this.onabort();
  }
}

export function WebSocket(url, subprotocols) {
  phoneState.requestedUrls.push(url);
  return phoneState.server.transport.openSocket(url, subprotocols);
}
