import { buildActivity, buildEntry, buildTodayEntry, getTodayInstant } from '../../test/builders'
import { createTestContext, listAllEntries } from '../../test/context'
import { parseTime, setTimeZone } from '../../test/time'
import { MINUTE_MS } from '../domain/duration'
import { loadEntryDetail, previewEntryTimes, updateEntry } from './entryDetail'
import { saveNoteDrafts, setNoteDraft } from './noteDraft'

describe('loadEntryDetail', () => {
    it('returns null for an unknown id', async () => {
        const context = await createTestContext()

        expect(await loadEntryDetail(context, { id: 'unknown' })).toBeNull()
    })

    it('returns the entry without an overlap when its neighbor only touches it', async () => {
        const entry = buildTodayEntry('09:00', '11:00')
        const entries = [entry, buildTodayEntry('11:00', '12:00')]
        const context = await createTestContext({ entries })

        const detail = await loadEntryDetail(context, { id: entry.id })

        expect(detail).toEqual({ entry, overlappingStartAt: null })
    })

    it('names a stored entry that overlaps', async () => {
        const entry = buildTodayEntry('09:00', '11:00')
        const entries = [entry, buildTodayEntry('10:30', '12:00')]
        const context = await createTestContext({ entries })

        const detail = await loadEntryDetail(context, { id: entry.id })

        expect(detail?.overlappingStartAt).toBe(getTodayInstant('10:30'))
    })

    it('marks no overlap on an entry of zero length', async () => {
        const entry = buildTodayEntry('09:00', '09:00')
        const entries = [entry, buildTodayEntry('08:30', '12:00')]
        const context = await createTestContext({ entries })

        const detail = await loadEntryDetail(context, { id: entry.id })

        expect(detail?.overlappingStartAt).toBeNull()
    })
})

describe('previewEntryTimes', () => {
    it('returns null when no time is changed', async () => {
        const entry = buildTodayEntry('09:00', '09:00')
        const context = await createTestContext({ entries: [entry] })

        expect(await previewEntryTimes(context, { entry, changes: {} })).toBeNull()
    })

    it('checks a changed start against the stored end', async () => {
        const entry = buildTodayEntry('09:00', '11:00')
        const context = await createTestContext({ entries: [entry] })
        const changes = { startAt: getTodayInstant('11:30') }

        const result = await previewEntryTimes(context, { entry, changes })

        expect(result).toEqual({ status: 'invalid', error: { kind: 'endNotAfterStart' } })
    })
})

