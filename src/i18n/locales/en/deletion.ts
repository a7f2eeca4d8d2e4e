export const deletion = {
    title: 'Delete all data',
    warning:
        'This can’t be undone. Only the backup files and exports that you saved elsewhere remain.',
    section: 'What is deleted',
    items: {
        entries: 'All entries, with their notes and locations',
        activities: 'Activities, hourly rates and daily targets',
        reminders: 'Reminders and their notifications',
        settings: 'Settings, and the copy kept to undo a restore',
    },
    turnsOff: 'Automatic backup and automation links will be turned off too.',
    backUpFirst: 'Back up first',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirm: 'Delete everything',
    deleting: 'Deleting all data',
    failed: 'Couldn’t delete your data, so nothing was changed. Try again.',
    done: 'All data deleted',
    cleanupFailed:
        'Your data is deleted, but some notifications or temporary files may remain. Delete again to remove them.',
} as const
