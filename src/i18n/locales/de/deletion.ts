import type { deletion as english } from '../en/deletion'
import type { Translation } from '../translation'

export const deletion: Translation<typeof english> = {
    title: 'Alle Daten löschen',
    heading: 'Das ist endgültig',
    intro: 'Hourmark ist danach wie frisch installiert. Gelöscht werden:',
    items: {
        entries: 'Alle Einträge mit Notizen und Standorten',
        activities: 'Tätigkeiten, Stundensätze und Tagesziele',
        reminders: 'Erinnerungen und ihre Benachrichtigungen',
        settings: 'Einstellungen und die beim Wiederherstellen ersetzten Daten',
    },
    turnsOff: 'Automatische Sicherung und Automatisierungslinks werden ausgeschaltet.',
    backupsRemain: 'Sicherungen und Exporte, die du woanders gespeichert hast, bleiben erhalten.',
    backUpFirst: 'Vorher sichern',
    confirmationWord: 'LÖSCHEN',
    confirmationLabel: 'Tippe {{word}} ein',
    confirm: 'Alles löschen',
    deleting: 'Alle Daten werden gelöscht',
    done: 'Alle Daten gelöscht',
    cleanupFailed:
        'Deine Daten sind gelöscht, aber Benachrichtigungen oder temporäre Dateien können noch da sein. Lösche erneut, um sie zu entfernen.',
}
