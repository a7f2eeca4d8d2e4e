import fc from 'fast-check'
import {
    createBackupText,
    previewContent,
    readUserData,
    restoreContent,
} from '../../test/backupData'
import { buildEntry, WORK_ID } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { foldCase } from '../domain/text'
import { createBackupFile } from './backupFile'
import { restoreBackup } from './restoreBackup'

const SEED = 20260610

const integer = (min, max) => fc.integer({ min, max })
const nullable = (arbitrary) => fc.option(arbitrary, { freq: 3 })
const record = (model) => fc.record(model, { noNullPrototype: true })
const real = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0)
const uniqueBy = (selector, arbitrary) => fc.uniqueArray(arbitrary, { selector, maxLength: 6 })
const text = (minLength, maxLength) =>
    fc
        .string({ unit: 'binary', minLength, maxLength, size: 'max' })
        .filter((value) => !value.includes('\0'))

const instant = integer(0, Date.UTC(2100, 0, 1))
const localDate = instant.map((instantMs) => new Date(instantMs).toISOString().slice(0, 10))

const activities = uniqueBy(
    (activity) => foldCase(activity.name),
    record({
        id: fc.noBias(fc.uuid()),
        name: text(1, 40),
        color: fc.stringMatching(/^#[0-9A-Fa-f]{6}$/),
        archived: fc.boolean(),
        isIncludedInTarget: fc.boolean(),
        createdAt: instant,
    }),
)

function createStampArbitrary(statusField, prefix) {
    const captured = record({
        [statusField]: fc.constant('captured'),
        [`${prefix}Lat`]: real(-90, 90),
        [`${prefix}Lng`]: real(-180, 180),
        [`${prefix}AccuracyM`]: nullable(real(0.001, 1e6)),
    })
    return fc.oneof(
        captured,
        record({ [statusField]: fc.constantFrom('off', 'denied', 'unavailable') }),
    )
}

function createEntryArbitrary(activityId) {
    const fields = record({
        activityId,
        startAt: instant,
        source: fc.constantFrom('live', 'manual'),
        note: nullable(text(0, 200)),
        isNotePrivate: fc.boolean(),
        tzOffsetMin: integer(-720, 840),
        isTimeEdited: fc.boolean(),
        createdAt: instant,
        updatedAt: instant,
    })
    const ending = nullable(
        record({ durationMs: integer(0, 1e9), endReason: fc.constantFrom('clockOut', 'break') }),
    )
    return fc
        .tuple(
            fields,
            ending,
            createStampArbitrary('locationStatus', 'in'),
            createStampArbitrary('outLocationStatus', 'out'),
        )
        .map(([entryFields, end, inStamp, outStamp]) => ({
            ...buildEntry({ start: '2026-01-01 09:00', end: null, ...entryFields, ...inStamp }),
            ...(end && {
                status: 'closed',
                endAt: entryFields.startAt + end.durationMs,
                endReason: end.endReason,
                ...outStamp,
            }),
        }))
}

const reminder = record({
    id: fc.uuid(),
    label: text(0, 40),
    kind: fc.constantFrom('clockIn', 'clockOut'),
    hour: integer(0, 23),
    minute: integer(0, 59),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    delivery: fc.constantFrom('alarm', 'notification'),
    enabled: fc.boolean(),
    scheduledIds: fc.array(fc.uuid(), { maxLength: 2 }),
})

function createPayRateArbitrary(activityId) {
    const overtime = fc.oneof(
        record({
            overtimeThresholdMinutes: integer(1, 10_080),
            overtimeMultiplierPercent: integer(100, 1000),
        }),
        fc.constant({ overtimeThresholdMinutes: null, overtimeMultiplierPercent: null }),
    )
    return fc
        .tuple(
            record({ activityId, effectiveDate: localDate, hourlyRateMinorUnits: fc.nat() }),
            overtime,
        )
        .map(([rate, overtimeFields]) => ({ ...rate, ...overtimeFields }))
}

function createSettingsArbitrary(activityId) {
    return record({
        locationEnabled: fc.boolean(),
        weekStart: fc.constantFrom('mon', 'sun'),
        biweeklyAnchor: localDate,
        roundingMin: fc.constantFrom(0, 5, 6, 15),
        use24h: nullable(fc.boolean()),
        lastActivityId: nullable(activityId),
        startingBalanceMinutes: fc.integer(),
        currencyCode: fc.stringMatching(/^[A-Z]{3}$/),
        exportName: text(0, 80),
        isLocationExported: fc.boolean(),
        isAmountExported: fc.boolean(),
        themeMode: fc.constantFrom('system', 'light', 'dark'),
        isSystemPaletteEnabled: fc.boolean(),
        language: fc.constantFrom('en', 'de', null),
        isStatusNotificationEnabled: fc.boolean(),
        shiftReminderMinutes: nullable(integer(1, 1440)),
        breakReminderMinutes: nullable(integer(1, 480)),
    })
}

const setup = activities.chain((activityList) => {
    const activityId = fc.constantFrom(WORK_ID, ...activityList.map((activity) => activity.id))
    return record({
        activities: fc.constant(activityList),
        // Equal keys for all open entries leave at most one of them.
        entries: uniqueBy((entry) => entry.endAt && entry.id, createEntryArbitrary(activityId)),
        reminders: uniqueBy(({ id }) => id, reminder),
        payRates: uniqueBy(
            (rate) => rate.activityId + rate.effectiveDate,
            createPayRateArbitrary(activityId),
        ),
        dailyTargets: uniqueBy(
            (target) => target.effectiveDate,
            record({ effectiveDate: localDate, targetMinutes: integer(0, 1440) }),
        ),
        settings: createSettingsArbitrary(activityId),
    })
})

it('reproduces all data by a backup followed by a restore', async () => {
    const property = fc.asyncProperty(setup, async (sourceSetup) => {
        const source = await createTestContext(sourceSetup)
        const destination = await createTestContext()

        await restoreContent(destination, (await createBackupFile(source)).content)

        expect(await readUserData(destination)).toEqual(await readUserData(source))
    })

    await fc.assert(property, { seed: SEED, numRuns: 100 })
})

describe('a damaged file is either refused with no write or restored whole', () => {
    /** Returns how many of the files had each outcome. */
    async function fuzzRestore(contentArbitrary) {
        const context = await createTestContext()
        const countByStatus = { ready: 0, refused: 0 }
        const property = fc.asyncProperty(contentArbitrary, async (content) => {
            const dataRevision = await context.repository.getDataRevision()

            const { status, preview } = await previewContent(context, content)

            countByStatus[status] += 1
            expect(await context.repository.getDataRevision()).toBe(dataRevision)
            if (status === 'refused') return
            await restoreBackup(context, preview.backup)
            expect(await context.repository.entries.count()).toBe(preview.backupSummary.entryCount)
        })
        await fc.assert(property, { seed: SEED, numRuns: 1500 })
        return countByStatus
    }

    function listPaths(value) {
        if (typeof value !== 'object' || value === null) return []
        return Object.entries(value).flatMap(([key, child]) => [
            [key],
            ...listPaths(child).map((path) => [key, ...path]),
        ])
    }

    it('with bytes inserted, replaced or removed', async () => {
        const bytes = Buffer.from(await createBackupText())
        const insertion = fc.oneof(
            fc.uint8Array({ maxLength: 3 }),
            fc.stringMatching(/^[0-9a-z"{}[\],:.-]{0,2}$/).map((value) => Buffer.from(value)),
        )
        const damagedBytes = fc
            .tuple(
                fc.noBias(fc.nat(bytes.length)),
                fc.constantFrom(0, 1, 2, 500, bytes.length),
                insertion,
            )
            .map(([offset, removedCount, insertedBytes]) =>
                Buffer.concat([
                    bytes.subarray(0, offset),
                    insertedBytes,
                    bytes.subarray(offset + removedCount),
                ]),
            )

        const countByStatus = await fuzzRestore(damagedBytes)

        expect(countByStatus.ready).toBeGreaterThan(20)
        expect(countByStatus.refused).toBeGreaterThan(500)
    })

    it('with one JSON value replaced or removed', async () => {
        const sampleText = await createBackupText()
        const boundaryValue = fc.constantFrom(
            undefined,
            null,
            0,
            -1,
            1,
            1e15,
            1e300,
            0.5,
            '',
            '\0',
            'a\0b',
            '\ud800',
            WORK_ID,
            'work',
            'open',
            'captured',
            '0000-01-01',
            '9999-99-99',
            [],
            {},
        )
        const damagedText = fc
            .tuple(
                fc.constantFrom(...listPaths(JSON.parse(sampleText))),
                fc.oneof(boundaryValue, fc.jsonValue({ maxDepth: 1 })),
            )
            .map(([path, value]) => {
                const file = JSON.parse(sampleText)
                const parent = path.slice(0, -1).reduce((node, key) => node[key], file)
                parent[path.at(-1)] = value
                return JSON.stringify(file)
            })

        const countByStatus = await fuzzRestore(damagedText)

        expect(countByStatus.ready).toBeGreaterThan(20)
        expect(countByStatus.refused).toBeGreaterThan(500)
    })
})
