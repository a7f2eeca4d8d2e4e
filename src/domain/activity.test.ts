import { buildActivity } from '../../test/builders'
import {
    ACTIVITY_COLORS,
    createActivityNameLookup,
    getDefaultActivity,
    pickLeastUsedColor,
} from './activity'

describe('pickLeastUsedColor', () => {
    it('picks the first color that no activity has', () => {
        expect(pickLeastUsedColor([{ color: '#219183' }, { color: '#C46F14' }])).toBe('#5B7BE0')
    })

    it('picks the least used color when all are taken', () => {
        const activities = [...ACTIVITY_COLORS, '#219183', '#5B7BE0'].map((color) => ({ color }))

        expect(pickLeastUsedColor(activities)).toBe('#C46F14')
    })
})

describe('getDefaultActivity', () => {
    const archived = buildActivity({ id: 'archived', name: 'Archived', archived: true })
    const activities = [
        archived,
        buildActivity({ id: 'first', name: 'First' }),
        buildActivity({ id: 'second', name: 'Second' }),
    ]

    it.each([
        ['second', 'second'],
        ['archived', 'first'],
        [null, 'first'],
    ])('with lastActivityId %s picks %s', (lastActivityId, expectedId) => {
        expect(getDefaultActivity(activities, lastActivityId)?.id).toBe(expectedId)
    })

    it('is null when all are archived', () => {
        expect(getDefaultActivity([archived], 'archived')).toBeNull()
    })
})

describe('createActivityNameLookup', () => {
    const getActivityName = createActivityNameLookup([buildActivity({ id: 'a', name: 'Studio' })])

    it('finds the name of an activity', () => {
        expect(getActivityName('a')).toBe('Studio')
    })

    it('throws for an unknown activity', () => {
        expect(() => getActivityName('b')).toThrow('No activity has activityId b')
    })
})
