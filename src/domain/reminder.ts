import { MAX_REMINDER_LABEL_LENGTH } from './limits'
import type { Reminder, WeekStart } from './types'

export type ReminderFields = Omit<Reminder, 'id' | 'enabled' | 'scheduledIds'>

export type ReminderFieldError = 'labelTooLong' | 'noWeekday'

export function normalizeReminderFields(fields: ReminderFields): ReminderFields {
    return {
        ...fields,
        label: fields.label.trim(),
        weekdays: [...new Set(fields.weekdays)].sort((first, second) => first - second),
    }
}

export function findReminderFieldError({
    label,
    weekdays,
}: Pick<ReminderFields, 'label' | 'weekdays'>): ReminderFieldError | null {
    if (weekdays.length === 0) return 'noWeekday'
    return label.trim().length > MAX_REMINDER_LABEL_LENGTH ? 'labelTooLong' : null
}

/** The seven weekdays in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
    return weekStart === 'sun' ? [0, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 0]
}
