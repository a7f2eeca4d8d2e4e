import { runClockCommand, type ClockCommand } from '../src/actions/clockCommand'
import type { TestContext } from './context'
import { parseTime } from './time'

/** Sets the device clock to `time` and runs `command`. */
export function runCommandAt(context: TestContext, time: string, command: ClockCommand) {
    context.services.nowMs = parseTime(time)
    return runClockCommand(context, command)
}
