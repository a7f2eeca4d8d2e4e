import type { pay as english } from '../en/pay'
import type { Translation } from '../translation'

export const pay: Translation<typeof english> = {
    title: 'Stundensatz',
    noRate: 'Keiner',
    unpaid: 'Unbezahlt',
    perHourUnit: 'pro Stunde',
    perHour: '{{amount}} pro Stunde',
    rateFrom: '{{rate}} ab {{date}}',
    overtimeRule: '{{multiplier}}× ab {{threshold}} Std. pro Woche',
    missingActivityMessage: 'Gehe zurück und wähle eine andere.',
    emptyTitle: 'Noch kein Stundensatz',
    emptyMessage: 'Mit einem Stundensatz zeigen Berichte und Exporte, was du verdient hast.',
    addRate: 'Stundensatz festlegen',
    changeRate: 'Neuen Satz hinzufügen',
    form: {
        newTitle: 'Neuer Stundensatz',
        editTitle: 'Satz bearbeiten',
        rate: 'Satz pro Stunde ({{currencyCode}})',
        rateError: 'Gib einen Betrag wie {{example}} ein',
        rateHint: 'Mit 0 beendest du den Stundensatz.',
        effectiveDate: 'Gilt ab',
        effectiveDateHint: 'Einträge, die vor diesem Tag beginnen, bleiben unberührt.',
        replacesRate: 'Speichern ersetzt den Satz, der an diesem Tag beginnt.',
        overtime: 'Überstunden',
        overtimeDescription: 'Höherer Satz ab einer Stundenzahl pro Woche',
        threshold: 'Reguläre Wochenstunden',
        thresholdError: 'Gib Stunden wie 40 ein, höchstens 168',
        multiplier: 'Faktor für Überstunden',
        multiplierHint: '{{example}} bedeutet 50 % Zuschlag.',
        multiplierError: 'Gib eine Zahl von 1 bis 10 ein',
        overtimeScopeHint:
            'Eine Tätigkeit mit Stundensatz steht für einen Job. Stunden anderer Tätigkeiten zählen nicht zu ihren Überstunden.',
    },
    history: {
        title: 'Verlauf',
        from: 'Ab {{date}}',
        delete: 'Stundensatz löschen',
        deleteTitle: 'Stundensatz löschen?',
        deleteMessage:
            'Für Stunden ab {{date}} gilt dann der vorherige Satz, falls es einen gibt. Auch frühere Beträge in den Berichten ändern sich.',
    },
    currency: {
        title: 'Währung',
        description: '{{currencyCode}}, für alle Tätigkeiten',
        code: 'Währungscode',
        codeError: 'Gib einen Code aus drei Buchstaben wie EUR ein',
        example: 'Beträge sehen so aus: {{amount}}',
        noConversion: 'Deine Stundensätze behalten ihre Zahlen. Es wird nichts umgerechnet.',
        roundingWarning:
            '{{currencyCode}} hat weniger Nachkommastellen. Diese Sätze werden dauerhaft gerundet:',
        change: 'Ändern',
    },
}
