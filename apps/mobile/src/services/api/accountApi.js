/** The calls of one signed-in account. */

import { ApiError } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UNAUTHORIZED_CLOSE_CODE = 4401;

const buildAuthorization = token => ({ Authorization: `Bearer ${token}` });

/** Settles like a request: it rejects with a 401 ApiError when the token is refused. */
function readSocket(socket, { onRevision, signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => {
      resolve();
      socket.close();
    });
    socket.addEventListener('message', ({ data }) => onRevision(JSON.parse(data).revision));
    socket.addEventListener('close', ({ code }) =>
      reject(new ApiError(code === UNAUTHORIZED_CLOSE_CODE ? 401 : null)),
    );
  });
}

/** @param {{signal?: AbortSignal}} options `signal` cancels every HTTP request. */
export default function createAccountApi({ adapters, httpClient, sendAuthorized, signal }) {
  const { apiBaseUrl, files, transport } = adapters;

  const sendRequest = (method, url, { headers, ...config } = {}) =>
    sendAuthorized(token =>
      httpClient({
        method,
        url,
        signal,
        headers: { ...headers, ...buildAuthorization(token) },
        ...config,
      }),
    );

  return {
    /** @returns {Promise<Schemas['User']>} */
    getAccount: () => sendRequest('get', '/account'),

    /**
     * @param {Schemas['PatchedProfileRequest']} changes
     * @returns {Promise<Schemas['User']>}
     */
    updateAccount: changes => sendRequest('patch', '/account', { data: changes }),

    deleteAccount: () => sendRequest('delete', '/account'),

    /**
     * Resolves to the server's copy, which is `record` unless the server has a later edit.
     * @param {'session' | 'putt' | 'round'} type
     * @param {Schemas['SessionRequest'] | Schemas['PuttRequest'] | Schemas['RoundRequest']} record
     * @returns {Promise<Schemas['Session'] | Schemas['Putt'] | Schemas['Round']>}
     */
    putRecord: (type, record) => sendRequest('put', `/${type}s/${record.id}`, { data: record }),

    /** @param {'session' | 'putt'} type */
    deleteRecord: (type, id) => sendRequest('delete', `/${type}s/${id}`),

    /** @returns {Promise<Schemas['ChangePage']>} */
    getChanges: (sinceRevision, limit) =>
      sendRequest('get', '/changes', { params: { sinceRevision, limit } }),

    /** @returns {Promise<Schemas['CoachingReport']>} */
    getCoaching: windowDays => sendRequest('get', '/coaching', { params: { windowDays } }),

    /**
     * @param {{key: string, offset: number, totalBytes: number, chunk: ArrayBuffer}} upload
     * @returns {Promise<Schemas['UploadStatus']>}
     */
    putClipChunk: ({ key, offset, totalBytes, chunk }) =>
      sendRequest('put', `/clips/${key}`, {
        data: chunk,
        headers: {
          'Content-Type': 'application/octet-stream',
          'Content-Range': `bytes ${offset}-${offset + chunk.byteLength - 1}/${totalBytes}`,
        },
      }),

    /** Stores the clip under the name `key`. Native code streams it to the file. */
    downloadClip: key =>
      sendAuthorized(async token => {
        const url = `${apiBaseUrl}/clips/${key}`;
        const status = await files.downloadClip({
          url,
          headers: buildAuthorization(token),
          clipName: key,
        });
        if (status !== 200) {
          throw new ApiError(status);
        }
      }),

    /**
     * Reports each new revision. Resolves when `signal` aborts, and rejects when the socket closes.
     * @param {{onRevision: (revision: number) => void, signal: AbortSignal}} subscription
     */
    watchRevisions: subscription =>
      sendAuthorized(async token => {
        if (!subscription.signal.aborted) {
          const url = `${apiBaseUrl.replace(/^http/i, 'ws')}/updates`;
          await readSocket(transport.openSocket(url, ['bearer', token]), subscription);
        }
      }),
  };
}
