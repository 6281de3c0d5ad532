const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, which Date does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
