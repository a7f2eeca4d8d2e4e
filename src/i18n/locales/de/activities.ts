import type { activities as english } from '../en/activities'
import type { Translation } from '../translation'

export const activities: Translation<typeof english> = {
    title: 'Tätigkeiten',
    add: 'Tätigkeit hinzufügen',
    newTitle: 'Neue Tätigkeit',
    editTitle: 'Tätigkeit bearbeiten',
    archivedHeading: 'Archiviert',
    archivedHint:
        'Archivierte Tätigkeiten bleiben in deinen Einträgen und Berichten, aber du kannst dafür nicht einstempeln.',
    running: 'Läuft gerade',
    lastUsed: 'Zuletzt am {{date}}',
    unused: 'Noch keine Einträge',
    empty: {
        title: 'Keine aktiven Tätigkeiten',
        message: 'Füge einen Job, Kunden oder ein Projekt hinzu, um einzustempeln.',
    },
    missing: 'Diese Tätigkeit gibt es nicht mehr',
    name: 'Name',
    namePlaceholder: 'Job, Kunde oder Projekt',
    nameErrors: {
        empty: 'Gib einen Namen ein',
        tooLong: 'Verwende höchstens {{maximum}} Zeichen',
        duplicate: 'Du hast schon eine Tätigkeit mit diesem Namen',
        duplicateOfArchived:
            'Eine archivierte Tätigkeit heißt so. Stelle sie wieder her oder wähle einen anderen Namen.',
    },
    color: 'Farbe',
    colors: {
        teal: 'Türkis',
        blue: 'Blau',
        orange: 'Orange',
        magenta: 'Magenta',
        green: 'Grün',
        purple: 'Violett',
        red: 'Rot',
        skyBlue: 'Himmelblau',
        olive: 'Oliv',
        brown: 'Braun',
        slate: 'Schiefergrau',
        pink: 'Pink',
    },
    countsTowardTarget: 'Zählt zum Tagesziel',
    archive: 'Archivieren',
    archiveHint: 'Blendet sie in der Uhr aus und behält ihre Stunden',
    archiveRunning: 'Sie läuft gerade. Stemple zuerst aus oder beende deine Schicht.',
    archived: '„{{name}}“ archiviert',
    restore: 'Wiederherstellen',
    restoreHint: 'Danach kannst du wieder dafür einstempeln',
    restored: '„{{name}}“ wiederhergestellt',
    deleteInUse: 'Eine Tätigkeit mit Einträgen lässt sich archivieren, aber nicht löschen.',
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage:
        'Diese Tätigkeit hat keine Einträge. Zugehörige Stundensätze werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
    deleted: '„{{name}}“ gelöscht',
}
