import { buildEntry } from '../../test/builders'
import { parseTime } from '../../test/time'
import { HOUR_MS } from './duration'
import { buildWorkday, getTargetProgress, parseTargetMinutes } from './target'

function buildWorkdayRunningSince(start) {
    return {
        date: '2026-06-10',
        isTargetSet: true,
        targetMs: 8 * HOUR_MS,
        closedMs: 3 * HOUR_MS,
        runningSinceAt: start === null ? null : parseTime(start),
    }
}

describe('getTargetProgress', () => {
    it('says when the open entry will reach the target', () => {
        const workday = buildWorkdayRunningSince('2026-06-10 13:00')

        expect(getTargetProgress(workday, parseTime('2026-06-10 14:00'))).toEqual({
            workedMs: 4 * HOUR_MS,
            remainingMs: 4 * HOUR_MS,
            fraction: 0.5,
            reachedAt: parseTime('2026-06-10 18:00'),
        })
    })

    it('stays full past the target', () => {
        const workday = buildWorkdayRunningSince('2026-06-10 13:00')

        expect(getTargetProgress(workday, parseTime('2026-06-10 19:00'))).toEqual({
            workedMs: 9 * HOUR_MS,
            remainingMs: 0,
            fraction: 1,
            reachedAt: null,
        })
    })

    it('predicts no time while nothing is running', () => {
        const workday = buildWorkdayRunningSince(null)

        expect(getTargetProgress(workday, parseTime('2026-06-10 14:00')).reachedAt).toBeNull()
    })

    it('loses no time when the device clock is set back', () => {
        const workday = buildWorkdayRunningSince('2026-06-10 13:00')

        expect(getTargetProgress(workday, parseTime('2026-06-10 12:00')).workedMs).toBe(3 * HOUR_MS)
    })
})

describe('parseTargetMinutes', () => {
    it.each([
        ['7,5', 450],
        ['24:00', 1440],
        ['24:01', null],
        ['0', null],
        ['all day', null],
    ])('reads "%s" as %s', (text, expectedMinutes) => {
        expect(parseTargetMinutes(text)).toBe(expectedMinutes)
    })
})

describe('buildWorkday', () => {
    it.each([
        ['2026-06-10 06:31', '2026-06-09'],
        ['2026-06-10 11:00', '2026-06-10'],
    ])('after a night shift that ended at 06:30, is at %s the day %s', (now, expectedDate) => {
        const entries = [buildEntry({ start: '2026-06-09 22:00', end: '2026-06-10 06:30' })]

        const workday = buildWorkday({
            entries,
            activities: [],
            targets: [],
            nowMs: parseTime(now),
        })

        expect(workday.date).toBe(expectedDate)
    })
})
