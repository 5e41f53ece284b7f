// eslint-disable-next-line @react-native/no-deep-imports -- the environment has no top-level export
const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/**
 * Runs a test file in a time zone that has daylight saving. A test cannot set `TZ` itself, because
 * its `process.env` is a copy.
 */
module.exports = class NewYorkEnvironment extends ReactNativeEnvironment {
  async setup() {
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = 'America/New_York';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
