/** The state behind the mocks of the native libraries. Tests set its inputs and read its outputs. */

export const TEMPORARY_DIRECTORY = '/app/tmp';
export const CACHE_DIRECTORY = '/app/Caches';
export const DOCUMENT_DIRECTORY = '/app/Documents';

export function createPhoneState() {
  return {
    /** The bytes of each file, by path. */
    files: new Map(),
    directories: new Set([TEMPORARY_DIRECTORY, CACHE_DIRECTORY, DOCUMENT_DIRECTORY]),
    freeBytes: 10e9,
    keychain: new Map(),
    locale: { languageTags: ['en-GB'], country: 'GB', usesMetricSystem: true },
    connectionType: 'wifi',
    server: null,
    /** The URL of every request and socket. */
    requestedUrls: [],
    hasSpeechEngine: true,
    utterances: [],
    sounds: new Set(),
    hapticTypes: [],
    isScreenKeptAwake: false,
    player: null,
    shares: [],
  };
}

export const phoneState = createPhoneState();
