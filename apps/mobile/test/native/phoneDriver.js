/** Runs the app from index.js on a mocked phone. Import it first, and use Jest's fake timers. */

import keyValueStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import mockPhone from './mockPhone';
import '../../index';
import { readRecords, seedRecords } from '../../dev/storedRecords';
import { enterCode, submitEmail } from '../accountScreens';
import { buildPutt, buildSession } from '../builders';
import { advanceTime } from '../captureDriver';
import { EMAIL } from '../sync/createSyncedDevice';
import { setConnectionType } from './netInfo';
import { DOCUMENT_DIRECTORY, phoneState } from './phoneState';

const CLIP_DIRECTORY = `${DOCUMENT_DIRECTORY}/clips`;

export { mockPhone };

export const getClipPath = putt => `${CLIP_DIRECTORY}/${putt.id}.mp4`;
export const readPutts = async () => (await readRecords({ keyValueStorage })).putts;
export const changeConnection = type => act(async () => setConnectionType(type));

export async function pressTestId(testId) {
  await fireEventAsync.press(screen.getByTestId(testId));
  await advanceTime(0);
}

/** Mounts the component that the native projects start. */
export async function launchApp() {
  const [, getComponent] = AppRegistry.registerComponent.mock.calls.find(
    ([appName]) => appName === 'Holeward',
  );
  const RootComponent = getComponent();
  await renderAsync(<RootComponent />);
  await advanceTime(0);
}

export async function restartApp() {
  await screen.unmountAsync();
  await launchApp();
}

export async function launchAsGuest() {
  await launchApp();
  await pressTestId('continue-as-guest');
}

export async function launchAndSignIn() {
  await launchApp();
  await submitEmail(EMAIL);
  await enterCode(phoneState.server.getCode(EMAIL));
  await advanceTime(0);
}

/** Before a launch: stores a guest's session of today with one putt and its clip. */
export async function seedPutt(clipBytes = Buffer.from('clip')) {
  const session = buildSession();
  const putt = buildPutt({ sessionId: session.id });
  putt.clipLocalUri = `${putt.id}.mp4`;
  phoneState.directories.add(CLIP_DIRECTORY);
  phoneState.files.set(getClipPath(putt), clipBytes);
  await seedRecords({ keyValueStorage }, { sessions: [session], putts: [putt] });
  return putt;
}

/** From Practice home: opens the replay of today's first putt. */
export async function openReplay() {
  await pressTestId('today-card');
  await pressTestId('putt-row-1');
}
