/** Mocks every native library. Import it before the app, and use Jest's fake timers. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, AppState } from 'react-native';
import createInMemoryServer from '../server/createInMemoryServer';
import mockCamera from './mockCamera';
import { WebSocket, XMLHttpRequest } from './networking';
import { createPhoneState, phoneState } from './phoneState';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystem'));
jest.mock('@mhpdev/react-native-speech', () => jest.requireActual('./speech'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./netInfo'));
jest.mock(
  '@sayem314/react-native-keep-awake',
  () => jest.requireActual('./systemLibraries').keepAwake,
);
jest.mock(
  'react-native-haptic-feedback',
  () => jest.requireActual('./systemLibraries').hapticFeedback,
);
jest.mock('react-native-keychain', () => jest.requireActual('./systemLibraries').keychain);
jest.mock('react-native-localize', () => jest.requireActual('./systemLibraries').localize);
jest.mock('react-native-share', () => jest.requireActual('./systemLibraries').share);
jest.mock('react-native-sound', () => jest.requireActual('./sound'));
jest.mock('react-native-video', () => jest.requireActual('./video'));
jest.mock('react-native-view-shot', () => jest.requireActual('./systemLibraries').viewShot);

jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
// axios looks for XMLHttpRequest when it is imported.
Object.assign(global, { WebSocket, XMLHttpRequest });

/**
 * Resets the phone to a fresh install, and returns `phoneState` with `camera` from `mockCamera`.
 * `stateFields` replace the defaults of `createPhoneState`.
 */
export default async function mockPhone({ platform = 'ios', ...stateFields } = {}) {
  await AsyncStorage.clear();
  jest.clearAllTimers();
  AppState.currentState = 'active';
  return Object.assign(phoneState, createPhoneState(), {
    camera: mockCamera({ platform }),
    server: createInMemoryServer(),
    ...stateFields,
  });
}
