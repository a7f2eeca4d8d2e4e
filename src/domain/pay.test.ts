import fc from 'fast-check'
import { buildEntry, buildPayRate, OVERTIME_RATE, WORK_ID } from '../../test/builders'
import { parseTime } from '../../test/time'
import { HOUR_MS, MINUTE_MS } from './duration'
import { allocatePayToEntries, buildPayReport, getPayRange } from './pay'
import { ROUNDING_OPTIONS } from './types'

const JUNE = { kind: 'monthly', startDate: '2026-06-01', endDate: '2026-06-30' }
const JULY = { kind: 'monthly', startDate: '2026-07-01', endDate: '2026-07-31' }
const RATE_100 = buildPayRate({ hourlyRateMinorUnits: 10000 })

function buildInput(fields) {
    const nowMs = parseTime('2027-01-01 00:00')
    return { period: JUNE, roundingMin: 0, weekStart: 'mon', nowMs, ...fields }
}

/** One entry of `minutes` from `start`. */
function buildSpan(start, minutes, activityId = WORK_ID) {
    const startAt = parseTime(start)
    return { activityId, startAt, endAt: startAt + minutes * MINUTE_MS, endReason: 'clockOut' }
}

/** One entry from 08:00 on each of consecutive days in June. */
function buildJuneDays(firstDay, dailyHours, activityId = WORK_ID) {
    return dailyHours.map((hours, index) =>
        buildSpan(
            `2026-06-${String(firstDay + index).padStart(2, '0')} 08:00`,
            hours * 60,
            activityId,
        ),
    )
}

function buildTwentyMinuteEntries(count) {
    const { startAt } = buildSpan('2026-06-01 00:00', 0)
    return Array.from({ length: count }, (_, index) => ({
        activityId: WORK_ID,
        startAt: startAt + index * HOUR_MS,
        endAt: startAt + index * HOUR_MS + 20 * MINUTE_MS,
    }))
}

describe('amount', () => {
    it('pays 83.33 for 50 minutes at 100.00', () => {
        const entries = [buildSpan('2026-06-01 09:00', 50)]

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100] }))

        expect(report.amountMinorUnits).toBe(8333)
    })

    it('pays 2,000.00 for sixty 20-minute entries at 100.00', () => {
        const entries = buildTwentyMinuteEntries(60)

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100] }))

        expect(report.amountMinorUnits).toBe(200000)
    })

    it('rounds exactly half a minor unit up', () => {
        // 11 min at 11.10 is 203.5 minor units, which floating point evaluates as 203.49999…
        const entries = [buildSpan('2026-06-01 09:00', 11)]
        const rates = [buildPayRate({ hourlyRateMinorUnits: 1110 })]

        const report = buildPayReport(buildInput({ entries, rates }))

        expect(report.amountMinorUnits).toBe(204)
    })

    it('stays exact when rate × time exceeds 2^53', () => {
        const entries = [buildSpan('2026-06-01 00:00', 700 * 60 + 30)]
        const rates = [buildPayRate({ hourlyRateMinorUnits: 9_999_999_999 })]

        const report = buildPayReport(buildInput({ entries, rates }))

        expect(report.amountMinorUnits).toBe(7_004_999_999_300)
    })

    it('pays rounded time', () => {
        const entries = [buildSpan('2026-06-01 09:00', 53)]

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100], roundingMin: 15 }))

        expect(report.amountMinorUnits).toBe(10000)
    })

    it('pays only the part of an entry that is in the period', () => {
        const entries = [buildEntry({ start: '2026-06-30 22:00', end: '2026-07-01 06:00' })]

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100] }))

        expect(report.amountMinorUnits).toBe(20000)
    })

    it('pays the open entry up to now', () => {
        const entries = [buildEntry({ start: '2026-06-10 09:00', end: null })]
        const nowMs = parseTime('2026-06-10 10:30')

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100], nowMs }))

        expect(report.amountMinorUnits).toBe(15000)
    })

    it('rounds once for each activity', () => {
        const entries = [
            buildSpan('2026-06-01 09:00', 20),
            buildSpan('2026-06-01 10:00', 20, 'client'),
        ]
        const rates = [RATE_100, { ...RATE_100, activityId: 'client' }]

        const report = buildPayReport(buildInput({ entries, rates }))

        expect(report).toEqual({
            amountMinorUnits: 6666,
            overtimeMs: 0,
            payByActivityId: new Map([
                [WORK_ID, { amountMinorUnits: 3333, overtimeMs: 0 }],
                ['client', { amountMinorUnits: 3333, overtimeMs: 0 }],
            ]),
        })
    })
})