describe('updateEntry', () => {
    it('keeps a start at 03:05 summer time in Helsinki when the end changes to 06:00', async () => {
        setTimeZone('Europe/Helsinki')
        const entry = buildEntry({ start: '2022-10-30 03:05+03:00', end: '2022-10-30 05:00' })
        const context = await createTestContext({ entries: [entry] })

        await updateEntry(context, {
            id: entry.id,
            changes: { endAt: parseTime('2022-10-30 06:00') },
        })

        const [storedEntry] = await listAllEntries(context)
        expect(Number(storedEntry?.endAt) - Number(storedEntry?.startAt)).toBe(235 * MINUTE_MS)
    })

    it('changes the note and activity of an overlapping entry and nothing else', async () => {
        const activity = buildActivity({ name: 'Spanish' })
        const entry = buildTodayEntry('09:00:29', '11:00:40')
        const entries = [entry, buildTodayEntry('10:00', '12:00')]
        const context = await createTestContext({ activities: [activity], entries })
        const changes = { activityId: activity.id, note: 'Verbs', isNotePrivate: true }

        await updateEntry(context, { id: entry.id, changes })

        expect(await context.repository.entries.get(entry.id)).toEqual({
            ...entry,
            ...changes,
            updatedAt: getTodayInstant('15:00'),
        })
    })

    it.each([
        ['live', true],
        ['manual', false],
    ] as const)('after a time edit of a %s entry isTimeEdited is %s', async (source, expected) => {
        const entry = buildTodayEntry('09:00', '11:00', { source })
        const context = await createTestContext({ entries: [entry] })

        await updateEntry(context, { id: entry.id, changes: { endAt: getTodayInstant('12:00') } })

        expect(await listAllEntries(context)).toMatchObject([{ isTimeEdited: expected }])
    })

    it('writes no field when a changed time overlaps', async () => {
        const entry = buildTodayEntry('09:00', '11:00')
        const entries = [entry, buildTodayEntry('12:00', '13:00')]
        const context = await createTestContext({ entries })
        const changes = { endAt: getTodayInstant('12:30'), note: 'Longer' }

        const result = await updateEntry(context, { id: entry.id, changes })

        expect(result).toMatchObject({ status: 'invalid', error: { kind: 'overlap' } })
        expect(await listAllEntries(context)).toEqual(entries)
    })

    it('stores the end that was snapped to the next entry', async () => {
        const entry = buildTodayEntry('09:00', '11:00')
        const entries = [entry, buildTodayEntry('12:00:29', '13:00')]
        const context = await createTestContext({ entries })

        await updateEntry(context, { id: entry.id, changes: { endAt: getTodayInstant('12:00') } })

        expect((await listAllEntries(context))[0]?.endAt).toBe(getTodayInstant('12:00:29'))
    })

    it('closes the open entry without a clock-out stamp when it gets an end', async () => {
        const entry = buildTodayEntry('09:00', null)
        const settings = { locationEnabled: true }
        const context = await createTestContext({ entries: [entry], settings })

        await updateEntry(context, { id: entry.id, changes: { endAt: getTodayInstant('12:00') } })

        expect(await listAllEntries(context)).toMatchObject([
            { status: 'closed', endReason: 'clockOut', outLocationStatus: 'off' },
        ])
    })

    it.each([
        [
            'removes it when a clock-out after 71 h is moved back',
            '2026-06-04 08:00',
            { outLocationStatus: 'off', outLat: null },
        ],
        [
            'drops it when a clock-out at home that evening is moved back',
            '2026-06-01 22:00',
            { outLocationStatus: 'off', outLat: null },
        ],
        [
            'keeps it when the end is moved back by 15 min',
            '2026-06-01 17:15',
            { outLocationStatus: 'captured', outLat: 41 },
        ],
    ])('with a clock-out stamp %s', async (_title, end, expectedStamp) => {
        const stamp = { outLocationStatus: 'captured', outLat: 41, outLng: -74 } as const
        const entry = buildEntry({ start: '2026-06-01 09:00', end, ...stamp })
        const context = await createTestContext({ entries: [entry] })

        await updateEntry(context, {
            id: entry.id,
            changes: { endAt: parseTime('2026-06-01 17:00') },
        })

        expect(await listAllEntries(context)).toMatchObject([expectedStamp])
    })

    it('keeps the open entry open when its start changes', async () => {
        const entry = buildTodayEntry('09:00', null)
        const context = await createTestContext({ entries: [entry] })

        await updateEntry(context, { id: entry.id, changes: { startAt: getTodayInstant('08:00') } })

        expect(await listAllEntries(context)).toMatchObject([
            { status: 'open', startAt: getTodayInstant('08:00'), endAt: null },
        ])
    })

    it('keeps the break after an entry when its end changes', async () => {
        const entry = buildTodayEntry('09:00', '12:00', { endReason: 'break' })
        const context = await createTestContext({ entries: [entry] })

        await updateEntry(context, { id: entry.id, changes: { endAt: getTodayInstant('11:45') } })

        expect(await listAllEntries(context)).toMatchObject([{ endReason: 'break' }])
    })

    it('updates the UTC offset when the start moves across a clock change', async () => {
        const entry = buildEntry({ start: '2026-03-08 04:00', end: '2026-03-08 06:00' })
        const context = await createTestContext({ entries: [entry] })
        const changes = { startAt: parseTime('2026-03-08 01:00') }

        await updateEntry(context, { id: entry.id, changes })

        expect(await listAllEntries(context)).toMatchObject([{ tzOffsetMin: -300 }])
    })

    it('keeps the UTC offset of an entry that was recorded in another zone', async () => {
        const entry = buildTodayEntry('09:00', '11:00', { tzOffsetMin: 120 })
        const context = await createTestContext({ entries: [entry] })

        await updateEntry(context, { id: entry.id, changes: { startAt: getTodayInstant('08:00') } })

        expect(await listAllEntries(context)).toMatchObject([{ tzOffsetMin: 120 }])
    })

    it('is not overwritten by an earlier note draft of the Clock screen', async () => {
        const entry = buildTodayEntry('09:00', null)
        const context = await createTestContext({ entries: [entry] })
        setNoteDraft(context, { entryId: entry.id, text: 'Earlier', isPrivate: false })

        await updateEntry(context, { id: entry.id, changes: { note: 'Later' } })
        await saveNoteDrafts(context)

        expect(await listAllEntries(context)).toMatchObject([{ note: 'Later' }])
    })

    it('reports an unknown id', async () => {
        const context = await createTestContext()

        const result = await updateEntry(context, { id: 'unknown', changes: { note: 'Plan' } })

        expect(result).toEqual({ status: 'notFound' })
    })
})
