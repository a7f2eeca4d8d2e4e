import {
    buildActivity,
    buildEntry,
    buildTodayEntry,
    buildTodayRange,
    WORK_ID,
} from '../../test/builders'
import { archiveWorkActivity, createTestContext, listAllEntries } from '../../test/context'
import { parseTime } from '../../test/time'
import {
    loadManualEntry,
    previewManualEntry,
    saveManualEntry,
    type ManualEntryInput,
} from './manualEntry'

function buildInput(start: string, end: string, fields: Partial<ManualEntryInput> = {}) {
    return {
        activityId: WORK_ID,
        range: buildTodayRange(start, end),
        breakRange: null,
        noteText: '',
        isNotePrivate: false,
        ...fields,
    }
}

function buildTime(text: string) {
    return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) }
}

describe('saveManualEntry', () => {
    it.each([
        ['makes its activity the last one used', [], true],
        [
            'leaves the last activity alone while an entry is open',
            [buildEntry({ start: '2026-06-10 14:45', end: null })],
            false,
        ],
    ])('%s', async (_title, entries, isExpectedLast) => {
        const studio = buildActivity({ name: 'Studio' })
        const context = await createTestContext({ activities: [studio], entries })

        await saveManualEntry(context, buildInput('13:00', '14:30', { activityId: studio.id }))

        expect((await context.repository.settings.get()).lastActivityId).toBe(
            isExpectedLast ? studio.id : null,
        )
    })

    it('stores a closed manual entry without a location although capture is on', async () => {
        const context = await createTestContext({ settings: { locationEnabled: true } })

        await saveManualEntry(context, buildInput('13:00', '14:30', { noteText: ' Invoices ' }))

        expect(await listAllEntries(context)).toMatchObject([
            {
                ...buildTodayRange('13:00', '14:30'),
                status: 'closed',
                source: 'manual',
                note: 'Invoices',
                locationStatus: 'off',
                outLocationStatus: 'off',
                tzOffsetMin: -240,
                isTimeEdited: false,
            },
        ])
    })

    it('stores the start that was snapped to the previous entry', async () => {
        const context = await createTestContext({ entries: [buildTodayEntry('09:00', '11:00:29')] })

        await saveManualEntry(context, buildInput('11:00', '12:00'))

        expect((await listAllEntries(context))[1]).toMatchObject(
            buildTodayRange('11:00:29', '12:00'),
        )
    })

    it('stores one entry when the same input is saved twice at once', async () => {
        const context = await createTestContext()
        const input = buildInput('13:00', '14:30')

        await Promise.all([saveManualEntry(context, input), saveManualEntry(context, input)])

        expect(await listAllEntries(context)).toHaveLength(1)
    })

    it('stores two entries with a private note around a break', async () => {
        const context = await createTestContext()
        const note = { noteText: 'Dentist', isNotePrivate: true }
        const breakRange = buildTodayRange('12:00', '12:30')

        await saveManualEntry(context, buildInput('09:00', '14:00', { breakRange, ...note }))

        const sharedFields = { source: 'manual', isNotePrivate: true }
        expect(await listAllEntries(context)).toMatchObject([
            {
                ...buildTodayRange('09:00', '12:00'),
                ...sharedFields,
                endReason: 'break',
                note: 'Dentist',
            },
            {
                ...buildTodayRange('12:30', '14:00'),
                ...sharedFields,
                endReason: 'clockOut',
                note: null,
            },
        ])
    })

    it('snaps the break to an entry that lies inside it', async () => {
        const entries = [buildTodayEntry('12:00:10', '12:30:20')]
        const context = await createTestContext({ entries })
        const breakRange = buildTodayRange('12:00', '12:30')

        await saveManualEntry(context, buildInput('09:00', '14:00', { breakRange }))

        expect(await listAllEntries(context)).toMatchObject([
            buildTodayRange('09:00', '12:00:10'),
            buildTodayRange('12:00:10', '12:30:20'),
            buildTodayRange('12:30:20', '14:00'),
        ])
    })

    it.each([
        ['before', '10:00', '10:30'],
        ['after', '13:00', '13:30'],
    ])('stores neither part when the one %s the break overlaps', async (_title, start, end) => {
        const entries = [buildTodayEntry(start, end)]
        const context = await createTestContext({ entries })
        const breakRange = buildTodayRange('12:00', '12:30')

        await saveManualEntry(context, buildInput('09:00', '14:00', { breakRange }))

        expect(await listAllEntries(context)).toEqual(entries)
    })
})

