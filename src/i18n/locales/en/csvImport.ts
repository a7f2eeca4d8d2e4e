export const csvImport = {
    title: 'Import from CSV',
    defaultActivityName: 'Imported',
    intro: {
        title: 'Bring your history along',
        message:
            'Choose a CSV file from another tracker or a spreadsheet. You see a preview first, and your own entries are never changed.',
        sourcesTitle: 'Works with',
        trackers: 'Toggl Track and Clockify',
        trackersHint: 'Export the detailed report as CSV',
        simpleTimeTracker: 'Simple Time Tracker',
        simpleTimeTrackerHint: 'Export your records as CSV',
        sheet: 'Your own sheet',
        sheetHint:
            'Columns named Date, Start, and either End or Duration. Activity, Break and Note are optional.',
        hourmark: 'An Hourmark export',
        hourmarkHint: 'Save its first sheet as CSV',
        timeZoneHint:
            'Times are read in this phone’s time zone unless the file gives a UTC offset.',
    },
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    reading: 'Reading the file',
    importing: 'Importing',
    readFailed: 'Couldn’t read the file. Try again.',
    importFailed: 'Couldn’t import, so nothing was added. Try again.',
    refusedTitle: 'This file can’t be imported',
    fileErrors: {
        tooLarge:
            'It is larger than {{megabytes}} MB. Export a shorter date range, and import the files one after another.',
        notUtf8: 'It isn’t UTF-8 text, so its accents could be garbled. Save it again as UTF-8.',
        emptyFile: 'It is empty.',
        noHeader:
            'It has no row of column names such as Date, Start and End. Line {{line}} reads “{{value}}”. Add the names above the first entry.',
        noStartColumn:
            'The columns in line {{line}} ({{value}}) have no start time. Name one “Start”, or export a detailed report instead of a summary.',
        noEndColumn:
            'The columns in line {{line}} ({{value}}) have no end time or duration. Name one “End” or “Duration”.',
        unsupportedColumn:
            'The column “{{value}}” in line {{line}} could change your hours, but a row can have only one start, one end and one break. Give each span its own row, or delete the column.',
        secondHeader:
            'Line {{line}} starts a second table with other columns ({{value}}). Save each table as its own file.',
        noRows: 'It has no rows below the column names in line {{line}}.',
        ambiguousYear:
            '“{{value}}” in line {{line}} could start with the year or with the day. Save the dates with four-digit years.',
    },
    utf8: {
        title: 'How to save as UTF-8',
        excel: 'Excel',
        excelHint: 'Save As, then the type “CSV UTF-8”',
        libreOffice: 'LibreOffice',
        libreOfficeHint: 'Save As, “Text CSV”, then the character set “Unicode (UTF-8)”',
        googleSheets: 'Google Sheets',
        googleSheetsHint: 'File, Download, then CSV',
    },
    dateOrder: {
        title: 'Day or month first?',
        message:
            'The file doesn’t show which comes first. What does “{{value}}” in line {{line}} mean?',
        dayFirst: 'Day first',
        monthFirst: 'Month first',
    },
    preview: {
        hoursIn_one: 'hours in {{formattedCount}} entry',
        hoursIn_other: 'hours in {{formattedCount}} entries',
        nothingNew: 'Nothing new to import',
        skipped_one: '{{formattedCount}} row will be skipped.',
        skipped_other: '{{formattedCount}} rows will be skipped.',
        adjusted_one: '{{formattedCount}} row needs a look.',
        adjusted_other: '{{formattedCount}} rows need a look.',
        seeBelow: 'Details are below.',
        newActivities: 'New activities',
        moreActivities: 'and {{formattedCount}} more',
        unnamedRows: 'Rows without an activity go into “{{name}}”.',
        ignoredColumns: 'Columns that are not imported: {{titles}}',
        import_one: 'Import {{formattedCount}} entry',
        import_other: 'Import {{formattedCount}} entries',
    },
    groups: {
        unreadable: 'Skipped: unreadable',
        notAllowed: 'Skipped: not allowed',
        overlapping: 'Skipped: overlapping',
        alreadyThere: 'Skipped: already there',
        warnings: 'Good to know',
    },
    line: 'Line {{line}}',
    rowErrors: {
        unclosedQuote: 'A quotation mark is never closed: {{value}}',
        joinedByQuotes: 'Stray quotation marks join it to other rows. Remove the marks: {{value}}',
        tooManyCells:
            'It has more values than columns. Put a value with a comma or semicolon in quotation marks: {{value}}',
        aboveHeader: 'It is above the column names. Move it below them.',
        breakRow: 'It is marked as a break, not as work.',
        noDate: 'It has no date.',
        noStart: 'It has no start time.',
        noEnd: 'It starts at {{value}} but has no end or duration.',
        inProgress: 'It was still in progress, so it has no end.',
        invalidDate: '“{{value}}” isn’t a valid date in this file. Write it like 2026-04-14.',
        invalidTime: '“{{value}}” isn’t a valid time. Write it like 17:30 or 5:30 PM.',
        decimalTime: '“{{value}}” could be decimal hours or hours and minutes. Write it like 8:30.',
        ambiguousMeridiem: '{{value}} could be morning or afternoon. Add AM and PM, or a duration.',
        skippedWallTime:
            '{{value}} includes a time that was skipped when the clocks went forward. Correct it, or add a duration.',
        repeatedWallTime:
            '{{value}} includes a time that happened twice when the clocks went back. Add its UTC offset, as in 01:30 UTC-4.',
        endBeforeStart: '{{value}} ends before it starts.',
        zeroLength: '{{value}} has no length.',
        invalidDuration: '“{{value}}” isn’t a valid duration. Write it like 1:30 or 1.5.',
        ambiguousDurationUnit:
            '“{{value}}” could be hours or minutes. Add “(h)” or “(min)” to the column’s name.',
        durationMismatch:
            'The times and the duration disagree: {{value}}. Correct one, or add a Break column.',
        invalidBreak:
            'The break “{{value}}” is unreadable or doesn’t fit between the start and the end.',
    },
    skipReasons: {
        alreadyStored: 'You already have this entry.',
        repeatsRow: 'It repeats line {{otherLine}}.',
        overlapsEntry: 'It overlaps your entry of {{otherStart}}.',
        overlapsRow: 'It overlaps line {{otherLine}}.',
        tooLong: 'It is longer than 24 hours. Split it into several rows.',
        startInFuture: 'It starts in the future.',
    },
    warnings: {
        morningAssumed: '{{value}} is read as AM. If it is in the afternoon, add PM in the file.',
        totalsRow: 'This is a totals row, not an entry.',
        nameShortened:
            '“{{value}}” is too long. It is shortened and gets a code that keeps it apart from similar names.',
        noteShortened: 'The note is too long and will lose its end: {{value}}',
        breakCentered:
            'The break ({{value}}) has no start time, so it goes in the middle, between two entries.',
        durationRounded:
            'The duration ({{value}}) differs a little from the start and end, which are used instead.',
    },
    result: {
        title_one: '{{formattedCount}} entry imported',
        title_other: '{{formattedCount}} entries imported',
        message: 'Imported hours count in your reports and are marked as manual.',
    },
} as const
