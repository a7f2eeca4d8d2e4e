import { getFirstDayOfWeek } from './localDate'
import type { LocalDate, Settings, WeekStart } from './types'

export function createDefaultSettings(
    today: LocalDate,
    weekStart: WeekStart,
    currencyCode: string,
): Settings {
    return {
        locationEnabled: false,
        weekStart,
        biweeklyAnchor: getFirstDayOfWeek(today, weekStart),
        roundingMin: 0,
        use24h: null,
        lastActivityId: null,
        startingBalanceMinutes: 0,
        currencyCode,
        exportName: '',
        isLocationExported: true,
        isAmountExported: true,
        themeMode: 'system',
        isSystemPaletteEnabled: true,
        language: null,
        isStatusNotificationEnabled: true,
        shiftReminderMinutes: null,
        breakReminderMinutes: null,
    }
}
