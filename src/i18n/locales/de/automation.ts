import type { automation as english } from '../en/automation'
import type { Translation } from '../translation'

export const automation: Translation<typeof english> = {
    title: 'Automationslinks',
    summary: 'Stempeln mit NFC-Tags, Kurzbefehlen oder Tasker',
    enable: 'Links verwenden',
    enableHint: 'Ein geöffneter Link stempelt dich sofort ein oder aus',
    explanation:
        'Schreibe einen Link auf ein NFC-Tag und halte dein Telefon daran, oder lass ihn von Kurzbefehlen oder Tasker öffnen, wenn du kommst oder gehst.',
    links: 'Tippe auf einen Link, um ihn zu kopieren',
    commands: { clockIn: 'Einstempeln', clockOut: 'Ausstempeln', toggle: 'Ein- oder ausstempeln' },
    commandHints: {
        clockIn: 'Startet deine letzte Tätigkeit oder beendet die Pause',
        clockOut: 'Beendet deine Schicht',
        toggle: 'Ein NFC-Tag für beide Richtungen',
    },
    copied: 'Link kopiert',
    copyFailed: 'Der Link konnte nicht kopiert werden. Versuche es erneut.',
    tokenWarning:
        'Die Links enthalten einen geheimen Code für dieses Telefon. Behalte sie für dich. Sie sind nicht Teil von Sicherungen.',
    reset: {
        action: 'Links zurücksetzen',
        title: 'Links zurücksetzen?',
        message:
            'Tags und Automationen mit den alten Links funktionieren erst wieder, wenn du ihnen die neuen gibst.',
        confirm: 'Zurücksetzen',
        done: 'Links zurückgesetzt',
    },
    unauthorized: 'Dieser Link ist ausgeschaltet oder veraltet. Es wurde nichts geändert.',
    quickActions: {
        clockIn: 'Einstempeln: {{name}}',
    },
}
