import type { deletion as english } from '../en/deletion'
import type { Translation } from '../translation'

export const deletion: Translation<typeof english> = {
    title: 'Alle Daten löschen',
    warning:
        'Das ist endgültig. Nur Sicherungen und Exporte, die du woanders gespeichert hast, bleiben erhalten.',
    section: 'Was gelöscht wird',
    items: {
        entries: 'Alle Einträge mit Notizen und Standorten',
        activities: 'Tätigkeiten, Stundensätze und Tagesziele',
        reminders: 'Erinnerungen und ihre Mitteilungen',
        settings: 'Einstellungen und die beim Wiederherstellen ersetzten Daten',
    },
    turnsOff: 'Automatische Sicherung und Automationslinks werden ausgeschaltet.',
    backUpFirst: 'Vorher sichern',
    confirmationWord: 'LÖSCHEN',
    confirmationLabel: 'Tippe {{word}} ein',
    confirm: 'Alles löschen',
    deleting: 'Alle Daten werden gelöscht',
    failed: 'Deine Daten konnten nicht gelöscht werden, nichts wurde geändert. Versuche es erneut.',
    done: 'Alle Daten gelöscht',
    cleanupFailed:
        'Deine Daten sind gelöscht, aber Mitteilungen oder temporäre Dateien können noch da sein. Lösche erneut, um sie zu entfernen.',
}
