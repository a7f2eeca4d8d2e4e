const { TestEnvironment } = require('jest-environment-node')

const DEFAULT_TIME_ZONE = 'America/New_York'

// A test's `process.env` is a copy, so only the environment can change the zone of the process.
function setProcessTimeZone(timeZone) {
    process.env.TZ = timeZone
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup()
        setProcessTimeZone(DEFAULT_TIME_ZONE)
        this.global.setProcessTimeZone = setProcessTimeZone
    }

    handleTestEvent(event) {
        if (event.name === 'test_done') setProcessTimeZone(DEFAULT_TIME_ZONE)
    }
}
