import type { entries as english } from '../en/entries'
import type { Translation } from '../translation'

export const entries: Translation<typeof english> = {
    add: 'Stunden nachtragen',
    all: 'Alle',
    search: 'Suchen',
    searchField: 'Notiz oder Tätigkeit suchen',
    closeSearch: 'Suche schließen',
    jump: 'Zu Datum springen',
    upToDate: 'Bis {{date}}',
    backToLatest: 'Zu den neuesten',
    showNewer: 'Neuere Einträge anzeigen',
    continued: '{{activity}}, Fortsetzung vom {{date}}',
    row: {
        times: '{{start}} – {{end}}',
        now: 'jetzt',
        break: 'Pause {{duration}}',
        endsNextDay: 'bis Folgetag',
        endsOn: 'bis {{date}}',
        startedOn: 'ab {{date}}',
        overlaps: 'Überschneidung',
        hasLocation: 'mit Standort',
        hasNote: 'mit Notiz',
        hasPrivateNote: 'mit privater Notiz',
    },
    empty: {
        title: 'Noch keine Stunden – stemple ein, um zu beginnen',
        message: 'Einstempeln vergessen? Trage die Stunden mit + nach.',
    },
    noResults: {
        title: 'Keine passenden Einträge',
        message: 'Versuche es mit anderen Wörtern, Tätigkeiten oder einem anderen Datum.',
        action: 'Alle Einträge anzeigen',
    },
    nothingBefore: 'Keine Einträge bis zu diesem Datum',
}
