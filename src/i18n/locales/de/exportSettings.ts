import type { exportSettings as english } from '../en/exportSettings'
import type { Translation } from '../translation'

export const exportSettings: Translation<typeof english> = {
    title: 'Exportoptionen',
    name: 'Dein Name',
    nameHint: 'Steht auf dem Blatt „Übersicht“. Optional.',
    contents: 'In die Datei aufnehmen',
    locations: 'Standorte',
    locationsDescription: 'Wo du ein- und ausgestempelt hast',
    amounts: 'Sätze und Beträge',
    amountsDescription: 'Für Tätigkeiten mit Stundensatz',
    privateNotes: 'Private Notizen werden nie exportiert.',
}
