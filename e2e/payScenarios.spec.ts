import type { Page } from '@playwright/test'
import { addDays } from '../src/domain/localDate'
import { buildActivity, buildEntry, buildPayRate } from '../test/builders'
import { expect, test } from './support/fixtures'
import { exportAndRecalculate } from './support/spreadsheet'

/** 19:00–07:30 with a break from 23:00 to 23:30: 12 h, of which 7.5 h are after midnight. */
function buildNightShift(date: string) {
    return [
        buildEntry({ start: `${date} 19:00`, end: `${date} 23:00`, endReason: 'break' }),
        buildEntry({ start: `${date} 23:30`, end: `${addDays(date, 1)} 07:30` }),
    ]
}

function listWeeklyDates(firstDate: string, weekCount: number) {
    return Array.from({ length: weekCount }, (_, weekIndex) => addDays(firstDate, weekIndex * 7))
}

function getFigure(page: Page, name: string) {
    return page.getByRole('group', { name, exact: true })
}

// Week 1: 7.5 h left from Oct 18 + 2 × 12 h = 31.5 h. Week 2: 3 × 12 h + 13 h when the clocks go back = 49 h.
// 80.5 h × 20.00 + 9 h × 10.00 = 1,700.00. Averaged over both weeks, overtime would be only 0.5 h.
test('a biweekly period of night shifts across the November clock change', async ({
    page,
    preview,
}, testInfo) => {
    await preview.open('/', {
        now: '2026-10-31 19:00',
        settings: { weekStart: 'mon', biweeklyAnchor: '2026-10-19', use24h: true },
        entries: [18, 21, 22, 26, 27, 28].flatMap((day) => buildNightShift(`2026-10-${day}`)),
        payRates: [
            buildPayRate({
                hourlyRateMinorUnits: 2000,
                overtimeThresholdMinutes: 2400,
                overtimeMultiplierPercent: 150,
            }),
        ],
    })
    for (const [buttonName, nextButtonName, nextTime] of [
        [/^Clock in(?! earlier)/, 'Clock out', '2026-10-31 23:00'],
        [/^Break$/, 'Resume', '2026-10-31 23:30'],
        [/^Resume$/, 'Clock out', '2026-11-01 07:30'],
    ] as const) {
        await page.getByRole('button', { name: buttonName }).click()
        await page.getByRole('button', { name: nextButtonName, exact: true }).waitFor()
        await preview.setNow(nextTime)
    }
    await page.getByRole('button', { name: 'Clock out', exact: true }).click()
    await page.getByText('Clocked out after 9:00').waitFor()
    await page.getByRole('tab', { name: 'Reports' }).click()
    await page.getByRole('radio', { name: 'Biweekly' }).click()

    await expect(page.getByRole('heading', { name: 'Total 80:30' })).toBeVisible()
    await expect(getFigure(page, 'Overtime 9:00')).toBeVisible()
    await expect(getFigure(page, 'Earnings $1,700.00')).toBeVisible()

    const { rows, summaryRows } = await exportAndRecalculate(page, testInfo)

    expect(rows.slice(-2).map((row) => [...row.slice(0, 5), row[11]])).toEqual([
        ['2026-10-31', 'Work', '23:30', '2026-11-01 07:30', '9.00', '270.00'],
        ['Total', '', '', '', '80.50', '1,700.00'],
    ])
    expect(summaryRows.at(-1)).toEqual(['Total', '80.50', '80.50', '9.00', '1,700.00'])
})

