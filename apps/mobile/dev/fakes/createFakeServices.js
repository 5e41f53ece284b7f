import { ACCOUNT_KEY } from '../../src/services/records/storageKeys';
import createFakeCamera from './camera/createFakeCamera';
import createFakeAudio from './createFakeAudio';
import createFakeBilling from './createFakeBilling';
import createFakeFiles from './createFakeFiles';
import createFakeKeyValueStorage from './createFakeKeyValueStorage';
import createFakeLifecycle from './createFakeLifecycle';
import createFakeLocale from './createFakeLocale';
import createFakeNetwork from './createFakeNetwork';
import createFakeTokenStorage from './createFakeTokenStorage';
import createFakeTransport from './createFakeTransport';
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
 * @param {object} [options.serverTransport] Reaches a server; by default every request fails.
 * @param {boolean} [options.isGuest] Whether the user has already chosen to continue as a guest.
 */
export default function createFakeServices({
  apiBaseUrl = 'http://127.0.0.1:8000',
  locale = {},
  createMap = () => new Map(),
  serverTransport = null,
  isGuest = true,
} = {}) {
  const network = createFakeNetwork();
  const transport = createFakeTransport(network, serverTransport);
  const storageEntries = createMap('storage');
  if (isGuest && !storageEntries.has(ACCOUNT_KEY)) {
    storageEntries.set(ACCOUNT_KEY, JSON.stringify({ isGuest }));
  }
  return {
    apiBaseUrl,
    audio: createFakeAudio(),
    billing: createFakeBilling(createMap('billing')),
    camera: createFakeCamera(),
    files: createFakeFiles(createMap('clips'), transport),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(storageEntries),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(locale),
    network,
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    tokenStorage: createFakeTokenStorage(createMap('keychain')),
    transport,
    video: createFakeVideo(),
  };
}
