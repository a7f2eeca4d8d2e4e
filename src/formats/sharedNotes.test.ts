import { buildEntry } from '../../test/builders'
import { createFormatter } from '../i18n/formatter'
import { formatNoteLine } from './sharedNotes'

function formatLine(fields) {
    return formatNoteLine({
        entry: buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 11:30', ...fields }),
        activityName: 'Work',
        formatter: createFormatter({ regionTag: 'en-US', language: 'en', is24Hour: true }),
        inProgressLabel: 'in progress',
    })
}

it('joins date, activity, times and note', () => {
    expect(formatLine({ note: 'Inventory' })).toBe('Jun 8, 2026 · Work · 09:00–11:30 · Inventory')
})

it('turns line breaks into spaces', () => {
    expect(formatLine({ note: 'a\nb\r\nc\u2028d' })).toBe(
        'Jun 8, 2026 · Work · 09:00–11:30 · a b c d',
    )
})

it('shows the date of an end on a later day', () => {
    expect(formatLine({ note: 'Night', end: '2026-06-09 06:00' })).toBe(
        'Jun 8, 2026 · Work · 09:00–Jun 9 06:00 · Night',
    )
})

it('marks the open entry as in progress', () => {
    expect(formatLine({ note: 'Call', end: null })).toBe(
        'Jun 8, 2026 · Work · 09:00–in progress · Call',
    )
})

it('gives no line for a private note', () => {
    expect(formatLine({ note: 'Dentist', isNotePrivate: true })).toBeNull()
})

it('gives no line for an entry without a note', () => {
    expect(formatLine({})).toBeNull()
})
