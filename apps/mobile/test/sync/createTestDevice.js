/** A phone that runs the app without its screens, on fake timers. Each storage call takes 1 ms. */

import createFakeServices from '../../dev/fakes/createFakeServices';
import { readRecords } from '../../dev/storedRecords';
import createRuntime from '../../src/stores/createRuntime';
import { buildPutt, buildSession } from '../builders';
import { sleep } from '../server/faults';
import createKillableProcess from './createKillableProcess';
import { runUntilSettled } from './fakeClock';

/** Returns the methods of `service`, each changed to run timers until it finishes. */
function driveMethods(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [
      name,
      (...parameters) => runUntilSettled(method(...parameters)),
    ]),
  );
}

export default async function createTestDevice(server, serviceOptions) {
  const services = createFakeServices({ serverTransport: server.transport, ...serviceOptions });
  let stopListeners;

  const device = {
    services,
    getUser: () => device.stores.account.getState().user,
    readRecords: () => readRecords(services),
    setConnectionType: services.network.controls.setConnectionType,
    signOut: () => runUntilSettled(device.stores.account.getState().signOut()),
    updateSettings: changes =>
      runUntilSettled(device.stores.settings.getState().updateSettings(changes)),

    /** Kills the app if it is running, and starts it. */
    async restartApp() {
      device.process?.killNow();
      stopListeners?.();
      const process = createKillableProcess(() => sleep(1));
      const runtime = createRuntime({
        ...services,
        files: process.guardAdapter(services.files),
        keyValueStorage: process.guardStorage(services.keyValueStorage),
        tokenStorage: process.guardAdapter(services.tokenStorage),
      });
      const { api, clips, records } = runtime.services;
      Object.assign(device, {
        process,
        stores: runtime.stores,
        api: driveMethods(api),
        clips: driveMethods(clips),
        records: driveMethods(records),
      });
      await runUntilSettled(runtime.loadState());
      stopListeners = runtime.startListeners();
    },

    async signIn(email) {
      const { requestCode, signIn } = device.stores.account.getState();
      await runUntilSettled(requestCode(email));
      await runUntilSettled(signIn({ email, code: server.getCode(email) }));
    },

    /** Stores a putt, with `clipBytes` as its clip if given, and in a new session by default. */
    async recordPutt({ clipBytes, ...fields } = {}) {
      const sessionId = fields.sessionId ?? (await device.records.saveSession(buildSession())).id;
      const putt = buildPutt({ ...fields, sessionId });
      if (clipBytes) {
        putt.clipLocalUri = `${putt.id}.mp4`;
        services.files.controls.writeClip(putt.clipLocalUri, clipBytes);
      }
      return device.records.savePutt(putt);
    },
  };

  await device.restartApp();
  return device;
}
