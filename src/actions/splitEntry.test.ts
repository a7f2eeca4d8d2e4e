import { buildEntry } from '../../test/builders'
import { createTestContext, listAllEntries } from '../../test/context'
import { parseTime } from '../../test/time'
import type { TimeEntry } from '../domain/types'
import { insertBreak, splitEntry } from './splitEntry'

const CLOCK_IN_STAMP = { locationStatus: 'captured', inLat: 0, inLng: 9, inAccuracyM: 12 } as const
const CLOCK_OUT_STAMP = {
    outLocationStatus: 'captured',
    outLat: 41,
    outLng: -74,
    outAccuracyM: 30,
} as const

function getInstant(time: string) {
    return parseTime(`2026-06-09 ${time}`)
}

function buildRange(start: string, end: string) {
    return { startAt: getInstant(start), endAt: getInstant(end) }
}

async function createShiftContext(fields: Partial<TimeEntry> = {}) {
    const entry = buildEntry({ start: '2026-06-09 08:00', end: '2026-06-09 16:00', ...fields })
    return { entry, id: entry.id, context: await createTestContext({ entries: [entry] }) }
}

describe('splitEntry', () => {
    it('leaves two touching entries', async () => {
        const { context, id } = await createShiftContext()

        await splitEntry(context, { id, splitAt: getInstant('12:00') })

        expect(await listAllEntries(context)).toMatchObject([
            { id, ...buildRange('08:00', '12:00'), endReason: 'clockOut' },
            { ...buildRange('12:00', '16:00'), endReason: 'clockOut' },
        ])
    })

    it('leaves the clock-in stamp on the first part and the clock-out stamp on the last', async () => {
        const { context, id } = await createShiftContext({ ...CLOCK_IN_STAMP, ...CLOCK_OUT_STAMP })

        await splitEntry(context, { id, splitAt: getInstant('12:00') })

        expect(await listAllEntries(context)).toMatchObject([
            { ...CLOCK_IN_STAMP, outLocationStatus: 'off', outLat: null, outAccuracyM: null },
            { ...CLOCK_OUT_STAMP, locationStatus: 'off', inLat: null, inAccuracyM: null },
        ])
    })

    it('keeps a private note private, on the first part only', async () => {
        const note = { note: 'Dentist', isNotePrivate: true }
        const { context, id } = await createShiftContext(note)

        await splitEntry(context, { id, splitAt: getInstant('12:00') })

        expect(await listAllEntries(context)).toMatchObject([
            note,
            { note: null, isNotePrivate: true },
        ])
    })

    it.each([
        ['live', true],
        ['manual', false],
    ] as const)('on both parts of a %s entry isTimeEdited is %s', async (source, isTimeEdited) => {
        const { context, id } = await createShiftContext({ source })

        await splitEntry(context, { id, splitAt: getInstant('12:00') })

        expect(await listAllEntries(context)).toMatchObject([
            { source, isTimeEdited },
            { source, isTimeEdited },
        ])
    })

    it('keeps the last part of the open entry open', async () => {
        const entry = buildEntry({ start: '2026-06-09 08:00', end: null })
        const context = await createTestContext({ entries: [entry] })

        await splitEntry(context, { id: entry.id, splitAt: getInstant('12:00') })

        expect(await listAllEntries(context)).toMatchObject([
            { status: 'closed', endAt: getInstant('12:00') },
            { status: 'open', startAt: getInstant('12:00'), endAt: null },
        ])
    })

    it.each(['07:59', '08:00', '16:00'])('refuses to split 08:00–16:00 at %s', async (time) => {
        const { context, id } = await createShiftContext()

        const result = await splitEntry(context, { id, splitAt: getInstant(time) })

        expect(result).toEqual({ status: 'invalid', error: { kind: 'outsideEntry' } })
    })

    it('reports an unknown id', async () => {
        const context = await createTestContext()

        const result = await splitEntry(context, { id: 'unknown', splitAt: getInstant('12:00') })

        expect(result).toEqual({ status: 'notFound' })
    })
})

describe('insertBreak', () => {
    it('leaves 7:30 of 08:00–16:00 around a break from 12:30 to 13:00', async () => {
        const { context, id } = await createShiftContext()

        await insertBreak(context, { id, breakRange: buildRange('12:30', '13:00') })

        expect(await listAllEntries(context)).toMatchObject([
            { ...buildRange('08:00', '12:30'), endReason: 'break' },
            { ...buildRange('13:00', '16:00'), endReason: 'clockOut' },
        ])
    })

    it('keeps the break that follows the entry', async () => {
        const { context, id } = await createShiftContext({ endReason: 'break' })

        await insertBreak(context, { id, breakRange: buildRange('12:30', '13:00') })

        expect(await listAllEntries(context)).toMatchObject([
            { endReason: 'break' },
            { endReason: 'break' },
        ])
    })

    it('refuses a break of zero length', async () => {
        const { context, id } = await createShiftContext()

        const result = await insertBreak(context, { id, breakRange: buildRange('12:30', '12:30') })

        expect(result).toEqual({ status: 'invalid', error: { kind: 'emptyBreak' } })
    })
})
