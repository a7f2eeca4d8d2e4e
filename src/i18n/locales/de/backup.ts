import type { backup as english } from '../en/backup'
import type { Translation } from '../translation'

export const backup: Translation<typeof english> = {
    title: 'Sicherung',
    shareTitle: 'Hourmark-Sicherung speichern',
    lastBackup: {
        never: 'Noch keine Sicherung erstellt',
        today: 'Letzte Sicherung heute erstellt',
        yesterday: 'Letzte Sicherung gestern erstellt',
        daysAgo: 'Letzte Sicherung vor {{dayCount}} Tagen erstellt',
    },
    intro: 'Deine Stunden liegen nur auf diesem Telefon. Bewahre eine Sicherung woanders auf, falls es verloren geht.',
    privacy:
        'Die Datei enthält alles, auch private Notizen und Standorte, und ist nicht verschlüsselt.',
    create: 'Sicherung erstellen',
    creating: 'Sicherung wird erstellt',
    createFailed: 'Die Sicherung konnte nicht erstellt werden. Versuche es erneut.',
    automatic: {
        section: 'Automatische Sicherung',
        toggle: 'Automatisch sichern',
        description:
            'Speichert in einen Ordner deiner Wahl: nach jedem Ausstempeln und wenn du die App nach Änderungen verlässt. Die letzten 7 Tage bleiben erhalten.',
        directory: 'Ordner',
        unnamedDirectory: 'Der von dir gewählte Ordner',
        pickDirectory: 'Ordner wählen',
        failed: 'Automatische Sicherung fehlgeschlagen',
        failure: {
            storageFull:
                'Die automatische Sicherung ist fehlgeschlagen, weil der Speicher voll ist. Frühere Sicherungen bleiben erhalten. Gib Speicher frei und versuch es noch einmal.',
            writeFailed:
                'Die automatische Sicherung konnte nicht in ihren Ordner schreiben. Frühere Sicherungen bleiben erhalten. Wähle den Ordner erneut oder einen anderen.',
        },
    },
    restore: {
        section: 'Wiederherstellen',
        fromFile: 'Aus Datei wiederherstellen',
        fromFileDescription: 'Du siehst den Inhalt, bevor sich etwas ändert',
        undo: 'Ersetzte Daten zurückholen',
        undoDescription_one: '{{formattedCount}} Eintrag, ersetzt am {{time}}',
        undoDescription_other: '{{formattedCount}} Einträge, ersetzt am {{time}}',
        checking: 'Sicherung wird geprüft',
        restoring: 'Wird wiederhergestellt',
        readFailed:
            'Die Datei konnte nicht gelesen werden, nichts wurde geändert. Versuche es erneut.',
        done: {
            file: 'Sicherung wiederhergestellt',
            replacedData: 'Ersetzte Daten zurückgeholt',
            withoutReminders:
                'Deine Daten sind wiederhergestellt, aber die Erinnerungen konnten nicht geplant werden. Öffne Hourmark dafür erneut.',
        },
    },
    preview: {
        title: { file: 'Diese Sicherung verwenden?', replacedData: 'Diese Daten zurückholen?' },
        message:
            'Stand: {{time}}. Alle deine Daten in Hourmark werden ersetzt, auch die Einstellungen. Du kannst das rückgängig machen, bis du erneut wiederherstellst oder alle Daten löschst.',
        current: 'Jetzt',
        restored: 'Danach',
        rowLabel: '{{label}}: jetzt {{current}}, danach {{restored}}',
        entryCount: 'Einträge',
        activityCount: 'Tätigkeiten',
        reminderCount: 'Erinnerungen',
        payRateCount: 'Stundensätze',
        dailyTargetCount: 'Tagesziele',
        firstStartAt: 'Erster Eintrag',
        lastStartAt: 'Letzter Eintrag',
        newerEntries_one:
            '{{formattedCount}} Eintrag auf diesem Telefon ist neuer und wird entfernt.',
        newerEntries_other:
            '{{formattedCount}} Einträge auf diesem Telefon sind neuer und werden entfernt.',
        openEntry: 'Beim Sichern warst du eingestempelt. Dieser Eintrag läuft danach weiter.',
        confirm: 'Ersetzen',
    },
    refusal: {
        title: 'Datei nicht verwendbar',
        unchanged: 'Auf diesem Telefon wurde nichts geändert.',
        tooLarge: 'Die Datei ist größer als {{megabytes}} MB. Mehr kann Hourmark nicht lesen.',
        notUtf8:
            'Die Datei ist kein UTF-8-Text. Sie ist also keine Hourmark-Sicherung oder wurde von einer anderen App verändert. Wähle die ursprüngliche Sicherung.',
        empty: 'Die Datei ist leer. Vielleicht wurde sie nicht fertig gespeichert oder heruntergeladen.',
        foreign:
            'Die Datei ist keine Hourmark-Sicherung. Suche eine, deren Name mit „hourmark-backup“ beginnt.',
        truncated:
            'Die Sicherung ist unvollständig: Ihr Ende fehlt. Kopiere oder lade sie erneut, oder wähle eine frühere.',
        malformed:
            'Die Sicherung ist beschädigt und nicht lesbar. Wähle eine andere Kopie oder eine frühere Sicherung.',
        newer: 'Die Sicherung stammt aus einer neueren Version von Hourmark. Aktualisiere die App und versuch es noch einmal.',
        invalidValue:
            'Die Sicherung ist beschädigt: Ein Wert fehlt oder ist unzulässig ({{path}}). Wähle eine andere Sicherung.',
        duplicate:
            'Die Sicherung ist widersprüchlich: Etwas kommt doppelt vor ({{path}}). Wähle eine andere Sicherung.',
        unknownActivity:
            'Die Sicherung ist widersprüchlich: Sie verweist auf eine Tätigkeit, die sie nicht enthält ({{path}}). Wähle eine andere Sicherung.',
        secondOpenEntry:
            'Die Sicherung ist widersprüchlich: Mehr als ein Eintrag läuft ({{path}}). Wähle eine andere Sicherung.',
    },
    path: {
        item: 'Nr. {{itemNumber}}',
        field: 'Feld „{{field}}“',
        version: 'Version',
        createdAt: 'Erstellungszeit',
        settings: 'Einstellungen',
        activities: 'Tätigkeiten',
        entries: 'Einträge',
        reminders: 'Erinnerungen',
        payRates: 'Stundensätze',
        dailyTargets: 'Tagesziele',
    },
}
