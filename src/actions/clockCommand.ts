import { recordEarlierClockIn, recordEarlierClockOut } from './clockBackdating'
import {
    recordClockIn,
    recordClockOut,
    resumeWork,
    startBreak,
    switchActivity,
    type ClockInInput,
} from './clocking'
import type { ClockResult } from './clockResult'
import type { ActionContext } from './context'

export type ClockCommand =
    | ({ kind: 'clockIn' } & ClockInInput)
    | ({ kind: 'resume' } & ClockInInput)
    | { kind: 'clockOut' }
    | { kind: 'startBreak' }
    | { kind: 'switchActivity'; activityId: string }
    | { kind: 'clockInEarlier'; startAt: number; activityId?: string }
    | { kind: 'clockOutEarlier'; endAt: number }
    /** Clocks out if an entry is open, else clocks in or resumes. */
    | { kind: 'toggle' }

/** The entry point for the screen, notification buttons, quick actions and links. */
export async function runClockCommand(
    context: ActionContext,
    command: ClockCommand,
): Promise<ClockResult> {
    switch (command.kind) {
        case 'clockIn':
            return recordClockIn(context, command)
        case 'resume':
            return resumeWork(context, command)
        case 'clockOut':
            return recordClockOut(context)
        case 'startBreak':
            return startBreak(context)
        case 'switchActivity':
            return switchActivity(context, command.activityId)
        case 'clockInEarlier':
            return recordEarlierClockIn(context, command)
        case 'clockOutEarlier':
            return recordEarlierClockOut(context, command.endAt)
        case 'toggle': {
            const openEntry = await context.repository.entries.getOpen()
            return openEntry === null ? recordClockIn(context) : recordClockOut(context)
        }
    }
}
