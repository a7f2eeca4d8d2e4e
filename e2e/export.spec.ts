import { buildActivity, buildEntry } from '../test/builders'
import { expect, test } from './support/fixtures'
import { exportAndRecalculate } from './support/spreadsheet'

test('an entry clocked across a reload has the same total in LibreOffice', async ({
    page,
    preview,
}, testInfo) => {
    await preview.open('/', {
        now: '2026-06-10 09:00',
        settings: { roundingMin: 15, use24h: true },
        entries: [
            buildEntry({ start: '2026-06-09 13:00', end: '2026-06-09 14:40', source: 'manual' }),
        ],
    })
    await page.getByRole('button', { name: /^Clock in(?! earlier)/ }).click()
    await page.getByRole('button', { name: 'Clock out', exact: true }).waitFor()
    await preview.setNow('2026-06-10 11:20')
    await preview.relaunch()
    await page.getByRole('button', { name: 'Clock out', exact: true }).click()
    await page.getByText('Clocked out after 2:20').waitFor()
    await page.getByRole('tab', { name: 'Reports' }).click()
    await expect(page.getByRole('heading', { name: 'Total 4:00' })).toBeVisible()

    const { rows, summaryRows } = await exportAndRecalculate(page, testInfo)

    expect(rows.map((row) => row.slice(0, 7))).toEqual([
        ['Date', 'Activity', 'Start', 'End', 'Hours', 'Rounded hours', 'Source'],
        ['2026-06-09', 'Work', '13:00', '14:40', '1.67', '1.75', 'Manual'],
        ['2026-06-10', 'Work', '09:00', '11:20', '2.33', '2.25', 'Live'],
        ['Total', '', '', '', '4.00', '4.00', ''],
    ])
    expect(summaryRows.at(-1)).toEqual(['Total', '4.00', '4.00'])
})

test('LibreOffice reads names and notes as plain text', async ({ page, preview }, testInfo) => {
    const names = ['W*', '>0', '=1+1', '007', '7']
    const notes = ['=1+1', 'Café, "会议"', '🙂', 'one\ntwo', '_x0041_ _x41_']
    const activities = names.map((name) => buildActivity({ name }))
    const entries = activities.map(({ id }, index) =>
        buildEntry({
            start: `2026-06-09 1${index}:00`,
            end: `2026-06-09 1${index}:30`,
            activityId: id,
            note: notes[index],
        }),
    )
    const workEntry = buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 11:00' })
    await preview.open('/reports', { activities, entries: [...entries, workEntry] })

    const { rows, summaryRows } = await exportAndRecalculate(page, testInfo)

    expect(rows.slice(1, 6).map((row) => row[7])).toEqual(notes)
    expect(summaryRows.slice(-7)).toEqual([
        ['Work', '2.00', '2.00'],
        ...names.map((name) => [name, '0.50', '0.50']),
        ['Total', '4.50', '4.50'],
    ])
})
