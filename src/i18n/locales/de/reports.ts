import type { reports as english } from '../en/reports'
import type { Translation } from '../translation'

export const reports: Translation<typeof english> = {
    periodKind: 'Zeitraum',
    kinds: { weekly: 'Woche', biweekly: '14 Tage', monthly: 'Monat', yearly: 'Jahr' },
    previousPeriod: 'Vorheriger Zeitraum',
    nextPeriod: 'Nächster Zeitraum',
    now: 'Jetzt',
    empty: 'Keine Stunden in diesem Zeitraum',
    emptyHint: 'Mit den Pfeilen kommst du zu einem anderen Zeitraum.',
    emptyFilteredHint: 'Es zählen nur die Tätigkeiten im Filter.',
    total: 'Gesamt {{duration}}',
    decimalHours: '{{hours}} Std.',
    axisHours: '{{hours}} h',
    rounding: 'Jeder Eintrag wird auf {{minutes}} Min. gerundet.',
    chart: 'Stunden im Zeitraum',
    average: 'Pro Arbeitstag',
    change: 'Zum Vorzeitraum',
    earnings: 'Verdienst',
    overtime: 'Überstunden',
    overtimeDuration: '{{duration}} Überstunden',
    weeks: 'Nach Wochen',
    shareNotes: 'Notizen teilen',
    export: 'Exportieren',
    exportFailed: 'Export fehlgeschlagen, versuche es erneut',
    shareFailed: 'Teilen der Notizen fehlgeschlagen. Versuche es erneut.',
    nothingToShare: 'In diesem Zeitraum gibt es nichts zu teilen',
    tooManyEntries:
        'Eine Datei fasst bis zu {{limit}} Einträge. Wähle zum Exportieren einen kürzeren Zeitraum oder filtere nach Tätigkeit.',
    filter: {
        open: 'Nach Tätigkeit filtern',
        message: 'Der Filter gilt auch für den Export und für geteilte Notizen.',
        active: 'Nur {{names}}',
        clear: 'Alle zeigen',
        apply: 'Anwenden',
    },
    range: {
        open: 'Eigener Zeitraum',
        from: 'Von',
        to: 'Bis',
        apply: 'Anzeigen',
    },
}
