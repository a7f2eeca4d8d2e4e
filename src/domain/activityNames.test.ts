import { buildActivity } from '../../test/builders'
import { createActivityNameLookup } from './activityNames'

const getActivityName = createActivityNameLookup([buildActivity({ id: 'a', name: 'Studio' })])

it('finds the name of an activity', () => {
    expect(getActivityName('a')).toBe('Studio')
})

it('throws for an unknown activity', () => {
    expect(() => getActivityName('b')).toThrow('No activity has activityId b')
})
