import { buildEntry } from '../builders'
import { pressButton, pressControl } from '../interactions'
import { renderApp } from '../renderApp'
import { listDisplayedRows, readSharedWorkbook } from '../workbook'

it('acceptance check 10: a month with three entries exports three rows, totals and Summary', async () => {
    const app = await renderApp({
        entries: [
            buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 11:00' }),
            buildEntry({ start: '2026-06-04 13:00', end: '2026-06-04 14:30' }),
            buildEntry({ start: '2026-06-09 08:00', end: '2026-06-09 12:15' }),
        ],
    })
    await app.openTab('Reports')
    await pressControl(app, 'radio', 'Monthly')

    await pressButton(app, 'Export')

    const workbook = readSharedWorkbook(app.services)
    expect(app.services.sharing.sharedFiles[0].uri).toMatch(/\.xlsx$/)
    expect(workbook.SheetNames).toEqual(['2026-06-01 to 2026-06-30', 'Summary'])
    expect(listDisplayedRows(workbook, 0).map((row) => row.slice(0, 5))).toEqual([
        ['Date', 'Activity', 'Start', 'End', 'Hours'],
        ['2026-06-01', 'Work', '09:00', '11:00', '2.00'],
        ['2026-06-04', 'Work', '13:00', '14:30', '1.50'],
        ['2026-06-09', 'Work', '08:00', '12:15', '4.25'],
        ['Total', '', '', '', '7.75'],
    ])
    expect(listDisplayedRows(workbook, 1)).toContainEqual(['Work', '7.75', '7.75'])
})

it('acceptance check 11: two notes in the week reach the share sheet as two lines', async () => {
    const app = await renderApp({
        entries: [
            buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 11:00', note: 'Inventory' }),
            buildEntry({ start: '2026-06-09 13:00', end: '2026-06-09 14:30', note: 'Client call' }),
        ],
    })
    await app.openTab('Reports')

    await pressButton(app, 'Share notes')

    expect(app.services.sharing.sharedTexts).toEqual([
        'Jun 8, 2026 · Work · 09:00–11:00 · Inventory\nJun 9, 2026 · Work · 13:00–14:30 · Client call',
    ])
})
