import { findReminderFieldError, listWeekdays } from './reminder'

describe('findReminderFieldError', () => {
    it.each([
        ['accepts an empty label', '', [1], null],
        ['accepts 40 characters between spaces', ` ${'x'.repeat(40)} `, [1], null],
        ['refuses 41 characters', 'x'.repeat(41), [1], 'labelTooLong'],
        ['refuses no weekday', 'Lunch', [], 'noWeekday'],
    ])('%s', (_title, label, weekdays, expected) => {
        expect(findReminderFieldError({ label, weekdays })).toBe(expected)
    })
})

describe('listWeekdays', () => {
    it('starts on Sunday for a Sunday week start', () => {
        expect(listWeekdays('sun')).toEqual([0, 1, 2, 3, 4, 5, 6])
    })

    it('ends on Sunday for a Monday week start', () => {
        expect(listWeekdays('mon')).toEqual([1, 2, 3, 4, 5, 6, 0])
    })
})
