import type { target as english } from '../en/target'
import type { Translation } from '../translation'

export const target: Translation<typeof english> = {
    title: 'Tagesziel',
    empty: {
        title: 'Kein Tagesziel',
        message:
            'Lege die Stunden eines Arbeitstags fest. Dann siehst du, wann du fertig bist und wie viel du im Plus oder Minus liegst.',
    },
    set: 'Tagesziel festlegen',
    change: 'Tagesziel ändern',
    edit: 'Tagesziel bearbeiten',
    editFrom: 'Tagesziel ab {{date}} bearbeiten',
    deleteFrom: 'Änderung ab {{date}} löschen',
    perWorkingDay: 'Pro Arbeitstag',
    balance: 'Saldo',
    explanation:
        'Für jeden Tag, an dem du arbeitest, gehen deine Stunden abzüglich des Tagesziels in den Saldo ein. Freie Tage und heute zählen nicht. Eine Nachtschicht gehört zu dem Tag, an dem sie beginnt.',
    hours: 'Stunden pro Tag',
    hoursError: 'Gib eine Dauer bis 24 Stunden ein, etwa 8:00 oder 7,5',
    effectiveDate: 'Gilt ab',
    effectiveDateHint: 'Frühere Tage bleiben, wie sie sind.',
    editHint: 'Dein Saldo wird neu berechnet.',
    replacesHint: 'Ersetzt die Änderung, die es an diesem Tag schon gibt.',
    startingBalance: 'Anfangssaldo',
    startingBalanceMessage: 'Deine Plus- oder Minusstunden vor deinem ersten Tagesziel.',
    direction: 'Plus oder Minus',
    ahead: 'Plus',
    behind: 'Minus',
    startingHours: 'Stunden',
    startingHoursError: 'Gib eine Dauer wie 12:30 oder 12,5 ein',
    turnOff: 'Ausschalten',
    turnOffTitle: 'Tagesziel ausschalten?',
    turnOffMessage:
        'Der Saldo wird ausgeblendet und ändert sich ab heute nicht mehr. Geplante Änderungen entfallen. Legst du wieder ein Tagesziel fest, läuft der Saldo weiter.',
    activities: 'Zählt zum Tagesziel',
    activitiesHint: 'Diese Schalter gelten auch für vergangene Tage.',
    archivedActivity: 'Archiviert',
    history: 'Verlauf',
    perDay: '{{duration}} pro Tag',
    from: 'Ab {{date}}',
    deleteTitle: 'Diese Änderung löschen?',
    deleteMessage:
        'Ab {{date}} gilt dann das vorherige Tagesziel, falls es eines gibt. Dein Saldo kann sich ändern.',
}
