import createSyncedDevice, { EMAIL, waitForSync } from '../../../test/sync/createSyncedDevice';
import { advanceTime, runUntilSettled } from '../../../test/sync/fakeClock';

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device } = await createSyncedDevice());
});

const countRefreshes = () => server.listRequests('POST /auth/refresh').length;

it('shares one refresh between concurrent 401 replies', async () => {
  const api = device.stores.sync.getState().getApi();
  const earlierCount = countRefreshes();
  server.expireAccessTokens();
  server.queueFault('delayedReply');

  const users = await runUntilSettled(
    Promise.all([api.getAccount(), api.getAccount(), api.getAccount()]),
  );

  expect(users).toMatchObject(Array(3).fill({ email: EMAIL }));
  expect(countRefreshes()).toBe(earlierCount + 1);
});

it('signs out after one refused refresh', async () => {
  const earlierCount = countRefreshes();
  server.revokeAllTokens();

  await device.recordPutt();
  await advanceTime(60_000);

  expect(device.stores.account.getState()).toMatchObject({
    user: null,
    signOutReason: 'invalid_token',
  });
  expect(countRefreshes()).toBe(earlierCount + 1);
});

it.each(['lostRequest', 'serverError', 'proxyUnauthorized'])(
  'stays signed in when a refresh meets %s',
  async fault => {
    server.expireAccessTokens();
    server.queueFault(fault, { prefix: 'POST /auth/refresh', count: 3 });

    await device.recordPutt();
    await advanceTime(30_000);

    expect(server.getRecords(EMAIL).putts).toHaveLength(1);
  },
);

it('signs out when the keychain has no token for the account', async () => {
  await device.services.tokenStorage.clearTokens();

  await device.restartApp();
  await waitForSync();

  expect(device.getUser()).toBeNull();
});
