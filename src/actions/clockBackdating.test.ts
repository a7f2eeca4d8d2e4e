import { buildEntry } from '../../test/builders'
import { createTestContext, listAllEntries, type TestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import { runClockCommand } from './clockCommand'

const NOW = '2026-06-10 15:00'

function clockInAt(context: TestContext, time: string) {
    return runClockCommand(context, { kind: 'clockInEarlier', startAt: parseTime(time) })
}

function clockOutAt(context: TestContext, time: string) {
    return runClockCommand(context, { kind: 'clockOutEarlier', endAt: parseTime(time) })
}

describe('clocking in earlier', () => {
    it('opens an edited entry and captures no location', async () => {
        const context = await createTestContext({ now: NOW, settings: { locationEnabled: true } })

        await clockInAt(context, '2026-06-10 14:30')

        expect(await listAllEntries(context)).toMatchObject([
            {
                startAt: parseTime('2026-06-10 14:30'),
                endAt: null,
                isTimeEdited: true,
                locationStatus: 'off',
            },
        ])
        expect(context.services.location.calls).toEqual([])
    })

    it('resumes a break', async () => {
        const entry = buildEntry({
            start: '2026-06-10 09:00',
            end: '2026-06-10 12:00',
            endReason: 'break',
        })
        const context = await createTestContext({ now: NOW, entries: [entry] })

        const result = await clockInAt(context, '2026-06-10 12:30')

        expect(result).toMatchObject({
            change: 'resumed',
            entry: { startAt: parseTime('2026-06-10 12:30') },
        })
    })

    it('starts at 11:00:29 when 11:00 touches an entry that ended then', async () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 11:00:29' })
        const context = await createTestContext({ now: NOW, entries: [entry] })

        const result = await clockInAt(context, '2026-06-10 11:00')

        expect(result).toMatchObject({ entry: { startAt: parseTime('2026-06-10 11:00:29') } })
    })

    it.each([
        ['2026-06-10 10:30', { kind: 'overlap', otherStartAt: parseTime('2026-06-10 09:00') }],
        ['2026-06-10 15:01', { kind: 'startInFuture' }],
    ])('refuses %s with %j', async (time, error) => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 11:00' })
        const context = await createTestContext({ now: NOW, entries: [entry] })

        const result = await clockInAt(context, time)

        expect(result).toEqual({ kind: 'invalidTime', error })
        expect(await listAllEntries(context)).toEqual([entry])
    })
})

describe('clocking out earlier', () => {
    const openEntry = buildEntry({ start: '2026-06-07 16:00', end: null })

    it('corrects a forgotten clock-out and captures no location', async () => {
        const context = await createTestContext({
            now: NOW,
            entries: [openEntry],
            settings: { locationEnabled: true },
        })

        await clockOutAt(context, '2026-06-07 23:30')

        expect(await listAllEntries(context)).toMatchObject([
            { endAt: parseTime('2026-06-07 23:30'), isTimeEdited: true, outLocationStatus: 'off' },
        ])
        expect(context.services.location.calls).toEqual([])
    })

    it('gives no warning for a long entry whose end the user chose', async () => {
        const context = await createTestContext({ now: NOW, entries: [openEntry] })

        const result = await clockOutAt(context, '2026-06-08 18:00')

        const [entry] = await listAllEntries(context)
        expect(result).toEqual({ kind: 'changed', change: 'clockedOut', entry })
    })

    it.each([
        ['2026-06-07 16:00', 'endNotAfterStart'],
        ['2026-06-10 15:01', 'endInFuture'],
    ])('refuses %s with %s', async (time, kind) => {
        const context = await createTestContext({ now: NOW, entries: [openEntry] })

        const result = await clockOutAt(context, time)

        expect(result).toEqual({ kind: 'invalidTime', error: { kind } })
        expect(await listAllEntries(context)).toEqual([openEntry])
    })
})
