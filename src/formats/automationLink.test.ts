import { buildAutomationLink, parseAutomationLink } from './automationLink'

describe('buildAutomationLink', () => {
    it('puts the command in the path and the token in the query', () => {
        expect(buildAutomationLink('clockIn', 'abc')).toBe('hourmark://clock/in?token=abc')
    })
})

describe('parseAutomationLink', () => {
    it.each([
        ['hourmark://clock/out?token=abc', { command: 'clockOut', token: 'abc' }],
        ['hourmark:///clock/toggle/?source=nfc&token=abc\n', { command: 'toggle', token: 'abc' }],
        ['hourmark://clock/in', { command: 'clockIn', token: null }],
    ])('reads %j', (url, expectedLink) => {
        expect(parseAutomationLink(url)).toEqual(expectedLink)
    })

    it.each([
        'hourmark://clock/delete?token=abc',
        'hourmark://entries',
        'https://clock/in?token=abc',
    ])('ignores %s', (url) => {
        expect(parseAutomationLink(url)).toBeNull()
    })
})
