import { redirectSystemPath } from './redirectSystemPath'

describe('redirectSystemPath', () => {
    it.each([
        ['hourmark://clock/toggle?token=wrong', '/'],
        ['hourmark://reports', 'hourmark://reports'],
    ])('sends %s to %s', (path, expectedPath) => {
        expect(redirectSystemPath({ path })).toBe(expectedPath)
    })
})