// In tenths of an hour: (1.0 + 3.3 + 2.8) h × 85.00 = 603.50, and (1.6 + 4.7) h × 95.00 = 598.50.
test("one client's month with a rate change in the middle", async ({ page, preview }, testInfo) => {
    const acme = buildActivity({ name: 'Acme' })
    const globex = buildActivity({ name: 'Globex' })
    const acmeEntries = [
        { start: '2026-03-31 23:00', end: '2026-04-01 01:00' },
        { start: '2026-04-07 09:00', end: '2026-04-07 12:20', note: 'Workshop' },
        {
            start: '2026-04-15 22:00',
            end: '2026-04-16 00:50',
            note: 'Overcharged?',
            isNotePrivate: true,
        },
        { start: '2026-04-16 09:00', end: '2026-04-16 10:33' },
        { start: '2026-04-28 13:00', end: '2026-04-28 17:44' },
    ].map((fields) => buildEntry({ ...fields, activityId: acme.id }))
    const globexEntry = buildEntry({
        start: '2026-04-08 09:00',
        end: '2026-04-08 17:00',
        activityId: globex.id,
        note: 'Merger',
    })
    await preview.open('/reports', {
        now: '2026-04-30 18:00',
        settings: { roundingMin: 6, use24h: true },
        activities: [acme, globex],
        entries: [...acmeEntries, globexEntry],
        payRates: [
            buildPayRate({ activityId: acme.id, hourlyRateMinorUnits: 8500 }),
            buildPayRate({
                activityId: acme.id,
                hourlyRateMinorUnits: 9500,
                effectiveDate: '2026-04-16',
            }),
            buildPayRate({ activityId: globex.id, hourlyRateMinorUnits: 12000 }),
        ],
    })
    await page.getByRole('radio', { name: 'Monthly' }).click()
    await page.getByRole('button', { name: 'Filter by activity' }).click()
    await page.getByRole('checkbox', { name: 'Acme' }).click()
    await page.getByRole('button', { name: 'Apply' }).click()

    await expect(page.getByRole('heading', { name: 'Total 13:24' })).toBeVisible()
    await expect(getFigure(page, 'Earnings $1,202.00')).toBeVisible()

    const { rows, summaryRows } = await exportAndRecalculate(page, testInfo)

    expect(rows.slice(1).map((row) => row.join('|'))).toEqual([
        '2026-04-01|Acme|00:00|01:00|1.00|1.00|Live||||85.00|85.00',
        '2026-04-07|Acme|09:00|12:20|3.33|3.30|Live|Workshop|||85.00|280.50',
        '2026-04-15|Acme|22:00|2026-04-16 00:50|2.83|2.80|Live||||85.00|238.00',
        '2026-04-16|Acme|09:00|10:33|1.55|1.60|Live||||95.00|152.00',
        '2026-04-28|Acme|13:00|17:44|4.73|4.70|Live||||95.00|446.50',
        'Total||||13.45|13.40||||||1,202.00',
    ])
    expect(summaryRows.slice(-3)).toEqual([
        ['Activity', 'Hours', 'Rounded hours', 'Amount'],
        ['Acme', '13.45', '13.40', '1,202.00'],
        ['Total', '13.45', '13.40', '1,202.00'],
    ])
})

// Spanish: 53 Thursdays and 52 Tuesdays × 0:45 = 78:45. Thesis: 52 Saturdays × 3:20 + 1:30 on New Year = 174:50.
test("a student's year", async ({ page, preview }, testInfo) => {
    const spanish = buildActivity({ name: 'Spanish' })
    const thesis = buildActivity({ name: 'Thesis' })
    const lessons = [
        ...listWeeklyDates('2026-01-01', 53),
        ...listWeeklyDates('2026-01-06', 52),
    ].map((date) =>
        buildEntry({ start: `${date} 18:00`, end: `${date} 18:45`, activityId: spanish.id }),
    )
    const thesisEntries = [
        { start: '2025-12-31 23:00', end: '2026-01-01 01:30' },
        ...listWeeklyDates('2026-01-03', 52).map((date) => ({
            start: `${date} 10:00`,
            end: `${date} 13:20`,
        })),
    ].map((times) => buildEntry({ ...times, activityId: thesis.id }))
    await preview.open('/reports', {
        now: '2026-12-31 21:00',
        activities: [spanish, thesis],
        entries: [...lessons, ...thesisEntries],
    })
    await page.getByRole('radio', { name: 'Yearly' }).click()

    await expect(page.getByRole('heading', { name: 'Total 253:35' })).toBeVisible()
    await expect(page.getByText('158 entries')).toBeVisible()
    await expect(getFigure(page, 'Thesis, 174:50')).toBeVisible()
    await expect(getFigure(page, 'Spanish, 78:45')).toBeVisible()
    await expect(page.getByText('Earnings')).toBeHidden()

    const { rows, summaryRows } = await exportAndRecalculate(page, testInfo)

    expect(rows).toHaveLength(160)
    expect(summaryRows.slice(-4)).toEqual([
        ['Activity', 'Hours', 'Rounded hours'],
        ['Thesis', '174.83', '174.83'],
        ['Spanish', '78.75', '78.75'],
        ['Total', '253.58', '253.58'],
    ])
})
