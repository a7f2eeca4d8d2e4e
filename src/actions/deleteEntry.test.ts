import { buildEntry } from '../../test/builders'
import { createTestContext, listAllEntries } from '../../test/context'
import { deleteEntry } from './deleteEntry'

function buildEntryBeforeBreak() {
    return buildEntry({ start: '2026-06-10 08:00', end: '2026-06-10 12:00', endReason: 'break' })
}

describe('deleteEntry', () => {
    it('deletes only the entry with the id', async () => {
        const keptEntry = buildEntry({ start: '2026-06-10 08:00', end: '2026-06-10 09:00' })
        const entry = buildEntry({ start: '2026-06-10 10:00', end: '2026-06-10 11:00' })
        const context = await createTestContext({ entries: [keptEntry, entry] })

        await deleteEntry(context, entry.id)

        expect(await listAllEntries(context)).toEqual([keptEntry])
    })

    it('changes nothing for an unknown id', async () => {
        const entries = [buildEntryBeforeBreak()]
        const context = await createTestContext({ entries })

        await deleteEntry(context, 'unknown')

        expect(await listAllEntries(context)).toEqual(entries)
    })

    it('ends a finished shift before the break when its last entry is deleted', async () => {
        const entry = buildEntry({ start: '2026-06-10 12:30', end: '2026-06-10 14:00' })
        const context = await createTestContext({ entries: [buildEntryBeforeBreak(), entry] })

        await deleteEntry(context, entry.id)

        expect(await listAllEntries(context)).toMatchObject([{ endReason: 'clockOut' }])
    })

    it('keeps the break when the shift goes on after the deleted entry', async () => {
        const entry = buildEntry({ start: '2026-06-10 12:30', end: '2026-06-10 12:31' })
        const nextEntry = buildEntry({ start: '2026-06-10 12:31', end: '2026-06-10 14:00' })
        const context = await createTestContext({
            entries: [buildEntryBeforeBreak(), entry, nextEntry],
        })

        await deleteEntry(context, entry.id)

        expect(await listAllEntries(context)).toMatchObject([{ endReason: 'break' }, nextEntry])
    })

    it('returns to the break when the open entry after it is deleted', async () => {
        const entry = buildEntry({ start: '2026-06-10 12:30', end: null })
        const context = await createTestContext({ entries: [buildEntryBeforeBreak(), entry] })

        await deleteEntry(context, entry.id)

        expect(await listAllEntries(context)).toMatchObject([{ endReason: 'break' }])
    })
})
