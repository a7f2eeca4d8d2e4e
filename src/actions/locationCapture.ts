import type { Transaction } from '../db/tables'
import { SECOND_MS } from '../domain/duration'
import type { TimeEntry } from '../domain/types'
import type { LocationFix, LocationProvider } from '../services/location'
import type { ActionContext } from './context'

/** The end of an entry that a stamp belongs to. */
export interface StampTarget {
    entryId: string
    end: 'in' | 'out'
}

export interface Capture {
    targets: readonly StampTarget[]
    tapAt: number
}

type CaptureResult = LocationFix | 'denied'

const FIX_TIMEOUT_MS = 10 * SECOND_MS
/** A device may answer with a cached position. One measured this long before the tap is stale. */
const MAX_FIX_AGE_MS = 30 * SECOND_MS

async function requestFix(location: LocationProvider): Promise<CaptureResult> {
    let permission = await location.getPermission()
    if (permission === 'undetermined') permission = await location.requestPermission()
    return permission === 'granted' ? location.getFix() : 'denied'
}

/** Android stops timers in the background, so the timeout is also checked against the current time. */
function isFreshAndWithinTimeout(result: CaptureResult, tapAt: number, nowMs: number): boolean {
    const isFresh = result === 'denied' || result.measuredAt >= tapAt - MAX_FIX_AGE_MS
    return isFresh && Math.abs(nowMs - tapAt) <= FIX_TIMEOUT_MS
}

function buildStamp(end: StampTarget['end'], result: CaptureResult): Partial<TimeEntry> {
    if (result === 'denied') {
        return end === 'in' ? { locationStatus: 'denied' } : { outLocationStatus: 'denied' }
    }
    const { latitude, longitude, accuracyM } = result
    return end === 'in'
        ? { locationStatus: 'captured', inLat: latitude, inLng: longitude, inAccuracyM: accuracyM }
        : {
              outLocationStatus: 'captured',
              outLat: latitude,
              outLng: longitude,
              outAccuracyM: accuracyM,
          }
}

async function writeStamps(
    transaction: Transaction,
    { targets, tapAt }: Capture,
    result: CaptureResult,
    nowMs: number,
): Promise<void> {
    for (const { entryId, end } of targets) {
        const entry = await transaction.entries.get(entryId)
        // The entry may have been deleted, or its time edited, since the tap.
        const recordedAt = end === 'in' ? entry?.startAt : entry?.endAt
        if (recordedAt !== tapAt) continue
        await transaction.entries.update(entryId, { ...buildStamp(end, result), updatedAt: nowMs })
    }
}

/**
 * Requests one fix and attaches it to `capture.targets`, which are already stored as `unavailable`.
 * It never rejects: after any failure they keep that status.
 */
export async function captureLocation(context: ActionContext, capture: Capture): Promise<void> {
    const { repository, services } = context
    const { pendingCaptures } = context
    pendingCaptures.add(capture)
    const timeoutId = setTimeout(() => pendingCaptures.delete(capture), FIX_TIMEOUT_MS)

    try {
        const result = await requestFix(services.location)
        const nowMs = services.getNowMs()
        if (!isFreshAndWithinTimeout(result, capture.tapAt, nowMs)) return

        await repository.runTransaction(async (transaction) => {
            const { locationEnabled } = await transaction.settings.get()
            if (locationEnabled && pendingCaptures.has(capture)) {
                await writeStamps(transaction, capture, result, nowMs)
            }
        })
    } catch {
        // The stored status `unavailable` is the report of this failure.
    } finally {
        clearTimeout(timeoutId)
        pendingCaptures.delete(capture)
    }
}

/** Discards the result of every fix that has been requested and not yet stored. */
export function dropPendingFixes(context: ActionContext): void {
    context.pendingCaptures.clear()
}
