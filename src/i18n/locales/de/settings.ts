import type { settings as english } from '../en/settings'
import type { Translation } from '../translation'

export const settings: Translation<typeof english> = {
    sections: {
        tracking: 'Erfassung',
        reports: 'Berichte',
        shortcuts: 'Hinweise und Automation',
        appearance: 'Darstellung',
        data: 'Deine Daten',
    },
    sameAsPhone: 'Wie auf dem Telefon',
    activeActivities: '{{count}} aktiv · Farben und Stundensätze',
    exportSettings: 'Dein Name, Standorte und Beträge',
    csvImport: 'Aus Toggl, Clockify oder einer Tabelle',
    location: {
        title: 'Standort erfassen',
        description: 'Nur beim Ein- und Ausstempeln',
        denied: 'Der Standort bleibt aus, weil Hourmark ihn nicht verwenden darf.',
    },
    weekStart: 'Wochenbeginn',
    biweeklyAnchor: 'Beginn der 14-Tage-Zeiträume',
    rounding: {
        title: 'Rundung',
        message:
            'Gilt für jeden Eintrag in Berichten und Exporten. Deine erfassten Zeiten ändern sich nie.',
        none: 'Keine',
        nearest: 'Auf {{minutes}} Min.',
    },
    timeFormat: { title: 'Zeitformat', hours12: '12 Stunden', hours24: '24 Stunden' },
    theme: { title: 'Design', light: 'Hell', dark: 'Dunkel' },
    systemPalette: { title: 'Systemfarben', description: 'Passend zu deinem Hintergrundbild' },
    language: 'Sprache',
}
