import { WORK_ID } from '../../test/builders'
import { parseTime } from '../../test/time'
import { formatDuration } from './duration'
import { getWorkedMs, resolveManualTimes, switchEndMode, type ManualEntryForm } from './manualEntry'
import { addSuggestedBreak } from './manualEntryDefaults'
import type { Occurrence } from './wallTimeInput'

function buildTimeInput(text: string, occurrence: Occurrence | null = null) {
    return { time: { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) }, occurrence }
}

function buildForm(
    date: string,
    start: string,
    end: string,
    fields: Partial<ManualEntryForm> = {},
): ManualEntryForm {
    return {
        activityId: WORK_ID,
        start: { date, ...buildTimeInput(start) },
        endMode: 'endTime',
        end: buildTimeInput(end),
        durationText: '',
        breakInput: null,
        noteText: '',
        isNotePrivate: false,
        ...fields,
    }
}

function getWorkedText(form: ManualEntryForm) {
    const times = resolveManualTimes(form)
    return times && formatDuration(getWorkedMs(times))
}

describe('end time', () => {
    it.each([
        ['2026-06-09', '19:00', '07:30', '12:30'],
        ['2026-06-09', '00:00', '12:30', '12:30'],
        ['2026-06-09', '22:00', '00:00', '2:00'],
        ['2026-06-09', '09:00', '09:00', '0:00'],
        ['2026-03-07', '22:00', '06:00', '7:00'],
        ['2026-10-31', '22:00', '06:00', '9:00'],
    ])('on %s reads %s–%s as %s', (date, start, end, expectedText) => {
        expect(getWorkedText(buildForm(date, start, end))).toBe(expectedText)
    })

    it.each([
        ['first', '7:00'],
        ['second', '6:00'],
    ] as const)('reads the %s Nov 1 01:30 to 07:30 as %s', (occurrence, expectedText) => {
        const start = { date: '2026-11-01', ...buildTimeInput('01:30', occurrence) }

        expect(getWorkedText(buildForm('2026-11-01', '01:30', '07:30', { start }))).toBe(
            expectedText,
        )
    })

    it.each([
        ['start', '2026-03-08', '02:30', '07:00'],
        ['end on the next day', '2026-03-07', '22:00', '02:30'],
    ])('has no times for a skipped %s', (_title, date, start, end) => {
        expect(resolveManualTimes(buildForm(date, start, end))).toBeNull()
    })
})

describe('duration', () => {
    it.each(['1:30', '1.5', '1,5', '1h30', '90m'])(
        'ends %s after 13:00 at 14:30',
        (durationText) => {
            const form = buildForm('2026-06-09', '13:00', '17:00', {
                endMode: 'duration',
                durationText,
            })

            expect(resolveManualTimes(form)?.range.endAt).toBe(parseTime('2026-06-09 14:30'))
        },
    )

    it('adds elapsed time across a clock change', () => {
        const fields = { endMode: 'duration', durationText: '8' } as const

        const times = resolveManualTimes(buildForm('2026-10-31', '22:00', '17:00', fields))

        expect(times?.range.endAt).toBe(parseTime('2026-11-01 05:00'))
    })

    it('has no times for unreadable text', () => {
        const fields = { endMode: 'duration', durationText: 'soon' } as const

        expect(resolveManualTimes(buildForm('2026-06-09', '13:00', '17:00', fields))).toBeNull()
    })
})

describe('switchEndMode', () => {
    it('fills the duration from the end time', () => {
        const form = switchEndMode(buildForm('2026-06-09', '19:00', '07:30'), 'duration')

        expect(form).toMatchObject({ endMode: 'duration', durationText: '12:30' })
    })

    it('fills the end time from the duration', () => {
        const fields = { endMode: 'duration', durationText: '90m' } as const

        const form = switchEndMode(buildForm('2026-06-09', '13:00', '17:00', fields), 'endTime')

        expect(form).toMatchObject({ endMode: 'endTime', end: buildTimeInput('14:30') })
    })

    it('keeps the end time when the duration is unreadable', () => {
        const fields = { endMode: 'duration', durationText: 'soon' } as const

        const form = switchEndMode(buildForm('2026-06-09', '13:00', '17:00', fields), 'endTime')

        expect(form).toMatchObject({ endMode: 'endTime', end: buildTimeInput('17:00') })
    })
})

describe('break', () => {
    it('is suggested in the middle of the entry', () => {
        const form = addSuggestedBreak(buildForm('2026-06-09', '08:00', '16:00'))

        expect(form.breakInput).toMatchObject({
            start: buildTimeInput('12:00'),
            end: buildTimeInput('12:30'),
        })
    })

    it('starts empty while the entry has no end', () => {
        const end = { time: null, occurrence: null }

        const form = addSuggestedBreak(buildForm('2026-06-09', '08:00', '16:00', { end }))

        expect(form.breakInput).toMatchObject({ start: { time: null }, end: { time: null } })
    })

    it('leaves 7:30 of 09:00–17:00 after a break from 12:00 to 12:30', () => {
        const breakInput = { start: buildTimeInput('12:00'), end: buildTimeInput('12:30') }

        expect(getWorkedText(buildForm('2026-06-09', '09:00', '17:00', { breakInput }))).toBe(
            '7:30',
        )
    })

    it('dates the break of a night shift on the next day', () => {
        const breakInput = { start: buildTimeInput('02:00'), end: buildTimeInput('02:30') }

        const times = resolveManualTimes(buildForm('2026-06-08', '22:00', '06:00', { breakInput }))

        expect(times?.breakRange).toEqual({
            startAt: parseTime('2026-06-09 02:00'),
            endAt: parseTime('2026-06-09 02:30'),
        })
    })

    it('has no times while the end of the break is empty', () => {
        const breakInput = { start: buildTimeInput('12:00'), end: { time: null, occurrence: null } }

        const times = resolveManualTimes(buildForm('2026-06-09', '09:00', '17:00', { breakInput }))

        expect(times).toBeNull()
    })
})
