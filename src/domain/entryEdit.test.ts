import { buildActivity, buildEntry, WORK_ID } from '../../test/builders'
import { parseTime } from '../../test/time'
import { listSelectableActivities } from './activity'
import { getEntryChanges } from './entryEdit'
import { createWallTimeInput } from './wallTimeInput'

function buildStoredEntry() {
    return buildEntry({ start: '2026-06-10 09:00:29', end: '2026-06-10 11:00:40', note: 'Plan' })
}

function buildInput(time: string) {
    return createWallTimeInput(parseTime(`2026-06-10 ${time}`))
}

describe('listSelectableActivities', () => {
    it('leaves out every archived activity but the current one', () => {
        const activities = [
            buildActivity({ name: 'Active' }),
            buildActivity({ name: 'Current', id: 'current', archived: true }),
            buildActivity({ name: 'Archived', archived: true }),
        ]

        const names = listSelectableActivities(activities, 'current').map(({ name }) => name)

        expect(names).toEqual(['Active', 'Current'])
    })
})

describe('getEntryChanges', () => {
    it('is empty for an untouched form', () => {
        expect(getEntryChanges(buildStoredEntry(), {})).toStrictEqual({})
    })

    it('is empty when every field was set back to what it showed', () => {
        const changes = getEntryChanges(buildStoredEntry(), {
            activityId: WORK_ID,
            start: buildInput('09:00'),
            end: buildInput('11:00'),
            noteText: 'Plan ',
            isNotePrivate: false,
        })

        expect(changes).toStrictEqual({})
    })

    it('contains each changed field', () => {
        const changes = getEntryChanges(buildStoredEntry(), {
            activityId: 'other',
            start: buildInput('08:00'),
            end: buildInput('12:00'),
            noteText: ' ',
            isNotePrivate: true,
        })

        expect(changes).toStrictEqual({
            activityId: 'other',
            startAt: parseTime('2026-06-10 08:00'),
            endAt: parseTime('2026-06-10 12:00'),
            note: null,
            isNotePrivate: true,
        })
    })

    it('contains the end that the open entry was given', () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: null })

        const changes = getEntryChanges(entry, { end: buildInput('12:00') })

        expect(changes).toStrictEqual({ endAt: parseTime('2026-06-10 12:00') })
    })

    it.each(['start', 'end'])('is null while the %s is empty', (field) => {
        const draft = { [field]: { ...buildInput('09:00'), time: null } }

        expect(getEntryChanges(buildStoredEntry(), draft)).toBeNull()
    })
})
