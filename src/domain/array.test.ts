import { getItem } from './array'

describe('getItem', () => {
    it('throws for an index out of range', () => {
        expect(() => getItem([1], 1)).toThrow('index 1 is out of range for length 1')
    })
})
