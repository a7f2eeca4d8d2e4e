export const backup = {
    title: 'Back up',
    shareTitle: 'Save your Hourmark backup',
    lastBackup: {
        never: 'No backup file made yet',
        today: 'Last backup file made today',
        yesterday: 'Last backup file made yesterday',
        daysAgo: 'Last backup file made {{dayCount}} days ago',
    },
    intro: 'Your hours are only on this phone. Keep a backup file somewhere else, in case the phone is lost.',
    privacy:
        'The file holds everything, including private notes and locations, and is not encrypted.',
    create: 'Make backup file',
    creating: 'Making the backup file',
    createFailed: 'Couldn’t make the backup file. Try again.',
    automatic: {
        section: 'Automatic backup',
        toggle: 'Back up automatically',
        description:
            'Saves to a folder that you pick, after each clock-out and when you leave the app with changes. The last 7 days are kept.',
        directory: 'Folder',
        unnamedDirectory: 'The folder that you picked',
        pickDirectory: 'Pick folder',
        failed: 'Automatic backup failed',
        failure: {
            storageFull:
                'Automatic backup failed because the storage is full. Your earlier backup files are untouched. Free up some space and try again.',
            writeFailed:
                'Automatic backup couldn’t write to its folder. Your earlier backup files are untouched. Pick the folder again, or another one.',
        },
    },
    restore: {
        section: 'Restore',
        fromFile: 'Restore from a file',
        fromFileDescription: 'See what the file holds before anything changes',
        undo: 'Bring back replaced data',
        undoDescription_one: '{{formattedCount}} entry, replaced {{time}}',
        undoDescription_other: '{{formattedCount}} entries, replaced {{time}}',
        checking: 'Checking the backup',
        restoring: 'Restoring',
        readFailed: 'Couldn’t read that file, so nothing was changed. Try again.',
        done: {
            file: 'Backup restored',
            replacedData: 'Replaced data brought back',
            withoutReminders:
                'Your data is restored, but reminders couldn’t be scheduled. Reopen Hourmark to try again.',
        },
    },
    preview: {
        title: { file: 'Restore this backup?', replacedData: 'Bring back this data?' },
        message:
            'Saved {{time}}. It replaces all your data in Hourmark, settings included. You can undo that until the next restore or “Delete all data”.',
        current: 'Now',
        restored: 'After',
        rowLabel: '{{label}}: now {{current}}, afterwards {{restored}}',
        entryCount: 'Entries',
        activityCount: 'Activities',
        reminderCount: 'Reminders',
        payRateCount: 'Hourly rates',
        dailyTargetCount: 'Daily targets',
        firstStartAt: 'First entry',
        lastStartAt: 'Last entry',
        newerEntries_one: '{{formattedCount}} entry on this phone is newer and will be removed.',
        newerEntries_other:
            '{{formattedCount}} entries on this phone are newer and will be removed.',
        openEntry: 'You were clocked in when it was saved, so that entry will be running again.',
        confirm: 'Replace',
    },
    refusal: {
        title: 'Can’t restore this file',
        unchanged: 'Nothing on this phone was changed.',
        tooLarge: 'The file is larger than {{megabytes}} MB, the most that Hourmark can read.',
        notUtf8:
            'The file is not UTF-8 text, so it is not an Hourmark backup or another app has changed it. Pick the original backup file.',
        empty: 'The file is empty. It may not have finished saving or downloading.',
        foreign:
            'The file is not an Hourmark backup. Look for one whose name starts with “hourmark-backup”.',
        truncated:
            'The backup is incomplete: its end is missing. Copy or download it again, or pick an earlier one.',
        malformed: 'The backup is damaged and can’t be read. Pick another copy or an earlier one.',
        newer: 'The backup was made by a newer version of Hourmark. Update the app, then try again.',
        invalidValue:
            'The backup is damaged: a value is missing or not allowed ({{path}}). Pick another backup.',
        duplicate:
            'The backup is inconsistent: something is in it twice ({{path}}). Pick another backup.',
        unknownActivity:
            'The backup is inconsistent: it refers to an activity that it does not contain ({{path}}). Pick another backup.',
        secondOpenEntry:
            'The backup is inconsistent: more than one entry is in progress ({{path}}). Pick another backup.',
    },
    path: {
        item: 'no. {{itemNumber}}',
        field: 'field “{{field}}”',
        version: 'version',
        createdAt: 'creation time',
        settings: 'settings',
        activities: 'activities',
        entries: 'entries',
        reminders: 'reminders',
        payRates: 'hourly rates',
        dailyTargets: 'daily targets',
    },
} as const
