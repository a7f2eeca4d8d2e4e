import type { DeviceStateKey } from '../db/deviceStateTable'
import type { Transaction } from '../db/tables'
import { isOverlong, type ClockState } from '../domain/clockState'
import { createEntry } from '../domain/entry'
import type { EndReason, LocationStatus, Settings, TimeEntry } from '../domain/types'
import { createRefusal, type ClockChange, type ClockResult } from './clockResult'
import { queryClockState } from './clockState'
import type { ActionContext } from './context'
import { captureLocation, type StampTarget } from './locationCapture'
import { runWithNoteDrafts } from './noteDraft'

/** What a clock action reads and writes. Omitting `earlierAt` records the time of the tap. */
export interface ClockTransaction {
    transaction: Transaction
    state: ClockState
    settings: Settings
    tapAt: number
    openEntry: (activityId: string, earlierAt?: number) => Promise<TimeEntry>
    closeEntry: (
        entry: TimeEntry,
        endReason: EndReason,
        earlierAt?: number,
    ) => Promise<Pick<ClockChange, 'entry' | 'warning'>>
}

const DOUBLE_TAP_MS = 500

const LAST_CHANGE_AT_KEY: DeviceStateKey<number | null> = {
    name: 'lastClockChangeAt',
    defaultValue: null,
}

/** A last change in the future means that the device clock was set back, not that the user tapped twice. */
function isDoubleTap(lastChangeAt: number | null, tapAt: number): boolean {
    return lastChangeAt !== null && tapAt >= lastChangeAt && tapAt - lastChangeAt < DOUBLE_TAP_MS
}

/** Each end that is recorded at `tapAt` while capture is on is appended to `stampTargets`. */
async function createClockTransaction(
    { services }: ActionContext,
    transaction: Transaction,
    tapAt: number,
    stampTargets: StampTarget[],
): Promise<ClockTransaction> {
    const settings = await transaction.settings.get()
    const state = await queryClockState(transaction, tapAt)

    function requestStamp(target: StampTarget, isAtTap: boolean): LocationStatus {
        if (!settings.locationEnabled || !isAtTap) return 'off'
        stampTargets.push(target)
        return 'unavailable'
    }

    return {
        transaction,
        state,
        settings,
        tapAt,
        async openEntry(activityId, earlierAt) {
            const id = services.createId()
            const isBackdated = earlierAt !== undefined
            const entry = createEntry(
                {
                    id,
                    activityId,
                    startAt: earlierAt ?? tapAt,
                    endAt: null,
                    source: 'live',
                    isTimeEdited: isBackdated,
                    locationStatus: requestStamp({ entryId: id, end: 'in' }, !isBackdated),
                },
                tapAt,
            )
            await transaction.entries.insert([entry])
            if (activityId !== settings.lastActivityId) {
                await transaction.settings.update({ lastActivityId: activityId })
            }
            return entry
        },
        async closeEntry(openEntry, endReason, earlierAt) {
            const isBackdated = earlierAt !== undefined
            const isClockSetBack = tapAt < openEntry.startAt
            const changes = {
                endAt: earlierAt ?? Math.max(tapAt, openEntry.startAt),
                status: 'closed' as const,
                endReason,
                isTimeEdited: openEntry.isTimeEdited || isBackdated,
                outLocationStatus: requestStamp(
                    { entryId: openEntry.id, end: 'out' },
                    !isBackdated && !isClockSetBack,
                ),
                updatedAt: tapAt,
            }
            await transaction.entries.update(openEntry.id, changes)

            const entry = { ...openEntry, ...changes }
            if (isClockSetBack) return { entry, warning: { kind: 'clockSetBack', entry } }
            if (!isBackdated && isOverlong(entry, tapAt)) {
                return { entry, warning: { kind: 'overlong', entry } }
            }
            return { entry }
        },
    }
}

/**
 * Runs `callback` under the rules that all clock actions share: a double tap is refused, a typed note
 * is stored, and the location is requested after the commit without being awaited.
 */
export async function runClockTransaction(
    context: ActionContext,
    callback: (clock: ClockTransaction) => Promise<ClockResult>,
): Promise<ClockResult> {
    const tapAt = context.services.getNowMs()
    const stampTargets: StampTarget[] = []

    const result = await runWithNoteDrafts(context, async (transaction) => {
        if (isDoubleTap(await transaction.deviceState.get(LAST_CHANGE_AT_KEY), tapAt)) {
            return createRefusal('doubleTap')
        }
        const clock = await createClockTransaction(context, transaction, tapAt, stampTargets)
        const callbackResult = await callback(clock)
        if (callbackResult.kind === 'changed') {
            await transaction.deviceState.set(LAST_CHANGE_AT_KEY, tapAt)
        }
        return callbackResult
    })

    if (stampTargets.length > 0) void captureLocation(context, { targets: stampTargets, tapAt })
    return result
}