describe('rates', () => {
    const raise = buildPayRate({ hourlyRateMinorUnits: 12000, effectiveDate: '2026-06-15' })

    it('applies a change from the first instant of its effective date', () => {
        const entries = [buildSpan('2026-06-14 09:00', 60), buildSpan('2026-06-15 00:00', 60)]

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100, raise] }))

        expect(report.payByActivityId.get(WORK_ID).amountMinorUnits).toBe(22000)
    })

    it('pays a whole entry at the rate in effect at its start', () => {
        const entries = [buildEntry({ start: '2026-06-14 22:00', end: '2026-06-15 06:00' })]

        const report = buildPayReport(buildInput({ entries, rates: [RATE_100, raise] }))

        expect(report.amountMinorUnits).toBe(80000)
    })

    it('leaves an earlier period as it was after a change', () => {
        const entries = [buildSpan('2026-06-10 09:00', 60)]
        const rates = [RATE_100, { ...raise, effectiveDate: '2026-07-01' }]

        const report = buildPayReport(buildInput({ entries, rates }))

        expect(report.amountMinorUnits).toBe(10000)
    })

    it.each([
        ['there are no rates', []],
        ['only another activity has a rate', [{ ...RATE_100, activityId: 'client' }]],
        ['the rate starts later', [raise]],
        [
            'a rate of 0 has ended the rate',
            [RATE_100, buildPayRate({ hourlyRateMinorUnits: 0, effectiveDate: '2026-06-01' })],
        ],
    ])('gives no report when %s', (_, rates) => {
        const entries = [buildSpan('2026-06-10 09:00', 60)]

        expect(buildPayReport(buildInput({ entries, rates }))).toBeNull()
    })

    it('gives no report when the only paid entry is earlier in the first week', () => {
        const entries = [buildSpan('2026-06-30 09:00', 60)]

        expect(buildPayReport(buildInput({ entries, rates: [RATE_100], period: JULY }))).toBeNull()
    })
})

describe('overtime', () => {
    const rates = [OVERTIME_RATE]

    it('pays 588.00 for 46 h at 12.00 with 1.5× after 40 h', () => {
        const entries = buildJuneDays(1, [10, 9, 9, 9, 9])

        const report = buildPayReport(buildInput({ entries, rates }))

        expect(report).toMatchObject({ amountMinorUnits: 58800, overtimeMs: 6 * HOUR_MS })
    })

    it('finds 10 h in weeks of 30 h and 50 h', () => {
        const entries = [
            ...buildJuneDays(1, [10, 10, 10]),
            ...buildJuneDays(8, [10, 10, 10, 10, 10]),
        ]
        const period = { kind: 'biweekly', startDate: '2026-06-01', endDate: '2026-06-14' }

        const report = buildPayReport(buildInput({ entries, rates, period }))

        expect(report.overtimeMs).toBe(10 * HOUR_MS)
    })

    it('does not add up the hours of two activities', () => {
        const entries = [...buildJuneDays(1, [15, 15]), ...buildJuneDays(3, [15, 15], 'client')]
        const bothRates = [OVERTIME_RATE, { ...OVERTIME_RATE, activityId: 'client' }]

        const report = buildPayReport(buildInput({ entries, rates: bothRates }))

        expect(report.overtimeMs).toBe(0)
    })

    it.each([
        ['mon', 8],
        ['sun', 0],
    ])('with week start %s finds %d h in Wednesday to Sunday', (weekStart, overtimeHours) => {
        const entries = buildJuneDays(3, [10, 10, 10, 10, 8])

        const report = buildPayReport(buildInput({ entries, rates, weekStart }))

        expect(report.overtimeMs).toBe(overtimeHours * HOUR_MS)
    })

    it('splits an entry at the end of the week', () => {
        const entries = [
            ...buildJuneDays(1, [10, 10, 10, 10]),
            buildEntry({ start: '2026-06-07 22:00', end: '2026-06-08 06:00' }),
        ]

        const report = buildPayReport(buildInput({ entries, rates }))

        expect(report.overtimeMs).toBe(2 * HOUR_MS)
    })

    it('counts rounded time toward the threshold', () => {
        const entries = buildJuneDays(1, [10.125, 10.125, 10.125, 10.125])

        const report = buildPayReport(buildInput({ entries, rates, roundingMin: 15 }))

        expect(report.overtimeMs).toBe(HOUR_MS)
    })

    it.each([
        ['June', JUNE, { amountMinorUnits: 36000, overtimeMs: 0 }],
        ['July', JULY, { amountMinorUnits: 22800, overtimeMs: 6 * HOUR_MS }],
    ])('gives %s its part of a 46 h week that spans two months', (_, period, expectedPay) => {
        const entries = [
            ...buildJuneDays(29, [15, 15]),
            buildSpan('2026-07-01 08:00', 480),
            buildSpan('2026-07-02 08:00', 480),
        ]

        const report = buildPayReport(buildInput({ entries, rates, period }))

        expect(report).toMatchObject(expectedPay)
    })

    it('counts hours at an earlier rate in the same week toward the threshold', () => {
        const entries = buildJuneDays(1, [10, 10, 10, 10, 2])
        const raise = { ...OVERTIME_RATE, hourlyRateMinorUnits: 2000, effectiveDate: '2026-06-05' }

        const report = buildPayReport(buildInput({ entries, rates: [OVERTIME_RATE, raise] }))

        expect(report).toMatchObject({ amountMinorUnits: 54000, overtimeMs: 2 * HOUR_MS })
    })

    it('needs the entries from the start of the first week to the end of the period', () => {
        expect(getPayRange(JULY, 'sun')).toEqual({
            startAt: parseTime('2026-06-28 00:00'),
            endAt: parseTime('2026-08-01 00:00'),
        })
    })
})

