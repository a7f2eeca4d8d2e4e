import type { workbook as english } from '../en/workbook'
import type { Translation } from '../translation'

export const workbook: Translation<typeof english> = {
    columns: {
        date: 'Datum',
        activity: 'Tätigkeit',
        start: 'Beginn',
        end: 'Ende',
        hours: 'Stunden',
        roundedHours: 'Gerundete Stunden',
        source: 'Quelle',
        note: 'Notiz',
        inLocation: 'Standort (Beginn)',
        outLocation: 'Standort (Ende)',
        rate: 'Stundensatz',
        amount: 'Betrag',
        overtimeHours: 'Überstunden',
    },
    sources: { live: 'Gestempelt', edited: 'Gestempelt (bearbeitet)', manual: 'Manuell' },
    total: 'Summe',
    summarySheet: 'Übersicht',
    dateRange: '{{startDate}} bis {{endDate}}',
    name: 'Name',
    period: 'Zeitraum',
    timeZone: 'Zeitzone',
    rounding: 'Rundung',
    noRounding: 'Keine',
    nearestMinutes: 'Auf {{minutes}} Min. je Eintrag',
    currency: 'Währung',
    overtime: 'Überstunden',
}
