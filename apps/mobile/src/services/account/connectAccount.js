/** Binds the API and the record storage to one account, so that its work cannot reach another. */

import createAccountApi from '../api/accountApi';
import createAuthApi from '../api/authApi';
import createAuthorizer from '../api/authorizer';

/**
 * After `signal` aborts, every request and transaction rejects.
 * @returns {import('../sync/syncEngine').SyncContext}
 */
export default function connectAccount({
  userId,
  adapters,
  httpClient,
  database,
  signal,
  notifyChange,
  onRefused,
}) {
  const { files, tokenStorage } = adapters;
  const authApi = createAuthApi(httpClient);
  const sendAuthorized = createAuthorizer({ userId, authApi, tokenStorage, onRefused });
  return {
    api: createAccountApi({ adapters, httpClient, sendAuthorized, signal }),
    files,
    notifyChange,
    runTransaction: runOperation =>
      database.runTransaction(userId, partition => {
        if (signal.aborted) {
          throw new Error(`The connection of user ${userId} is closed`);
        }
        return runOperation(partition);
      }),
  };
}