describe('amounts of entries', () => {
    function listAmounts(input) {
        return [...allocatePayToEntries(input).values()].map((pay) => pay.amountMinorUnits)
    }

    it('gives a leftover unit to the largest remainder', () => {
        // 8.333…, 16.666… and 8.333… add up to 33.33.
        const entries = [5, 10, 5].map((minutes, index) =>
            buildSpan(`2026-06-0${index + 1} 09:00`, minutes),
        )

        expect(listAmounts(buildInput({ entries, rates: [RATE_100] }))).toEqual([833, 1667, 833])
    })

    it('gives a leftover unit to the first of equal remainders', () => {
        const entries = buildTwentyMinuteEntries(3)

        expect(listAmounts(buildInput({ entries, rates: [RATE_100] }))).toEqual([3334, 3333, 3333])
    })

    it('puts the overtime premium on the entries that pass the threshold', () => {
        const entries = buildJuneDays(1, [15, 15, 12, 4])

        const amounts = listAmounts(buildInput({ entries, rates: [OVERTIME_RATE] }))

        expect(amounts).toEqual([18000, 18000, 15600, 7200])
    })

    it('adds up to the total for any entries and rates', () => {
        const anyEntry = fc.record({
            activityId: fc.constantFrom(WORK_ID, 'client'),
            startAt: fc.integer({
                min: parseTime('2026-10-28 00:00'),
                max: parseTime('2026-11-10 00:00'),
            }),
            durationMs: fc.nat(20 * HOUR_MS),
        })
        const anyTerms = fc.record({
            hourlyRateMinorUnits: fc.integer({ min: 1, max: 5_000_000 }),
            overtimeThresholdMinutes: fc.integer({ min: 1, max: 3000 }),
            overtimeMultiplierPercent: fc.integer({ min: 100, max: 1000 }),
        })
        const period = { kind: 'custom', startDate: '2026-10-28', endDate: '2026-11-10' }

        fc.assert(
            fc.property(
                fc.array(anyEntry, { minLength: 1, maxLength: 40, size: 'max' }),
                fc.tuple(anyTerms, anyTerms, anyTerms),
                fc.constantFrom(...ROUNDING_OPTIONS),
                (spans, terms, roundingMin) => {
                    const entries = spans
                        .map((span) => ({ ...span, endAt: span.startAt + span.durationMs }))
                        .sort((first, second) => first.startAt - second.startAt)
                    const rates = [
                        buildPayRate(terms[0]),
                        buildPayRate({ ...terms[1], activityId: 'client' }),
                        buildPayRate({ ...terms[2], effectiveDate: '2026-11-04' }),
                    ]
                    const input = buildInput({ entries, rates, period, roundingMin })

                    const sum = listAmounts(input).reduce((total, amount) => total + amount, 0)

                    expect(sum).toBe(buildPayReport(input).amountMinorUnits)
                },
            ),
            { seed: 4, numRuns: 300 },
        )
    })
})
