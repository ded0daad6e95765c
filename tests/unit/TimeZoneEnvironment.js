const { TestEnvironment } = require('jest-environment-node');

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Provides the global `setProcessTimeZone`. A test's own `process.env` is a copy without effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone(this.initialTimeZone);
    await super.teardown();
  }
};
