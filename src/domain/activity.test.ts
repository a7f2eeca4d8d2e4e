import { buildActivity } from '../../test/builders'
import { ACTIVITY_COLORS, getDefaultActivity, pickUnusedColor } from './activity'

describe('pickUnusedColor', () => {
    it('picks the first colour that no activity has', () => {
        expect(pickUnusedColor([{ color: '#219183' }, { color: '#C46F14' }])).toBe('#5B7BE0')
    })

    it('picks the least used colour when all are taken', () => {
        const activities = [...ACTIVITY_COLORS, '#219183', '#5B7BE0'].map((color) => ({ color }))

        expect(pickUnusedColor(activities)).toBe('#C46F14')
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
