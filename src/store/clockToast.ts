import type { ClockChange } from '../actions/clockResult'
import { createActivityNameLookup } from '../domain/activity'
import { formatDuration } from '../domain/duration'
import { getDurationMs, getEffectiveEndAt } from '../domain/entry'
import type { Activity, TimeEntry } from '../domain/types'
import type { Localization } from '../i18n/localization'
import type { Toast } from './appStore'
import { openEntryDetail } from './openEntryDetail'

function createEditAction(label: string, entry: TimeEntry): Toast['action'] {
    return {
        label,
        onPress() {
            openEntryDetail(entry.id)
        },
    }
}

export function createClockToast(
    { change, entry, warning }: ClockChange,
    activities: readonly Activity[],
    { t, formatter }: Localization,
    nowMs: number,
): Toast {
    if (warning) {
        const duration = formatDuration(getDurationMs(warning.entry, nowMs))
        const label = warning.kind === 'overlong' ? t('clock.warning.correctEnd') : t('common.edit')
        return {
            message: t(`clock.warning.${warning.kind}`, { duration }),
            action: createEditAction(label, warning.entry),
        }
    }
    const getActivityName = createActivityNameLookup(activities)
    return {
        message: t(`clock.changed.${change}`, {
            activity: getActivityName(entry.activityId),
            duration: formatDuration(getDurationMs(entry, nowMs)),
            time: formatter.formatTime(getEffectiveEndAt(entry, nowMs)),
        }),
        action: change === 'clockedOut' ? createEditAction(t('common.edit'), entry) : undefined,
    }
}
