import { parseTimeOfDay, parseTwelveHourTime } from './timeOfDay'

describe('parseTimeOfDay', () => {
    it.each([
        ['9', 9, 0],
        ['930', 9, 30],
        ['0930', 9, 30],
        ['9.30', 9, 30],
        ['17:05', 17, 5],
        ['00:00', 0, 0],
        ['12:00 AM', 0, 0],
        ['12:30 PM', 12, 30],
        ['5p', 17, 0],
        ['5:30\u202fp.m.', 17, 30],
    ])('reads "%s" as hour %i, minute %i', (text, hour, minute) => {
        expect(parseTimeOfDay(text)).toEqual({ hour, minute })
    })

    it.each(['', '24:00', '9:60', '9:5', '13 pm', '0 am', 'noon'])('refuses "%s"', (text) => {
        expect(parseTimeOfDay(text)).toBeNull()
    })
})

describe('parseTwelveHourTime', () => {
    it.each([
        ['5', 9, 17],
        ['9:30', 9, 9],
        ['2:30', 14, 14],
        ['6:30', 22, 6],
        ['7', 7, 19],
        ['7', 19, 7],
        ['12:15', 23, 0],
        ['5a', 9, 5],
        ['05:00', 9, 5],
        ['17:00', 18, 17],
    ])('reads "%s" after hour %i as hour %i', (text, afterHour, expectedHour) => {
        expect(parseTwelveHourTime(text, { hour: afterHour, minute: 0 })?.hour).toBe(expectedHour)
    })
})
