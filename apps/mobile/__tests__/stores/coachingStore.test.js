import { createStore } from 'zustand';
import createFakeBilling from '../../dev/fakes/createFakeBilling';
import createFakeKeyValueStorage from '../../dev/fakes/createFakeKeyValueStorage';
import createFakeNetwork from '../../dev/fakes/createFakeNetwork';
import createRecordDatabase from '../../src/services/records/recordDatabase';
import createRecordService from '../../src/services/records/recordService';
import createCoachingStore from '../../src/stores/coachingStore';
import createPremiumStore from '../../src/stores/premiumStore';

jest.useFakeTimers();

const USER = { id: 'user-1' };
const FAULTS = [{ code: 'bias_right', drillType: 'gate' }];

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startStore({
  user = USER,
  connectionType = 'wifi',
  storage = createFakeKeyValueStorage(),
  getCoaching = async windowDays => ({ windowDays, faults: FAULTS }),
} = {}) {
  const database = createRecordDatabase(storage);
  const dependencies = {
    database,
    api: { getCoaching: jest.fn(getCoaching) },
    records: createRecordService({ database }),
    network: createFakeNetwork(),
    account: createStore(() => ({ user })),
    premium: createPremiumStore({ billing: createFakeBilling() }),
  };
  dependencies.network.controls.setConnectionType(connectionType);
  const store = createCoachingStore(dependencies);
  const stopWatching = store.getState().watchCoaching();
  await flushPromises();
  return { ...dependencies, storage, store, stopWatching };
}

describe('coachingStore', () => {
  it("fetches a signed-in user's faults at start-up", async () => {
    const { store } = await startStore();

    expect(store.getState().faults).toEqual(FAULTS);
  });

  it('sends no request for a guest', async () => {
    const { api } = await startStore({ user: null });

    expect(api.getCoaching).not.toHaveBeenCalled();
  });

  it('restores the faults after a restart without a connection', async () => {
    const { storage } = await startStore();

    const { store } = await startStore({ storage, connectionType: 'none' });

    expect(store.getState().faults).toEqual(FAULTS);
  });

  it("does not give one account another's faults", async () => {
    const { store, account, network } = await startStore();
    network.controls.setConnectionType('none');

    account.setState({ user: { id: 'user-2' } });
    await flushPromises();

    expect(store.getState()).toMatchObject({ report: null, faults: [] });
  });

  it("erases the faults with the account's data", async () => {
    const { database, storage } = await startStore();

    await database.removePartition(USER.id);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('discards a response that arrives after a sign-out', async () => {
    let resolveRequest;
    const { store, account, storage } = await startStore({
      getCoaching: () =>
        new Promise(resolve => {
          resolveRequest = resolve;
        }),
    });

    account.setState({ user: null });
    resolveRequest({ faults: FAULTS });
    await flushPromises();

    expect(store.getState().faults).toEqual([]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('keeps the faults when a refresh fails', async () => {
    const { store, api } = await startStore();
    api.getCoaching.mockRejectedValue(new Error('Request timed out'));

    await store.getState().refreshReport();

    expect(store.getState()).toMatchObject({ faults: FAULTS, hasRequestFailed: true });
  });

  it('uses fetched faults that cannot be stored', async () => {
    const storage = createFakeKeyValueStorage();
    storage.controls.setWritesFailing(true);

    const { store } = await startStore({ storage });

    expect(store.getState().faults).toEqual(FAULTS);
  });

  it('fetches on reconnection', async () => {
    const { store, network } = await startStore({ connectionType: 'none' });

    network.controls.setConnectionType('cellular');
    await flushPromises();

    expect(store.getState().faults).toEqual(FAULTS);
  });

  it('fetches 30 days when premium is granted', async () => {
    const { api, premium } = await startStore();

    premium.getState().setGrantedByServer(true);

    expect(api.getCoaching.mock.calls).toEqual([[7], [30]]);
  });

  it("sends one request for a minute's record changes", async () => {
    const { api, records } = await startStore();
    api.getCoaching.mockClear();

    records.notifyChange();
    await jest.advanceTimersByTimeAsync(30_000);
    records.notifyChange();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(api.getCoaching).toHaveBeenCalledTimes(1);
  });

  it('cancels a scheduled refresh when it stops watching', async () => {
    const { api, records, stopWatching } = await startStore();
    api.getCoaching.mockClear();

    records.notifyChange();
    stopWatching();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(api.getCoaching).not.toHaveBeenCalled();
  });
});
