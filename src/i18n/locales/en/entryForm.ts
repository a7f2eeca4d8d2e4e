export const entryForm = {
    errors: {
        overlap: 'Overlaps entry at {{time}}',
        endNotAfterStart: 'The end must be after the start',
        tooLong: 'An entry that you add yourself can last 24 hours at most',
        startInFuture: 'The start can’t be in the future',
    },
} as const
