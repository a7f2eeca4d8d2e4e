import { foldCase, foldForSearch } from './text'

describe('foldCase', () => {
    it('equates non-ASCII letters of either case', () => {
        expect(foldCase('Übung')).toBe(foldCase('üBUNG'))
    })

    it('keeps accents distinct', () => {
        expect(foldCase('Café')).not.toBe(foldCase('Cafe'))
    })
})

describe('foldForSearch', () => {
    it.each([
        ['Café', 'CAFE'],
        ['Straße', 'STRASSE'],
        ['Łódź', 'LODZ'],
    ])('folds %s to %s', (text, expectedText) => {
        expect(foldForSearch(text)).toBe(expectedText)
    })
})
