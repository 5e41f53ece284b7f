/** Two phones, two accounts and a server, with a model of what each account must end up with. */

import createInMemoryServer from '../server/createInMemoryServer';
import { EMAIL, OTHER_EMAIL } from './createSyncedDevice';
import createTestDevice from './createTestDevice';
import { advanceTime, runUntilSettled } from './fakeClock';
import { sleep } from '../server/faults';
import { buildRound, buildSession } from '../builders';
import { ApiError } from '../../src/services/api/httpClient';

const FAULT_PREFIXES = ['', 'PUT /sessions', 'PUT /putts', 'PUT /clips', 'DELETE', 'GET /changes'];

const pickItem = (items, choice) => items[choice % items.length];

/** Returns the email of the signed-in account, or else the device, which stands for its guest. */
export const getOwner = device => device.getUser()?.email ?? device;

/** Saving rejects when the other phone has just deleted the session. */
function ignoreMissingSession(error) {
  expect(error.message).toContain('is not stored');
}

/** Makes a step act on one of the sessions that the device shows. */
const withSession = runStep => async context => {
  const { device, model, choice } = context;
  const owner = getOwner(device);
  const session = pickItem((await device.records.listSessionPage()).sessions, choice);
  const putts = session && (await device.records.listPutts(session.id));
  if (session && getOwner(device) === owner) {
    await runStep({ ...context, sessionId: session.id, putts, expected: model.get(session.id) });
  }
};

/** Each step takes `{server, model, device, choice, fault}`; `choice` is a random integer. */
export const STEPS = {
  async startSession({ device, model }) {
    const owner = getOwner(device);
    const session = await device.records.saveSession(buildSession({ kind: 'green' }));
    const round = await device.records.saveRound(buildRound({ sessionId: session.id }));
    model.set(session.id, {
      owner,
      versions: [session],
      roundId: round.id,
      clipsByPuttId: new Map(),
    });
  },

  recordPutt: withSession(async ({ device, sessionId, expected, choice }) => {
    const clipBytes = Buffer.from(`clip ${choice}`);
    const putt = await device.recordPutt({ sessionId, clipBytes }).catch(ignoreMissingSession);
    if (putt) {
      expected.clipsByPuttId.set(putt.id, clipBytes);
    }
  }),

  editNote: withSession(async ({ device, sessionId, expected, choice }) => {
    const session = await device.records.updateSession(sessionId, { note: `note ${choice}` });
    if (session) {
      expected.versions.push(session);
    }
  }),

  deletePutt: withSession(async ({ device, putts, expected, choice }) => {
    const putt = pickItem(putts, choice);
    if (putt) {
      await device.records.deletePutt(putt.id);
      device.deletedIds.add(putt.id);
      expected.clipsByPuttId.delete(putt.id);
    }
  }),

  deleteSession: withSession(async ({ device, sessionId, expected }) => {
    await device.records.deleteSession(sessionId);
    device.deletedIds.add(sessionId);
    Object.assign(expected, { isDeleted: true });
  }),

  signOut: async ({ device }) => device.getUser() && device.signOut(),

  async switchAccount({
    device,
    model,
    choice,
    email = pickItem([EMAIL, EMAIL, OTHER_EMAIL], choice),
  }) {
    await STEPS.signOut({ device });
    try {
      await device.signIn(email);
    } catch (error) {
      expect(error).toBeInstanceOf(ApiError);
      return;
    }
    [...model.values()]
      .filter(({ owner }) => owner === device)
      .forEach(expected => Object.assign(expected, { owner: email }));
  },

  async crashApp({ device, choice }) {
    device.process.killAfterWrites(choice % 40);
    await runUntilSettled(Promise.race([device.process.exit, sleep(3000)]));
    await device.restartApp();
  },

  freeClipStorage: ({ device }) => device.clips.removeUploadedClips(),
  changeNetwork: ({ device, choice }) =>
    device.setConnectionType(pickItem(['wifi', 'cellular', 'none'], choice)),
  injectFault: ({ server, fault, choice }) =>
    server.queueFault(fault, { prefix: pickItem(FAULT_PREFIXES, choice) }),
  expireAccessTokens: ({ server }) => server.expireAccessTokens(),
  revokeTokens: ({ server }) => server.revokeAllTokens(),
  passTime: ({ choice }) => advanceTime(pickItem([5, 30, 200, 3000, 20_000], choice)),
};

/** Both phones start signed in to the same account. `model` maps each session id to its state. */
export default async function createSyncScenario() {
  const server = createInMemoryServer();
  const devices = [await createTestDevice(server), await createTestDevice(server)];
  for (const device of devices) {
    device.deletedIds = new Set();
    await device.signIn(EMAIL);
  }
  return { server, devices, model: new Map() };
}
