import Chance from 'chance';
import fc from 'fast-check';
import { FAULTS } from '../../../test/server/faults';
import { EMAIL, OTHER_EMAIL } from '../../../test/sync/createSyncedDevice';
import createSyncScenario, { getOwner, STEPS } from '../../../test/sync/createSyncScenario';
import { advanceTime } from '../../../test/sync/fakeClock';

const SEED = 20270109;
const RUN_COUNT = Number(process.env.SYNC_FAULT_RUNS ?? 40);
const STEP_WEIGHTS = {
  startSession: 4,
  recordPutt: 8,
  editNote: 6,
  deletePutt: 3,
  switchAccount: 3,
  crashApp: 3,
  changeNetwork: 2,
  injectFault: 6,
  passTime: 5,
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS).flatMap(name => Array(STEP_WEIGHTS[name] ?? 1).fill(name)),
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(999),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
});

const listIds = records => records.map(record => record.id).sort();

async function expectNoLeakOrResurrection(model, device) {
  const owner = getOwner(device);
  const { sessions } = await device.records.listSessionPage({ limit: Infinity });
  const { putts } = await device.readRecords();
  expect(sessions.filter(({ id }) => model.get(id).owner !== owner)).toEqual([]);
  expect([...sessions, ...putts].filter(({ id }) => device.deletedIds.has(id))).toEqual([]);
}

function expectModelRecords({ sessions, putts, rounds }, expectedSessions) {
  const expectations = [...expectedSessions.values()];
  expect(listIds(sessions)).toEqual([...expectedSessions.keys()].sort());
  expect(listIds(putts)).toEqual(
    expectations.flatMap(({ clipsByPuttId }) => [...clipsByPuttId.keys()]).sort(),
  );
  expect(listIds(rounds)).toEqual(expectations.map(({ roundId }) => roundId).sort());
  // The phones share one clock, so the last edit has the latest `updatedAt`.
  sessions.forEach(({ id, note }) =>
    expect(note).toBe(expectedSessions.get(id).versions.at(-1).note),
  );
  putts.forEach(({ id, clipRemoteKey }) => expect(clipRemoteKey).toBe(`${id}.mp4`));
}

async function expectConvergence({ server, devices, model }, email) {
  server.clearFaults();
  for (const device of devices) {
    device.setConnectionType('wifi');
    await STEPS.switchAccount({ device, model, email });
  }
  await advanceTime(60_000);

  const expectedSessions = new Map(
    [...model].filter(([, { owner, isDeleted }]) => owner === email && !isDeleted),
  );
  const serverRecords = server.getRecords(email);
  expectModelRecords(serverRecords, expectedSessions);
  serverRecords.putts.forEach(({ id, sessionId, clipRemoteKey }) =>
    expect(server.getAccount(email).clips.get(clipRemoteKey).bytes).toEqual(
      model.get(sessionId).clipsByPuttId.get(id),
    ),
  );
  for (const device of devices) {
    const records = await device.readRecords();
    expectModelRecords(records, expectedSessions);
    expect(
      Object.values(records)
        .flat()
        .filter(record => !record.synced),
    ).toEqual([]);
  }
}

async function runScenario(steps) {
  jest.useFakeTimers({ now: new Date('2027-01-01T10:00:00Z') });
  const chance = new Chance(SEED);
  Math.random = () => chance.random();
  const scenario = await createSyncScenario();

  for (const { name, deviceIndex, ...choices } of steps) {
    const device = scenario.devices[deviceIndex];
    await STEPS[name]({ ...scenario, device, ...choices });
    await expectNoLeakOrResurrection(scenario.model, device);
  }

  await expectConvergence(scenario, EMAIL);
  await expectConvergence(scenario, OTHER_EMAIL);
}

const originalRandom = Math.random;

afterEach(() => {
  Math.random = originalRandom;
  jest.useRealTimers();
});

it(
  'loses, duplicates, resurrects and leaks nothing under faults, crashes and account switches',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 100, size: 'max' }), runScenario),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        unbiased: true,
      },
    ),
  RUN_COUNT * 3000,
);
