import type { clock as english } from '../en/clock'
import type { Translation } from '../translation'

export const clock: Translation<typeof english> = {
    onBreak: 'In der Pause',
    since: 'seit {{time}}',
    sinceDate: 'seit {{date}}, {{time}}',
    locationCaptured: 'Standort erfasst',
    switchActivity: 'Tätigkeit wechseln',
    switchMessage: 'Der laufende Eintrag endet und der nächste beginnt, ohne Lücke.',
    clockedInSince: 'Du bist {{since}} für {{activity}} eingestempelt.',
    newActivity: 'Neu',
    addActivity: 'Neue Tätigkeit',
    locationHint: 'Beim Ein- und Ausstempeln wird dein Standort erfasst',
    noEntriesToday: 'Heute noch nichts erfasst',
    noActivity: {
        title: 'Alle Tätigkeiten sind archiviert',
        message: 'Lege eine Tätigkeit an oder stelle eine wieder her, um einzustempeln.',
        restore: 'Tätigkeit wiederherstellen',
    },
    note: {
        label: 'Notiz hinzufügen',
        private: 'Private Notiz',
        privateHint: 'Privat: wird nie geteilt oder exportiert',
    },
    summary: {
        thisWeek: 'Diese Woche',
        progress: '{{worked}} von {{target}} gearbeitet',
        targetReachedAt: 'Dein Tagesziel {{target}} erreichst du um {{time}}',
        targetRemaining: 'Noch {{remaining}} bis zum Tagesziel {{target}}',
        targetReached: 'Tagesziel {{target}} erreicht',
    },
    earlier: {
        clockIn: 'Nachträglich einstempeln',
        resume: 'Nachträglich fortsetzen',
        clockOut: 'Nachträglich ausstempeln',
        clockInMessage: 'Wann hast du mit „{{activity}}“ angefangen?',
        minutesBack: '−{{minutes}} min',
        minutesAgo: 'Vor {{minutes}} Minuten',
        duration: 'Das ergibt {{duration}} Arbeitszeit',
        endInFuture: 'Das Ende darf nicht in der Zukunft liegen',
    },
    overlong: {
        title: 'Wann hast du aufgehört?',
        stillWorking: 'Ich arbeite noch',
    },
    longBreak: {
        title: 'Hast du weitergearbeitet?',
        message:
            'Deine Pause dauert schon {{duration}} Std. Falls du nicht weitergearbeitet hast, endet deine Schicht um {{time}}.',
        endShift: 'Nein, Schicht beenden',
        resume: 'Ja, habe ich',
    },
    futureEntry: {
        title: 'Anderen Eintrag jetzt beenden?',
        message:
            'Dein Eintrag für {{activity}} läuft bis {{time}}. Damit du einstempeln kannst, muss er jetzt enden.',
        confirm: 'Beenden und einstempeln',
    },
    reminder: {
        clockInTitle: 'Jetzt einstempeln?',
        clockInMessage: 'Deine Zeit zählt für {{activity}}.',
        resumeTitle: 'Jetzt weiterarbeiten?',
        clockOutTitle: 'Jetzt ausstempeln?',
        notNow: 'Nicht jetzt',
    },
    changed: {
        clockedIn: 'Für {{activity}} eingestempelt',
        resumed: '{{activity}} fortgesetzt',
        switched: 'Zu {{activity}} gewechselt',
        clockedOut: 'Nach {{duration}} Std. ausgestempelt',
        breakStarted: 'Pause nach {{duration}} Std. begonnen',
        shiftEnded: 'Schicht um {{time}} beendet',
    },
    warning: {
        overlong: 'Der Eintrag dauerte {{duration}}. Ausstempeln vergessen?',
        correctEnd: 'Ende ändern',
        clockSetBack:
            'Die Uhr deines Telefons wurde zurückgestellt, daher dauert der Eintrag 0:00.',
    },
    refused: {
        alreadyClockedIn: 'Du bist schon eingestempelt',
        alreadyOnBreak: 'Du bist schon in der Pause',
        notClockedIn: 'Du bist nicht eingestempelt',
        notOnBreak: 'Du bist nicht in der Pause',
        sameActivity: 'Du bist schon für diese Tätigkeit eingestempelt',
        activityUnavailable: 'Diese Tätigkeit wurde archiviert oder gelöscht. Wähle eine andere.',
        noActiveActivity:
            'Alle Tätigkeiten sind archiviert. Lege eine an oder stelle eine wieder her.',
    },
}
