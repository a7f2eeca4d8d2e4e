import { buildActivity, buildEntry } from '../../test/builders'
import { runCommandAt } from '../../test/clock'
import {
    createTestContext,
    listAllEntries,
    type TestContext,
    type TestSetup,
} from '../../test/context'
import { failWrites } from '../../test/fakes/database'
import { NEW_YORK_POSITION } from '../../test/fakes/location'
import { parseTime } from '../../test/time'
import { getItem } from '../domain/array'
import type { LocationFix } from '../services/location'
import { dropPendingFixes } from './locationCapture'
import { setLocationEnabled } from './locationSetting'
import { updateSettings } from './settings'

const TAP_TIME = '2026-06-10 09:00:00'
const NO_STAMP = { locationStatus: 'unavailable', inLat: null, inLng: null }

async function createCapturingContext(setup: TestSetup = {}) {
    const context = await createTestContext({ settings: { locationEnabled: true }, ...setup })
    context.services.location.permission = 'granted'
    return context
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

async function clockIn(context: TestContext) {
    await runCommandAt(context, TAP_TIME, { kind: 'clockIn' })
    await flushPromises()
}

/** Clocks in and returns the function that delivers the fix at a given time. Later fixes never arrive. */
async function clockInWithPendingFix(context: TestContext) {
    const { services } = context
    const resolvers: ((fix: LocationFix) => void)[] = []
    services.location.produceFix = () => new Promise((resolve) => resolvers.push(resolve))
    await clockIn(context)

    return async (time: string, fields: Partial<LocationFix> = {}) => {
        services.nowMs = parseTime(time)
        resolvers[0]?.({ ...NEW_YORK_POSITION, measuredAt: services.nowMs, ...fields })
        await flushPromises()
    }
}

beforeEach(() => {
    jest.useFakeTimers()
})

afterEach(() => {
    jest.useRealTimers()
})

describe('a stamp', () => {
    it('is attached to the start at clock-in', async () => {
        const context = await createCapturingContext()

        await clockIn(context)

        expect(await listAllEntries(context)).toMatchObject([
            {
                locationStatus: 'captured',
                inLat: 40.74171,
                inLng: -73.98931,
                inAccuracyM: 12,
                outLocationStatus: 'off',
            },
        ])
    })

    it.each(['clockOut', 'startBreak'] as const)('is attached to the end by %s', async (kind) => {
        const entries = [buildEntry({ start: '2026-06-10 08:00', end: null })]
        const context = await createCapturingContext({ entries })

        await runCommandAt(context, TAP_TIME, { kind })
        await flushPromises()

        expect(await listAllEntries(context)).toMatchObject([
            {
                locationStatus: 'off',
                outLocationStatus: 'captured',
                outLat: 40.74171,
                outLng: -73.98931,
                outAccuracyM: 12,
            },
        ])
    })

    it('is attached to both entries of a switch from one fix', async () => {
        const studio = buildActivity({ name: 'Studio' })
        const entries = [buildEntry({ start: '2026-06-10 08:00', end: null })]
        const context = await createCapturingContext({ activities: [studio], entries })

        await runCommandAt(context, TAP_TIME, { kind: 'switchActivity', activityId: studio.id })
        await flushPromises()

        expect(await listAllEntries(context)).toMatchObject([
            { outLocationStatus: 'captured' },
            { locationStatus: 'captured' },
        ])
        expect(context.services.location.calls).toEqual(['getPermission', 'getFix'])
    })

    it('keeps latitude and longitude 0', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)

        await deliverFix('2026-06-10 09:00:01', { latitude: 0, longitude: 0, accuracyM: null })

        expect(await listAllEntries(context)).toMatchObject([
            { locationStatus: 'captured', inLat: 0, inLng: 0, inAccuracyM: null },
        ])
    })

    it('that arrives after clock-out leaves the entry closed and 3 s long', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        await runCommandAt(context, '2026-06-10 09:00:03', { kind: 'clockOut' })

        await deliverFix('2026-06-10 09:00:08')

        expect(await listAllEntries(context)).toMatchObject([
            {
                startAt: parseTime('2026-06-10 09:00:00'),
                endAt: parseTime('2026-06-10 09:00:03'),
                status: 'closed',
                locationStatus: 'captured',
                outLocationStatus: 'unavailable',
            },
        ])
    })
})

