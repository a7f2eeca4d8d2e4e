import { createMoneyCell, createNumberCell, createTextCell } from './workbookCells'
import { getColumnWidths, getRowHeights } from './workbookLayout'

it.each([
    ['Gerundete Stunden', createTextCell('Gerundete Stunden')],
    ['2026-06-09 12:30 AM', createNumberCell(46182.02, 'yyyy-mm-dd h:mm AM/PM')],
    ['9,876,543,210,000', createMoneyCell(9_876_543_210_000, 'JPY')],
])('makes a column wider than %s', (displayedText, cell) => {
    const [{ wch }] = getColumnWidths([[null], [cell]])

    expect(wch).toBeGreaterThan(displayedText.length)
})

it('limits the width of a long note', () => {
    expect(getColumnWidths([[createTextCell('x'.repeat(2000))]])).toEqual([{ wch: 60 }])
})

it('does not widen a column for the value of a label-and-value line', () => {
    const line = ['Period', '2026-06-01 to 2026-06-30'].map(createTextCell)
    const header = ['Activity', 'Hours', 'Amount'].map(createTextCell)

    expect(getColumnWidths([line, header])[1]).toEqual({ wch: 8 })
})

it('makes a row as tall as the lines of its note, up to the limit of Excel', () => {
    const rows = ['a', 'a\nb', 'a\n'.repeat(100)].map((note) => [null, createTextCell(note)])

    expect(getRowHeights(rows)).toEqual([{}, { hpt: 30 }, { hpt: 405 }])
})
