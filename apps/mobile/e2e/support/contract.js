/** Connects the app's API client, in Node, to the real server and to the in-memory one. */

import axios from 'axios';
import WebSocket from 'ws';
import createFakeFiles from '../../dev/fakes/createFakeFiles';
import createAccountApi from '../../src/services/api/accountApi';
import createAuthApi from '../../src/services/api/authApi';
import { createHttpClient } from '../../src/services/api/httpClient';
import createInMemoryServer from '../../test/server/createInMemoryServer';
import { createEmail } from './account';
import { expect } from './fixtures';
import { test } from './server';

const NODE_TRANSPORT = {
  sendRequest: config => axios.getAdapter('http')({ ...config, proxy: false }),
  openSocket: (url, subprotocols) => new WebSocket(url, subprotocols),
};

function createClient({ apiBaseUrl, transport, getCode }) {
  const adapters = { apiBaseUrl, transport, files: createFakeFiles(new Map(), transport) };
  const httpClient = createHttpClient(adapters);
  const authApi = createAuthApi(httpClient);
  const createApi = token =>
    createAccountApi({ adapters, httpClient, sendAuthorized: send => send(token) });

  async function signIn({ email = createEmail(), ...profile } = {}) {
    await authApi.requestCode({ email });
    const credentials = await authApi.verifyCode({ email, code: getCode(email), ...profile });
    return { ...credentials, api: createApi(credentials.access) };
  }

  return { authApi, createApi, files: adapters.files, getCode, signIn };
}

/** Calls `defineTests` once for each server, with a `test` that has the `client` fixture. */
export function describeContract(defineTests) {
  const clientFactories = {
    Django: ({ url, getCode }) =>
      createClient({ apiBaseUrl: url, transport: NODE_TRANSPORT, getCode }),
    'in-memory server': ({ url }) => createClient({ apiBaseUrl: url, ...createInMemoryServer() }),
  };
  Object.entries(clientFactories).forEach(([name, connectClient]) => {
    const client = ({ server }, provideFixture) => provideFixture(connectClient(server));
    test.describe(name, () => defineTests(test.extend({ client })));
  });
}

export function expectApiError(request, status, code, details = {}) {
  return expect(request).rejects.toMatchObject({ status, code, ...details });
}
