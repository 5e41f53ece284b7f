/**
 * The API in memory, with controls that make requests fail or wait. The contract specs in e2e/ check
 * it against the real server. It has no coaching, and validates only what the tests need.
 */

import { EventEmitter } from 'events';
import { accountRoutes, authenticateToken } from './accountRoutes';
import { FAULTS } from './faults';
import HttpError from './HttpError';
import { getChanges, recordRoutes } from './recordRoutes';

const ROUTES = { ...accountRoutes, ...recordRoutes };

const getRequestLine = ({ method, url, baseURL }) =>
  `${method.toUpperCase()} ${new URL(url, baseURL).pathname}`;

function routeRequest(state, config) {
  const { data, headers, params } = config;
  const requestLine = getRequestLine(config);
  const [, collection, id] = requestLine.split('/');
  const handleRoute = ROUTES[requestLine] ?? ROUTES[requestLine.replace(`/${id}`, '/:id')];
  if (!handleRoute) {
    throw new HttpError(404, 'not_found');
  }
  const token = headers.Authorization?.replace('Bearer ', '');
  const account = collection !== 'auth' && authenticateToken(state.accessTokens, token);
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return handleRoute({ state, account, id, body, headers, params });
}

function handleRequest(state, config) {
  try {
    const body = routeRequest(state, config);
    return { status: body ? 200 : 204, data: Buffer.isBuffer(body) ? body : JSON.stringify(body) };
  } catch (error) {
    if (error instanceof HttpError) {
      return error.response;
    }
    throw error;
  }
}

/** Applies the timeout, abort signal and status check, as every axios adapter must. */
async function awaitResponse(pendingResponse, { timeout, signal, validateStatus }) {
  let timer;
  const response = await new Promise((resolve, reject) => {
    timer = timeout && setTimeout(() => reject(new Error('Request timed out')), timeout);
    signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
    pendingResponse.then(resolve, reject);
  }).finally(() => clearTimeout(timer));
  if (validateStatus && !validateStatus(response.status)) {
    throw Object.assign(new Error(`Request failed with status ${response.status}`), { response });
  }
  return response;
}

function openSocket(state, [, token]) {
  const events = new EventEmitter();
  const account = state.accessTokens.get(token);
  const emitEvent = (name, event) => Promise.resolve().then(() => events.emit(name, event));
  const socket = {
    addEventListener: (name, listener) => events.on(name, listener),
    sendRevision: revision =>
      emitEvent('message', { data: JSON.stringify({ type: 'revision', revision }) }),
    refuseToken: () => socket.close(4401),
    close(code = 1000) {
      account?.sockets.delete(socket);
      emitEvent('close', { code });
    },
  };
  if (account && !account.isDeleted) {
    account.sockets.add(socket);
    socket.sendRevision(account.revision);
  } else {
    socket.refuseToken();
  }
  return socket;
}

export default function createInMemoryServer() {
  const state = {
    accounts: new Map(),
    challenges: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    clipQuotaBytes: Infinity,
  };
  const requests = [];
  const queuedFaults = [];

  function sendRequest(config) {
    const line = getRequestLine(config);
    requests.push({ line, headers: config.headers, timeMs: Date.now() });
    const faultIndex = queuedFaults.findIndex(({ prefix }) => line.startsWith(prefix));
    const [fault] = faultIndex < 0 ? [] : queuedFaults.splice(faultIndex, 1);
    const applyRequest = () => handleRequest(state, config);
    return awaitResponse(
      Promise.resolve(fault ? FAULTS[fault.name](applyRequest) : applyRequest()),
      config,
    );
  }

  return {
    transport: { sendRequest, openSocket: (url, subprotocols) => openSocket(state, subprotocols) },
    getCode: email => state.challenges.get(email).code,
    getAccount: email => state.accounts.get(email),
    getRecords: email => getChanges({ account: state.accounts.get(email) }),
    /** @param {string} prefix The start of a request line, such as `PUT /putts`. */
    listRequests: (prefix = '') => requests.filter(({ line }) => line.startsWith(prefix)),

    /** Applies the fault `name` to the next `count` requests whose line starts with `prefix`. */
    queueFault(name, { prefix = '', count = 1 } = {}) {
      queuedFaults.push(...Array(count).fill({ name, prefix }));
    },
    clearFaults: () => queuedFaults.splice(0),
    expireAccessTokens: () => state.accessTokens.clear(),
    revokeAllTokens: () =>
      [state.accessTokens, state.refreshTokens].forEach(tokens => tokens.clear()),
    setClipQuota(sizeBytes) {
      state.clipQuotaBytes = sizeBytes;
    },
  };
}
