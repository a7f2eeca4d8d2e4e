import type { reminders as english } from '../en/reminders'
import type { Translation } from '../translation'

export const reminders: Translation<typeof english> = {
    add: 'Erinnerung hinzufügen',
    empty: {
        title: 'Noch keine Erinnerungen',
        action: 'Erinnerung einrichten',
        message: 'Lass dich per Mitteilung oder Alarm ans Ein- und Ausstempeln erinnern.',
    },
    delivery: { alarm: 'Alarm', notification: 'Mitteilung' },
    toggle: '{{label}} um {{time}}',
    editHint: 'Öffnet die Erinnerung zum Bearbeiten',
    next: {
        today: 'Nächste: heute um {{time}}',
        tomorrow: 'Nächste: morgen um {{time}}',
        later: 'Nächste: {{date}} um {{time}}',
        never: 'Nächste: nie',
    },
    notScheduled: 'Dein Telefon hat diese Erinnerung nicht angenommen. Sie wird nicht ausgelöst.',
    syncFailed:
        'Eine Erinnerung oder Mitteilung ließ sich nicht einrichten. Prüfe deine Erinnerungen.',
    limitExceeded:
        'Dein Telefon speichert höchstens {{maxCount}} anstehende Mitteilungen, nötig wären {{requiredCount}}. Jeder Tag einer Erinnerung zählt einzeln. Entferne Tage oder schalte eine Erinnerung aus.',
    permission: {
        denied: 'Mitteilungen sind ausgeschaltet, daher erreichen dich keine Erinnerungen.',
        undetermined:
            'Hourmark braucht deine Erlaubnis, um Erinnerungen und deinen Stempelstatus zu zeigen.',
        allow: 'Mitteilungen erlauben',
        inexact: 'Erinnerungen können sich verspäten, bis du „Wecker und Erinnerungen“ erlaubst.',
        allowExact: 'Genaue Alarme erlauben',
        failed: 'Die Berechtigung ließ sich nicht anfragen. Ändere sie in den Einstellungen deines Telefons.',
    },
    editor: {
        newTitle: 'Neue Erinnerung',
        editTitle: 'Erinnerung',
        time: 'Uhrzeit',
        timeRequired: 'Gib eine Uhrzeit ein oder wähle eine aus',
        limitTitle: 'Zu viele Erinnerungen',
        label: 'Bezeichnung (optional)',
        weekdays: 'Wiederholen am',
        kind: 'Erinnere mich ans',
        delivery: 'Zustellen als',
        deliveryHint: {
            alarm: 'Klingelt mit einem Weckton, den du kaum überhörst.',
            notification: 'Kommt an wie jede andere Mitteilung.',
        },
        isOff: 'Diese Erinnerung ist ausgeschaltet.',
        errors: {
            noWeekday: 'Wähle mindestens einen Tag',
            labelTooLong: 'Verwende höchstens {{maxLength}} Zeichen',
        },
        delete: 'Erinnerung löschen',
        deleteTitle: 'Diese Erinnerung löschen?',
        deleteMessage: 'Sie wird nicht mehr ausgelöst. Das lässt sich nicht rückgängig machen.',
        notFoundTitle: 'Diese Erinnerung gibt es nicht mehr',
        notFoundMessage: 'Sie wurde gelöscht. Du kannst eine neue anlegen.',
    },
    alerts: {
        title: 'Stempelhinweise',
        summary: 'Status, lange Schichten und Pausen',
        statusSection: 'Während du eingestempelt bist',
        status: 'Statusmitteilung',
        statusHint: 'Lautlos, mit Tasten für Ausstempeln und Pause',
        oneOffSection: 'Einmalig erinnern',
        shift: 'Lange Schicht',
        break: 'Lange Pause',
        hint: 'Als Arbeitszeit zählt deine ganze Schicht ohne Pausen. Eine Erinnerung entfällt, wenn du ausstempelst, Pause machst oder weiterarbeitest.',
    },
    duration: {
        minutes: '{{minutes}} Min.',
        hours: '{{hours}} Std.',
        hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
    },
    channels: { alarm: 'Alarme', notification: 'Erinnerungen', status: 'Stempelstatus' },
    buttons: { snooze: 'In {{minutes}} Min. erneut' },
    notification: {
        clockIn: 'Zeit zum Einstempeln',
        clockOut: 'Zeit zum Ausstempeln',
        shiftTitle: 'Arbeitest du noch?',
        shiftBody: 'Du hast in dieser Schicht {{duration}} gearbeitet.',
        breakTitle: 'Zurück aus der Pause?',
        breakBody: 'Du bist seit {{duration}} in der Pause.',
    },
    status: { in: 'Eingestempelt', onBreak: 'In der Pause', body: '{{activity}}, seit {{start}}' },
    snooze: {
        snoozed: 'Du wirst um {{time}} erneut erinnert',
        obsolete: 'Nicht verschoben: Diese Erinnerung ist aus oder gilt nicht mehr.',
        limitExceeded: 'Nicht verschoben: Dein Telefon speichert keine weiteren Mitteilungen.',
    },
}
