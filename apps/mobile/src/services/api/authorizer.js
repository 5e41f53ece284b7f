/** The access token of one account. It is kept in memory; only the refresh token is stored. */

import { ApiError } from './httpClient';

const REFUSAL_CODES = ['invalid_token', 'account_deleted'];

/**
 * @param {object} options
 * @param {(code: 'invalid_token' | 'account_deleted') => void} options.onRefused Called when the
 *   server refuses a refresh, and never after a network failure.
 */
export default function createAuthorizer({ userId, authApi, tokenStorage, onRefused }) {
  let accessToken = null;
  let pendingRefresh = null;

  async function refreshAccessToken() {
    try {
      const tokens = await tokenStorage.loadTokens();
      // A backup restored on another phone has the account, but not its keychain entry.
      if (tokens?.userId !== userId) {
        throw new ApiError(401, { code: 'invalid_token', message: `No token for user ${userId}` });
      }
      accessToken = (await authApi.refreshAccessToken(tokens.refresh)).access;
      return accessToken;
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) {
        onRefused(error.code);
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function getAccessToken() {
    if (accessToken) {
      return accessToken;
    }
    pendingRefresh ??= refreshAccessToken();
    return pendingRefresh;
  }

  /** Calls `send` with the access token; after a 401, once more with a refreshed token. */
  return async function sendAuthorized(send) {
    const token = await getAccessToken();
    try {
      return await send(token);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (accessToken === token) {
        accessToken = null;
      }
      return send(await getAccessToken());
    }
  };
}
