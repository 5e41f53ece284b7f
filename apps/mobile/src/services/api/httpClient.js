/** The axios configuration that all API calls share. */

import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRIED_CLIENT_STATUSES = [401, 408, 429];

/** A failed call. `status` is null without a reply, and `code` is null unless the API replied. */
export class ApiError extends Error {
  /** @param {import('./schema').components['schemas']['Error']} [body] */
  constructor(status, body) {
    super(body?.message ?? `Request failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code ?? null;
    this.attemptsLeft = body?.attemptsLeft;
    this.retryAtMs = body?.retryAfterSeconds && Date.now() + 1000 * body.retryAfterSeconds;
    this.offset = body?.offset;
  }
}

/** Returns true for an error reply that the request's own content may have caused. */
export function isRequestSpecific(error) {
  const hasReply = error instanceof ApiError && error.status !== null;
  return hasReply && !RETRIED_CLIENT_STATUSES.includes(error.status);
}

/** Returns true when the API, and not a proxy, refused a request that it would refuse again. */
export function isRejection(error) {
  return isRequestSpecific(error) && error.code !== null && error.status < 500;
}

/** Returns an axios instance whose calls resolve to the response body or reject with ApiError. */
export function createHttpClient({ apiBaseUrl, transport }) {
  const httpClient = axios.create({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: transport.sendRequest,
  });
  httpClient.interceptors.response.use(
    response => response.data,
    ({ response }) => Promise.reject(new ApiError(response?.status ?? null, response?.data)),
  );
  return httpClient;
}
