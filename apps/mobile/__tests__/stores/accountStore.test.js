import { createSampleHistory } from '../../dev/sampleHistory';
import { seedRecords } from '../../dev/storedRecords';
import { selectIsPremium } from '../../src/stores/premiumStore';
import { buildSession } from '../../test/builders';
import createInMemoryServer from '../../test/server/createInMemoryServer';
import createSyncedDevice, {
  EMAIL,
  OTHER_EMAIL,
  waitForSync,
} from '../../test/sync/createSyncedDevice';
import createTestDevice from '../../test/sync/createTestDevice';
import { advanceTime, runUntilSettled } from '../../test/sync/fakeClock';

const NO_RECORDS = { sessions: [], putts: [], rounds: [] };
const clipBytes = new Uint8Array(1);

beforeEach(() => jest.useFakeTimers());

describe('guest data', () => {
  async function crashDuringTransfer() {
    const server = createInMemoryServer();
    const device = await createTestDevice(server);
    await seedRecords(
      device.services,
      createSampleHistory({ sessionCount: 2, puttsPerSession: 30 }),
    );
    await device.signIn(EMAIL);
    device.process.killAfterWrites(10);
    await runUntilSettled(device.process.exit);
    expect((await device.readRecords()).putts).toHaveLength(25);
    await device.restartApp();
    return { server, device };
  }

  it('causes no request', async () => {
    const server = createInMemoryServer();
    await (await createTestDevice(server)).recordPutt({ clipBytes });
    await advanceTime(600_000);

    expect(server.listRequests()).toEqual([]);
  });

  it('uploads after a sign-in that a crash interrupted', async () => {
    const { server } = await crashDuringTransfer();
    await advanceTime(10_000);

    expect(server.getRecords(EMAIL).putts).toHaveLength(60);
  });

  it('is not split between two accounts', async () => {
    const { device } = await crashDuringTransfer();
    await device.signOut();
    await device.signIn(OTHER_EMAIL);
    await waitForSync();

    expect(await device.readRecords()).toEqual(NO_RECORDS);
  });
});

describe('signing out', () => {
  it('keeps unsynced records for their own account', async () => {
    const { server, device } = await createSyncedDevice();
    device.setConnectionType('none');
    const { id, clipLocalUri } = await device.recordPutt({ clipBytes });
    await device.signOut();
    device.setConnectionType('wifi');

    await device.signIn(OTHER_EMAIL);
    await device.restartApp();
    await advanceTime(60_000);
    expect(server.listRequests('PUT')).toEqual([]);

    await device.signOut();
    await device.signIn(EMAIL);
    await waitForSync();
    expect(server.getRecords(EMAIL).putts).toMatchObject([{ id, clipRemoteKey: clipLocalUri }]);
  });

  it('revokes and discards the refresh token', async () => {
    const { server, device } = await createSyncedDevice();
    await device.signOut();

    expect(server.listRequests('POST /auth/logout')).toHaveLength(1);
    expect(await device.services.tokenStorage.loadTokens()).toBeNull();
  });

  it("gives a putt that arrives after a forced sign-out to its session's account", async () => {
    const { server, device } = await createSyncedDevice();
    server.revokeAllTokens();
    const { id: sessionId } = await device.records.saveSession(buildSession({ endedAt: null }));
    await waitForSync();

    const { id } = await device.recordPutt({ sessionId });

    expect(await device.readRecords()).toEqual(NO_RECORDS);
    await device.signIn(EMAIL);
    await waitForSync();
    expect(server.getRecords(EMAIL).putts).toMatchObject([{ id }]);
  });
});

describe('an account deleted on another phone', () => {
  async function deleteAccountElsewhere(writeCountBeforeCrash = Infinity) {
    const { server, device } = await createSyncedDevice();
    const { sessionId } = await device.recordPutt({ clipBytes });
    await device.updateSettings({ theme: 'dark', surfaceName: "Mina's mat" });
    await device.services.sharing.shareTextFile({ text: 'putts' });
    const { device: otherDevice } = await createSyncedDevice(server);
    device.process.killAfterWrites(writeCountBeforeCrash);
    await otherDevice.api.deleteAccount();
    await waitForSync();
    return { device, sessionId };
  }

  async function expectNoData({ services, stores }) {
    const keys = await services.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key !== 'v1/settings')).toEqual(['v1/account']);
    expect(await services.files.listClips()).toEqual([]);
    expect(services.sharing.controls.shares).toEqual([]);
    expect(stores.settings.getState()).toMatchObject({ theme: 'dark', surfaceName: null });
  }

  it.each([1, 2, 5])('is erased although the app crashed after %i writes', async writeCount => {
    const { device } = await deleteAccountElsewhere(writeCount);
    expect(device.process.isKilled()).toBe(true);

    await device.restartApp();

    await expectNoData(device);
  });

  it('is not written again by a capture that was open', async () => {
    const { device, sessionId } = await deleteAccountElsewhere();

    await device.records.saveSession(buildSession({ id: sessionId }));

    await expectNoData(device);
  });
});

describe('profile', () => {
  const KOREAN_PHONE = { locale: { language: 'ko', region: 'KR', units: 'metric' } };
  const AMERICAN_PHONE = { locale: { language: 'en', region: 'US', units: 'imperial' } };

  async function signInOnTwoPhones() {
    const server = createInMemoryServer();
    const devices = [
      await createTestDevice(server, KOREAN_PHONE),
      await createTestDevice(server, AMERICAN_PHONE),
    ];
    await devices[0].signIn(EMAIL);
    await devices[1].signIn(EMAIL);
    await waitForSync();
    return devices;
  }

  it("comes from the first phone, and the region returns to the phone's at sign-out", async () => {
    const [, device] = await signInOnTwoPhones();
    expect(device.stores.settings.getState()).toMatchObject(KOREAN_PHONE.locale);

    await device.signOut();
    expect(device.stores.settings.getState().region).toBe('US');
  });

  it("merges an offline change with another phone's change", async () => {
    const [first, second] = await signInOnTwoPhones();
    first.setConnectionType('none');
    await first.updateSettings({ handedness: 'left' });
    await second.updateSettings({ units: 'imperial' });
    await first.restartApp();

    first.setConnectionType('wifi');
    await waitForSync();
    second.services.lifecycle.controls.enterForeground();
    await waitForSync();

    [first, second].forEach(({ stores }) =>
      expect(stores.settings.getState()).toMatchObject({ handedness: 'left', units: 'imperial' }),
    );
  });

  it("applies the server's premium flag, also offline, until sign-out", async () => {
    const { server, device } = await createSyncedDevice();
    server.getAccount(EMAIL).user.isPremium = true;
    device.services.lifecycle.controls.enterForeground();
    await waitForSync();
    device.setConnectionType('none');
    await device.restartApp();
    expect(selectIsPremium(device.stores.premium.getState())).toBe(true);

    await device.signOut();
    expect(selectIsPremium(device.stores.premium.getState())).toBe(false);
  });
});
