export const about = {
    title: 'About',
    appName: 'Hourmark',
    version: 'Version {{version}}',
    dataTitle: 'Your data',
    storedTitle: 'Stored on this phone',
    storedText:
        'Your entries, notes, activities, rates, reminders and settings. There is no account, no server and no tracking.',
    locationTitle: 'Location only if you turn it on',
    locationText: 'It is recorded when you clock in or out, never in between.',
    sharingTitle: 'You decide what is shared',
    sharingText:
        'Exports, notes and backups go only where you send them. Private notes are left out of everything but backups.',
    phoneBackupTitle: 'Your phone’s own backup',
    phoneBackupIos: 'An iCloud or computer backup of this phone includes Hourmark’s data.',
    phoneBackupAndroid:
        'Android’s cloud backup does not include Hourmark. Save a backup in Settings to keep your hours if you lose this phone.',
    riskNotice:
        'Hourmark is not meant to suit every clocking situation and is used at your own risk. Check hours and amounts before you rely on them.',
    licenses: 'Open-source licenses',
    licensesIntro: 'Hourmark is built with this software. Tap a name to read its license.',
} as const
