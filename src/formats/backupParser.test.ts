import { createBackupText } from '../../test/backupData'
import { parseBackup } from './backupParser'

let sampleText

beforeAll(async () => {
    sampleText = await createBackupText()
})

function parseText(text) {
    return parseBackup(text, () => Promise.resolve())
}

function parseEdited(editFile) {
    const file = JSON.parse(sampleText)
    editFile(file)
    return parseText(JSON.stringify(file))
}

describe('a valid file', () => {
    it('may hold overlapping, zero-length, 71-hour and open entries', async () => {
        const { backup } = await parseText(sampleText)

        const hours = backup.entries.map(
            ({ startAt, endAt }) => endAt && (endAt - startAt) / 3_600_000,
        )
        expect(hours).toEqual([3, 2, 0, 71, null])
    })

    it('may be reformatted with CRLF line ends', async () => {
        const text = JSON.stringify(JSON.parse(sampleText), null, 4).replaceAll('\n', '\r\n')

        expect(await parseText(text)).toEqual(await parseText(sampleText))
    })

    it('counts a note of 2,000 emoji as 2,000 characters', async () => {
        const result = await parseEdited((file) => (file.entries[0].note = '🎬'.repeat(2000)))

        expect(result.status).toBe('valid')
    })

    it('loses its unknown fields', async () => {
        const { backup } = await parseEdited((file) => (file.reminders[0].scheduledIds = ['a']))

        expect(backup.reminders[0]).not.toHaveProperty('scheduledIds')
    })
})

describe('an unreadable file', () => {
    it.each([
        ['', 'empty'],
        [' \n', 'empty'],
        ['Date,Activity,Start,End', 'foreign'],
        [`${' '.repeat(200)}Date`, 'foreign'],
        ['{"records": [', 'foreign'],
        ['{"version": 1, "entries": []}', 'foreign'],
        ['[]', 'foreign'],
        ['null', 'foreign'],
        ['{"format": "hourmark-backup", "version": 2}', 'newer'],
    ])('%j is refused as %s', async (text, cause) => {
        expect(await parseText(text)).toEqual({ status: 'invalid', error: { cause } })
    })

    it('is refused as truncated wherever it is cut', async () => {
        const causes = new Set()

        for (let length = 1; length < sampleText.trimEnd().length; length++) {
            causes.add((await parseText(sampleText.slice(0, length))).error.cause)
        }

        expect([...causes]).toEqual(['truncated'])
    })

    it('is refused as malformed if its middle is damaged', async () => {
        const result = await parseText(sampleText.replace('"startAt":', '"startAt"'))

        expect(result.error).toEqual({ cause: 'malformed' })
    })
})

describe('an invalid value', () => {
    it.each([
        ['activities', 'name', ''],
        ['activities', 'name', '\0Work'],
        ['activities', 'name', 'x'.repeat(41)],
        ['activities', 'color', 'red'],
        ['entries', 'id', '../settings'],
        ['entries', 'startAt', '2026-06-01'],
        ['entries', 'startAt', 1.5],
        ['entries', 'startAt', -8e15],
        ['entries', 'endAt', 0],
        ['entries', 'status', 'open'],
        ['entries', 'endReason', null],
        ['entries', 'note', 'x'.repeat(2001)],
        ['entries', 'isNotePrivate', undefined],
        ['entries', 'inLat', 90.1],
        ['entries', 'inAccuracyM', 0],
        ['entries', 'locationStatus', 'off'],
        ['entries', 'outLocationStatus', 'denied'],
        ['reminders', 'weekdays', []],
        ['reminders', 'weekdays', [1, 1]],
        ['reminders', 'weekdays', [7]],
        ['reminders', 'hour', 24],
        ['payRates', 'overtimeMultiplierPercent', null],
        ['dailyTargets', 'effectiveDate', '2026-02-30'],
    ])('in %s[0].%s is named by its path (case %#)', async (section, field, value) => {
        const result = await parseEdited((file) => (file[section][0][field] = value))

        expect(result.error).toEqual({
            cause: 'invalidValue',
            path: { section, itemNumber: 1, field },
        })
    })

    it('in the settings is named by its field', async () => {
        const result = await parseEdited((file) => (file.settings.roundingMin = 7))

        expect(result.error.path).toEqual({
            section: 'settings',
            itemNumber: null,
            field: 'roundingMin',
        })
    })

    it.each(['version', 'createdAt', 'settings', 'entries'])('is a missing %s', async (section) => {
        const result = await parseEdited((file) => (file[section] = undefined))

        expect(result.error).toEqual({
            cause: 'invalidValue',
            path: { section, itemNumber: null, field: null },
        })
    })
})

describe('an inconsistent file', () => {
    it.each([
        ['activities', 3],
        ['entries', 6],
        ['reminders', 2],
        ['payRates', 2],
        ['dailyTargets', 2],
    ])('repeats an item of %s', async (section, itemNumber) => {
        const result = await parseEdited((file) => file[section].push(file[section][0]))

        expect(result.error).toMatchObject({ cause: 'duplicate', path: { section, itemNumber } })
    })

    it('has two activity names that differ only in case', async () => {
        const result = await parseEdited((file) => (file.activities[1].name = 'WORK'))

        expect(result.error).toMatchObject({
            cause: 'duplicate',
            path: { section: 'activities', itemNumber: 2 },
        })
    })

    it.each(['entries', 'payRates'])('has %s of an unknown activity', async (section) => {
        const result = await parseEdited((file) => (file[section][0].activityId = 'unknown'))

        expect(result.error).toMatchObject({
            cause: 'unknownActivity',
            path: { section, itemNumber: 1 },
        })
    })

    it('has an unknown last activity', async () => {
        const result = await parseEdited((file) => (file.settings.lastActivityId = 'unknown'))

        expect(result.error).toMatchObject({
            cause: 'unknownActivity',
            path: { section: 'settings' },
        })
    })

    it('has two open entries', async () => {
        const result = await parseEdited((file) =>
            file.entries.push({ ...file.entries[4], id: 'second' }),
        )

        expect(result.error).toMatchObject({
            cause: 'secondOpenEntry',
            path: { section: 'entries', itemNumber: 6 },
        })
    })
})
