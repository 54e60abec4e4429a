const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in the zone of its `@timeZone` pragma. A test's `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = context.docblockPragmas.timeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
