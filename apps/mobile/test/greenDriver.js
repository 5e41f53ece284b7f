/** Drives the virtual green in the whole app, on a scripted camera. Needs fake timers. */

import { fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../dev/fakes/createFakeServices';
import { seedRecords } from '../dev/storedRecords';
import { advanceTime, armCapture, pressButton, strikePutt } from './captureDriver';
import createScriptedCamera from './createScriptedCamera';
import { toRecords } from './greenBuilders';
import renderApp from './renderApp';

export async function pressTestId(testID) {
  await fireEventAsync.press(screen.getByTestId(testID));
  await advanceTime(0);
}

/** Starts the app as a guest with the records of `game`, and resolves to its services. */
export async function openApp(game) {
  const services = { ...createFakeServices(), camera: createScriptedCamera() };
  await seedRecords(services, game ? toRecords(game) : {});
  await renderApp(services);
  await advanceTime(0);
  return services;
}

export async function openStartingLine(game) {
  const services = await openApp(game);
  await pressTestId('tab-Green');
  return services;
}

/** Stops the app, starts it on the same storage, and opens Starting Line. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await renderApp(services);
  await advanceTime(0);
  await pressTestId('tab-Green');
}

/** Starts Practice with the default settings, arms capture, and resolves to the services. */
export async function startPractice() {
  const services = await openStartingLine();
  await pressButton('Start practice');
  await armCapture(services);
  return services;
}

/** Resumes `game`, which needs a putt, arms capture, and resolves to the services. */
export async function resumeGame(game) {
  const services = await openStartingLine(game);
  await pressButton('Resume');
  await armCapture(services);
  return services;
}

/** Strikes a putt and skips its roll-out. */
export async function puttToResult(services, measurementFields) {
  await strikePutt(services, measurementFields);
  await pressButton('Skip');
}