describe('no request is made', () => {
    it('while capture is off', async () => {
        const context = await createTestContext()

        await clockIn(context)

        expect(context.services.location.calls).toEqual([])
        expect(await listAllEntries(context)).toMatchObject([{ locationStatus: 'off' }])
    })

    it.each([
        ['the device clock is before the start', { start: '2026-06-10 09:30', end: null }],
        [
            'a clock-out ends a break',
            { start: '2026-06-10 08:00', end: '2026-06-10 08:30', endReason: 'break' },
        ],
    ] as const)('when %s, since the end is not the time of the tap', async (_, fields) => {
        const context = await createCapturingContext({ entries: [buildEntry(fields)] })

        await runCommandAt(context, TAP_TIME, { kind: 'clockOut' })

        expect(context.services.location.calls).toEqual([])
        expect(await listAllEntries(context)).toMatchObject([{ outLocationStatus: 'off' }])
    })
})

describe('the permission', () => {
    it('gives denied at both ends without a prompt once it is revoked', async () => {
        const context = await createCapturingContext()
        context.services.location.permission = 'denied'

        await clockIn(context)
        await runCommandAt(context, '2026-06-10 10:00', { kind: 'clockOut' })
        await flushPromises()

        expect(await listAllEntries(context)).toMatchObject([
            { locationStatus: 'denied', outLocationStatus: 'denied' },
        ])
        expect(context.services.location.calls).toEqual(['getPermission', 'getPermission'])
    })

    it.each([
        ['granted', 'captured'],
        ['denied', 'denied'],
    ] as const)('is requested when undetermined, and %s gives %s', async (answer, status) => {
        const context = await createCapturingContext()
        context.services.location.permission = 'undetermined'
        context.services.location.promptResult = answer

        await clockIn(context)

        expect(await listAllEntries(context)).toMatchObject([{ locationStatus: status }])
    })
})

describe('the status stays unavailable', () => {
    it.each(['produceFix', 'getPermission'] as const)('when %s never resolves', async (method) => {
        const context = await createCapturingContext()
        context.services.location[method] = () => new Promise<never>(() => undefined)

        await clockIn(context)
        await jest.advanceTimersByTimeAsync(10_000)

        expect(await listAllEntries(context)).toMatchObject([{ status: 'open', ...NO_STAMP }])
    })

    it('when the request fails', async () => {
        const context = await createCapturingContext()
        context.services.location.produceFix = () => Promise.reject(new Error('Services are off'))

        await clockIn(context)

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('when the fix cannot be stored', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        failWrites(context.services.database)

        await deliverFix('2026-06-10 09:00:01')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })
})

describe('a fix is discarded', () => {
    it('after the 10 s timer', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        await jest.advanceTimersByTimeAsync(10_000)

        await deliverFix('2026-06-10 09:00:05')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('after 10 s although the timer was suspended', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)

        await deliverFix('2026-06-10 09:00:10.001')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('when it was measured over 30 s before the tap', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)

        await deliverFix('2026-06-10 09:00:01', { measuredAt: parseTime('2026-06-10 08:59:29') })

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('after the entry is deleted', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        const { id } = getItem(await listAllEntries(context), 0)
        await context.repository.runTransaction(({ entries }) => entries.delete(id))
        const listener = jest.fn()
        context.repository.subscribe(listener)

        await deliverFix('2026-06-10 09:00:05')

        expect(listener).not.toHaveBeenCalled()
    })

    it('after the start is edited', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        const { id } = getItem(await listAllEntries(context), 0)
        await context.repository.runTransaction(({ entries }) =>
            entries.update(id, { startAt: parseTime('2026-06-10 08:00'), updatedAt: 0 }),
        )

        await deliverFix('2026-06-10 09:00:05')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('after capture is turned off', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        await updateSettings(context, { locationEnabled: false })

        await deliverFix('2026-06-10 09:00:05')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('after capture is turned off and on again', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        await setLocationEnabled(context, false)
        await setLocationEnabled(context, true)

        await deliverFix('2026-06-10 09:00:05')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })

    it('after pending fixes are dropped', async () => {
        const context = await createCapturingContext()
        const deliverFix = await clockInWithPendingFix(context)
        dropPendingFixes(context)

        await deliverFix('2026-06-10 09:00:05')

        expect(await listAllEntries(context)).toMatchObject([NO_STAMP])
    })
})
