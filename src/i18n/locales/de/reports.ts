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
    viewEntries: 'Einträge ansehen',
    average: 'Pro Arbeitstag',
    change: 'Zum Vorzeitraum',
    earnings: 'Verdienst',
    overtime: 'Überstunden',
    overtimeDuration: '{{duration}} Überstunden',
    weeks: 'Nach Wochen',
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