describe('previewManualEntry', () => {
    it('returns null without times', async () => {
        const context = await createTestContext()

        expect(await previewManualEntry(context, { times: null })).toBeNull()
    })

    it.each([
        ['08:30', '09:30', 'outsideEntry'],
        ['09:00', '09:30', 'outsideEntry'],
        ['16:30', '17:00', 'outsideEntry'],
        ['12:00', '12:00', 'emptyBreak'],
        ['14:45', '15:15', 'breakInFuture'],
    ])('at 15:00 refuses the break %s–%s in 09:00–17:00 as %s', async (start, end, kind) => {
        const context = await createTestContext()

        const result = await previewManualEntry(context, {
            times: {
                range: buildTodayRange('09:00', '17:00'),
                breakRange: buildTodayRange(start, end),
            },
        })

        expect(result).toEqual({ status: 'invalidBreak', error: { kind } })
    })

    it('applies the 24 h limit to the time including the break', async () => {
        const context = await createTestContext()

        const result = await previewManualEntry(context, {
            times: {
                range: {
                    startAt: parseTime('2026-06-09 13:00'),
                    endAt: parseTime('2026-06-10 14:00'),
                },
                breakRange: buildTodayRange('02:00', '06:00'),
            },
        })

        expect(result).toEqual({ status: 'invalid', error: { kind: 'tooLong' } })
    })
})

describe('loadManualEntry', () => {
    it('selects the activity that was used last', async () => {
        const activity = buildActivity({ name: 'Spanish' })
        const settings = { lastActivityId: activity.id }
        const context = await createTestContext({ activities: [activity], settings })

        const form = await loadManualEntry(context, {})

        expect(form?.activityId).toBe(activity.id)
    })

    it('returns null when every activity is archived', async () => {
        const context = await createTestContext()
        await archiveWorkActivity(context)

        expect(await loadManualEntry(context, {})).toBeNull()
    })

    it.each([
        [undefined, '2026-06-10'],
        ['2026-06-03', '2026-06-03'],
        ['2026-06-11', '2026-06-10'],
        ['2026-02-30', '2026-06-10'],
        ['yesterday', '2026-06-10'],
    ])('opens the date parameter %s on %s', async (date, expectedDate) => {
        const context = await createTestContext()

        const form = await loadManualEntry(context, { date })

        expect(form?.start.date).toBe(expectedDate)
    })

    it.each<[string, string, [string, string | null][], string, string]>([
        ['the workday so far', '15:00:40', [], '09:00', '15:00'],
        ['the whole workday in the evening', '20:00', [], '09:00', '17:00'],
        ['the time since the last entry', '15:00', [['08:00', '11:00:29']], '11:00', '15:00'],
        ['the time before the open entry', '15:00', [['10:30', null]], '09:00', '10:30'],
        ['the longer of two gaps', '15:00', [['10:00', '11:00']], '11:00', '15:00'],
        ['the last hour before the workday', '07:30', [], '06:30', '07:30'],
        ['the last hour after a full workday', '21:00', [['08:00', '18:00']], '20:00', '21:00'],
    ])('suggests %s', async (_title, now, times, expectedStart, expectedEnd) => {
        const entries = times.map(([start, end]) => buildTodayEntry(start, end))
        const context = await createTestContext({ now: `2026-06-10 ${now}`, entries })

        const form = await loadManualEntry(context, {})

        expect(form).toMatchObject({
            start: { time: buildTime(expectedStart) },
            end: { time: buildTime(expectedEnd) },
        })
    })

    it('leaves the times empty when the whole day is recorded', async () => {
        const entries = [buildEntry({ start: '2026-06-09 22:00', end: null })]
        const context = await createTestContext({ entries })

        const form = await loadManualEntry(context, {})

        expect(form).toMatchObject({
            start: { date: '2026-06-10', time: null },
            end: { time: null },
        })
    })
})

describe('loadManualEntry with an entry to repeat', () => {
    it('copies the activity, the wall times and the private note', async () => {
        const activity = buildActivity({ name: 'Night shift' })
        const entry = buildEntry({
            start: '2026-03-07 22:00:29',
            end: '2026-03-08 06:00:40',
            activityId: activity.id,
            note: 'Ward 4',
            isNotePrivate: true,
        })
        const context = await createTestContext({ activities: [activity], entries: [entry] })

        const form = await loadManualEntry(context, { repeat: entry.id })

        expect(form).toMatchObject({
            activityId: activity.id,
            start: { time: buildTime('22:00') },
            endMode: 'endTime',
            end: { time: buildTime('06:00') },
            noteText: 'Ward 4',
            isNotePrivate: true,
        })
    })

    it.each([
        ['2026-06-01 09:00', '2026-06-10'],
        ['2026-06-01 18:00', '2026-06-09'],
        ['2026-06-10 09:00', '2026-06-09'],
        ['2026-06-09 18:00', '2026-06-08'],
    ])('at Jun 10 15:00 repeats an entry of %s on %s', async (start, expectedDate) => {
        const entry = buildEntry({ start, end: `${start}:30` })
        const context = await createTestContext({ entries: [entry] })

        const form = await loadManualEntry(context, { repeat: entry.id })

        expect(form?.start.date).toBe(expectedDate)
    })

    it('shows an entry of 71 h as a duration', async () => {
        const entry = buildEntry({ start: '2026-06-01 09:00', end: '2026-06-04 08:00' })
        const context = await createTestContext({ entries: [entry] })

        const form = await loadManualEntry(context, { repeat: entry.id })

        expect(form).toMatchObject({ endMode: 'duration', durationText: '71:00' })
    })
})
