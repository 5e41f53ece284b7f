/** Ways for one request to go wrong. `handleRequest` applies it and returns the response. */

import HttpError from './HttpError';

export const sleep = durationMs =>
  new Promise(resolve => {
    setTimeout(resolve, durationMs);
  });

const dropConnection = () => Promise.reject(new Error('Network Error'));

export const FAULTS = {
  serverError: async () => new HttpError(500, 'server_error').response,
  throttled: async () => new HttpError(429, 'throttled', { retryAfterSeconds: 30 }).response,
  proxyNotFound: async () => ({ status: 404, data: '<html>Not Found</html>' }),
  proxyUnauthorized: async () => ({ status: 401, data: '<html>Unauthorized</html>' }),
  lostRequest: dropConnection,

  lostReply(handleRequest) {
    handleRequest();
    return dropConnection();
  },

  async delayedReply(handleRequest) {
    const response = handleRequest();
    await sleep(5000);
    return response;
  },

  /** Arrives after the client's timeout, and so possibly after its retry. */
  async delayedRequest(handleRequest) {
    await sleep(40_000);
    return handleRequest();
  },
};
