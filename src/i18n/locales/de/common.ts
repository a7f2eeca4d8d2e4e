import type { common as english } from '../en/common'
import type { Translation } from '../translation'

export const common: Translation<typeof english> = {
    defaultActivityName: 'Arbeit',
    tabs: {
        clock: 'Uhr',
        entries: 'Einträge',
        reports: 'Berichte',
        reminders: 'Erinnerungen',
        settings: 'Einstellungen',
    },
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    edit: 'Bearbeiten',
    ok: 'OK',
    save: 'Speichern',
    retry: 'Erneut versuchen',
    loading: 'Wird geladen',
    off: 'Aus',
    today: 'Heute',
    yesterday: 'Gestern',
    clockIn: 'Einstempeln',
    clockOut: 'Ausstempeln',
    startBreak: 'Pause',
    resume: 'Fortsetzen',
    endShift: 'Schicht beenden',
    viewEntries: 'Einträge ansehen',
    inProgress: 'läuft',
    openSettings: 'Einstellungen öffnen',
    goToClock: 'Zur Uhr',
    activity: 'Tätigkeit',
    entryCount_one: '{{formattedCount}} Eintrag',
    entryCount_other: '{{formattedCount}} Einträge',
    pickTime: 'Uhrzeit wählen: {{label}}',
    invalidTime: 'Gib eine Uhrzeit wie {{example}} ein',
    meridiemHint: '{{time}}. Ändern mit am oder pm',
    closeDialog: 'Dialog schließen',
    refreshFailed: 'Aktualisieren fehlgeschlagen. Diese Seite ist vielleicht veraltet.',
    saveFailed: 'Speichern fehlgeschlagen, nichts wurde geändert. Versuche es erneut.',
    storageFull: 'Der Speicher deines Telefons ist voll. Schaffe Platz und versuche es erneut.',
    loadFailedTitle: 'Laden fehlgeschlagen',
    loadFailedMessage: 'Deine Stunden sind weiterhin auf diesem Telefon gespeichert.',
    discard: {
        title: 'Änderungen verwerfen?',
        message: 'Was du hier geändert hast, ist noch nicht gespeichert.',
        confirm: 'Verwerfen',
        cancel: 'Weiter bearbeiten',
    },
    notFound: {
        title: 'Hier gibt es nichts',
        message: 'Der geöffnete Link führt zu keiner Seite in Hourmark.',
    },
    crash: {
        title: 'Etwas ist schiefgelaufen',
        message:
            'Diese Seite funktioniert gerade nicht. Deine gespeicherten Stunden sind nicht betroffen.',
    },
    recovery: {
        unreadableTitle: 'Hourmark kann deine Daten nicht öffnen',
        unreadableMessage:
            'Nichts wurde gelöscht oder geändert. Prüfe, ob dein Telefon freien Speicher hat, und versuche es erneut. Deinstalliere Hourmark nicht: Das würde deine Stunden löschen.',
        tooNewTitle: 'Aktualisiere Hourmark',
        tooNewMessage:
            'Deine Stunden wurden mit einer neueren Version von Hourmark gespeichert. Sie sind unverändert und nach dem Update wieder da. Deinstalliere Hourmark nicht: Das würde sie löschen.',
    },
}
