import { isEndError, isStartError, type EntryTimeError } from './entryValidation'

describe('the fields of an error', () => {
    it.each<[EntryTimeError | null, boolean, boolean]>([
        [null, false, false],
        [{ kind: 'startInFuture' }, true, false],
        [{ kind: 'endNotAfterStart' }, false, true],
        [{ kind: 'tooLong' }, false, true],
        [{ kind: 'overlap', otherStartAt: 0 }, true, true],
    ])('for %j marks the start: %s, the end: %s', (error, isStartMarked, isEndMarked) => {
        expect([isStartError(error), isEndError(error)]).toEqual([isStartMarked, isEndMarked])
    })
})
