export interface CsvProblem<Code extends string> {
    /** The 1-based line of the file on which the row starts. */
    line: number
    code: Code
    /** The text that caused the problem, as the file has it. */
    value: string
}

/** No row can be read. */
export type FileErrorCode =
    | 'emptyFile'
    | 'noHeader'
    | 'noStartColumn'
    | 'noEndColumn'
    | 'unsupportedColumn'
    | 'secondHeader'
    | 'noRows'
    | 'ambiguousDateOrder'
    | 'ambiguousYear'

/** One row cannot be read. */
export type RowErrorCode =
    | 'unclosedQuote'
    | 'joinedByQuotes'
    | 'tooManyCells'
    | 'aboveHeader'
    | 'breakRow'
    | 'noDate'
    | 'noStart'
    | 'noEnd'
    | 'inProgress'
    | 'invalidDate'
    | 'invalidTime'
    | 'decimalTime'
    | 'ambiguousMeridiem'
    | 'skippedWallTime'
    | 'repeatedWallTime'
    | 'endBeforeStart'
    | 'zeroLength'
    | 'invalidDuration'
    | 'ambiguousDurationUnit'
    | 'durationMismatch'
    | 'invalidBreak'

/** The row was understood, but the result differs from the file in a way that the user should know. */
export type WarningCode =
    | 'totalsRow'
    | 'nameShortened'
    | 'noteShortened'
    | 'breakCentered'
    | 'durationRounded'
    | 'morningAssumed'

/** Ends the reading of one row. */
export class RowError extends Error {
    constructor(
        readonly code: RowErrorCode,
        readonly value: string,
    ) {
        super(`Unreadable row (${code}): ${value}`)
    }
}

/** Ends the reading of the file. */
export class FileError extends Error {
    constructor(readonly problem: CsvProblem<FileErrorCode>) {
        super(`Unreadable file (${problem.code}) at line ${problem.line}: ${problem.value}`)
    }
}
