/** The account's tokens, in the keychain. */

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.holeward.app.tokens';

export default {
  async loadTokens() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
