export const automation = {
    title: 'Automation links',
    summary: 'Clock with NFC tags, Shortcuts or Tasker',
    enable: 'Use automation links',
    enableHint: 'Opening a link clocks you in or out immediately',
    explanation:
        'Write a link to an NFC tag and tap it with your phone, or let iOS Shortcuts or Tasker open it when you arrive or leave.',
    links: 'Tap a link to copy it',
    commands: { clockIn: 'Clock in', clockOut: 'Clock out', toggle: 'Clock in or out' },
    commandHints: {
        clockIn: 'Starts your last activity, or ends a break',
        clockOut: 'Ends your shift',
        toggle: 'One tag for both directions',
    },
    copied: 'Link copied',
    copyFailed: 'Couldn’t copy the link. Try again.',
    tokenWarning:
        'The links contain a secret code for this phone. Keep them to yourself. They are not part of backups.',
    reset: {
        action: 'Reset links',
        title: 'Reset the links?',
        message:
            'Tags and automations with the old links stop working until you give them the new ones.',
        confirm: 'Reset',
        done: 'Links reset',
    },
    unauthorized: 'This link is turned off or out of date, so nothing was changed.',
    quickActions: { clockIn: 'Clock in: {{name}}' },
} as const
