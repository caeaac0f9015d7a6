const { TestEnvironment } = require("jest-environment-node")

const DEFAULT_TIME_ZONE = "America/New_York"

/** Exposes setTimeZone to tests. Jest's sandbox copies process.env, so a test cannot set TZ. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup()
        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone
        }
        process.env.TZ = DEFAULT_TIME_ZONE
    }

    handleTestEvent(event) {
        if (event.name === "test_done") process.env.TZ = DEFAULT_TIME_ZONE
    }
}
