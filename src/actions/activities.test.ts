import { buildActivity, buildEntry, buildPayRate, WORK_ID } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import {
    archiveActivity,
    deleteActivity,
    loadActivityUsage,
    restoreActivity,
    saveActivity,
    setActivityIncludedInTarget,
} from './activities'

const NEW_ACTIVITY = { id: null, name: 'Studio', color: '#5B7BE0', isIncludedInTarget: true }
const ARCHIVED = buildActivity({ name: 'Büro', archived: true })

async function getActivity({ repository }, id) {
    return (await repository.activities.list()).find((activity) => activity.id === id)
}

describe('saveActivity', () => {
    it('adds an activity without stray spaces in its name', async () => {
        const context = await createTestContext()

        await saveActivity(context, {
            ...NEW_ACTIVITY,
            name: ' Night  shift ',
            isIncludedInTarget: false,
        })

        expect((await context.repository.activities.list())[1]).toMatchObject({
            name: 'Night shift',
            color: '#5B7BE0',
            archived: false,
            isIncludedInTarget: false,
        })
    })

    it('lets an activity change the case of its own name', async () => {
        const context = await createTestContext()

        await saveActivity(context, { ...NEW_ACTIVITY, id: WORK_ID, name: 'WORK' })

        expect(await getActivity(context, WORK_ID)).toMatchObject({ name: 'WORK' })
    })

    it('changes the color of an activity', async () => {
        const context = await createTestContext()

        await saveActivity(context, { ...NEW_ACTIVITY, id: WORK_ID, name: 'Work' })

        expect(await getActivity(context, WORK_ID)).toMatchObject({ color: '#5B7BE0' })
    })

    it('frees the old name after a rename', async () => {
        const context = await createTestContext()
        await saveActivity(context, { ...NEW_ACTIVITY, id: WORK_ID })

        expect(await saveActivity(context, { ...NEW_ACTIVITY, name: 'Work' })).toEqual({
            status: 'saved',
        })
    })

    it('accepts a name of 40 characters', async () => {
        const result = await saveActivity(await createTestContext(), {
            ...NEW_ACTIVITY,
            name: 'x'.repeat(40),
        })

        expect(result).toEqual({ status: 'saved' })
    })

    it.each([
        ['  ', 'empty'],
        ['x'.repeat(41), 'tooLong'],
        ['wORK ', 'duplicate'],
        ['BÜRO', 'duplicateOfArchived'],
    ])('refuses the name "%s" as %s', async (name, error) => {
        const context = await createTestContext({ activities: [ARCHIVED] })

        expect(await saveActivity(context, { ...NEW_ACTIVITY, name })).toEqual({
            status: 'invalid',
            error,
        })
    })
})

describe('archiveActivity', () => {
    it.each([
        ['is clocked out', { end: '2026-06-10 14:00' }, 'archived', true],
        ['is running', { end: null }, 'running', false],
        ['is on a break', { end: '2026-06-10 14:00', endReason: 'break' }, 'running', false],
        [
            'had a break over 8 h ago',
            { end: '2026-06-10 06:00', endReason: 'break' },
            'archived',
            true,
        ],
    ] as const)(
        'when the activity %s (%j) answers %s',
        async (_title, fields, status, isArchived) => {
            const context = await createTestContext({
                entries: [buildEntry({ start: '2026-06-10 05:00', ...fields })],
            })

            const result = await archiveActivity(context, WORK_ID)

            expect(result).toEqual({ status })
            expect((await getActivity(context, WORK_ID)).archived).toBe(isArchived)
        },
    )
})

describe('restoreActivity', () => {
    it('makes an archived activity active', async () => {
        const context = await createTestContext({ activities: [ARCHIVED] })

        await restoreActivity(context, ARCHIVED.id)

        expect((await getActivity(context, ARCHIVED.id)).archived).toBe(false)
    })
})

describe('setActivityIncludedInTarget', () => {
    it('excludes an activity', async () => {
        const context = await createTestContext()

        await setActivityIncludedInTarget(context, { id: WORK_ID, isIncludedInTarget: false })

        expect((await getActivity(context, WORK_ID)).isIncludedInTarget).toBe(false)
    })
})

describe('deleteActivity', () => {
    it('deletes an unused activity with its rates', async () => {
        const context = await createTestContext({
            payRates: [buildPayRate({ hourlyRateMinorUnits: 1200 })],
            settings: { lastActivityId: WORK_ID },
        })

        await deleteActivity(context, WORK_ID)

        expect(await context.repository.activities.list()).toEqual([])
        expect(await context.repository.payRates.list()).toEqual([])
    })

    it('refuses an activity that has an entry', async () => {
        const context = await createTestContext({
            entries: [buildEntry({ start: '2020-01-01 09:00', end: '2020-01-01 10:00' })],
        })

        expect(await deleteActivity(context, WORK_ID)).toEqual({ status: 'inUse' })
    })
})

describe('loadActivityUsage', () => {
    it('names the last use of each used activity and the running one', async () => {
        const context = await createTestContext({
            activities: [ARCHIVED],
            entries: [
                buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 10:00' }),
                buildEntry({ start: '2026-06-10 09:00', end: null }),
            ],
        })

        expect(await loadActivityUsage(context)).toEqual({
            lastUseByActivityId: new Map([[WORK_ID, parseTime('2026-06-10 09:00')]]),
            runningActivityId: WORK_ID,
        })
    })
})
