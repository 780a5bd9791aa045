const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in the `timeZone` option. A test cannot set `TZ`: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  async setup() {
    process.env.TZ = this.timeZone;
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
