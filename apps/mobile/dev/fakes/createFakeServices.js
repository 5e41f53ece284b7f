import createFakeCamera from './camera/createFakeCamera';
import createFakeAudio from './createFakeAudio';
import createFakeBilling from './createFakeBilling';
import createFakeFiles from './createFakeFiles';
import createFakeKeyValueStorage from './createFakeKeyValueStorage';
import createFakeLocale from './createFakeLocale';
import createFakeNetwork from './createFakeNetwork';
import createFakeTokenStorage from './createFakeTokenStorage';
import createFakeVideo from './createFakeVideo';
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSharing,
  createFakeSpeech,
} from './outputFakes';

/**
 * Returns a fake of every service in src/device/. Each has a `controls` object for tests.
 * @param {object} [options]
 * @param {(name: string) => Map} [options.createMap] Supplies the maps that hold stored data.
 */
export default function createFakeServices({
  apiBaseUrl = 'http://127.0.0.1:8000',
  locale = {},
  createMap = () => new Map(),
} = {}) {
  return {
    apiBaseUrl,
    audio: createFakeAudio(),
    billing: createFakeBilling(createMap('billing')),
    camera: createFakeCamera(),
    files: createFakeFiles(createMap('clips')),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(createMap('storage')),
    locale: createFakeLocale(locale),
    network: createFakeNetwork(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    tokenStorage: createFakeTokenStorage(createMap('keychain')),
    video: createFakeVideo(),
  };
}
