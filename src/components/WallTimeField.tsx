import type { ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import { resolveWallTime } from '../domain/wallTime'
import { OCCURRENCES, type TimeInput, type WallTimeInput } from '../domain/wallTimeInput'
import { Notice } from './Notice'
import { Segments } from './Segments'
import { TimeField } from './TimeField'

interface WallTimeProps {
    label: string
    value: WallTimeInput
    onChange: (value: WallTimeInput) => void
}

/** The time of a `WallTimeInput`. A `ClockChangeNotice` for the same value belongs below its row. */
export function WallTimeField({
    label,
    value,
    onChange,
    hasError = false,
    startTime,
}: Readonly<WallTimeProps & { hasError?: boolean; startTime?: TimeInput['time'] }>): ReactNode {
    const { t } = useLocalization()
    const isSkipped = value.time !== null && resolveWallTime(value.date, value.time).length === 0
    return (
        <TimeField
            label={label}
            value={value.time}
            startTime={startTime}
            error={hasError || isSkipped}
            hint={value.time === null ? t('entryForm.timeRequired') : undefined}
            onChange={(time) => {
                onChange({ ...value, time })
            }}
        />
    )
}

/** Explains a time that daylight saving skips, and offers both instants of one that it repeats. */
export function ClockChangeNotice({ label, value, onChange }: Readonly<WallTimeProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const instantCount = value.time === null ? 1 : resolveWallTime(value.date, value.time).length
    if (value.time === null || instantCount === 1) return null

    const wallTime = {
        date: formatter.formatDate(value.date, 'monthDay'),
        time: formatter.formatTimeOfDay(value.time),
    }
    if (instantCount === 0) {
        return <Notice tone="error" message={t('entryForm.clockChange.skipped', wallTime)} />
    }
    return (
        <>
            <Notice icon="history" message={t('entryForm.clockChange.repeated', wallTime)} />
            <Segments
                label={t('entryForm.clockChange.choice', { label })}
                options={OCCURRENCES.map((occurrence) => ({
                    value: occurrence,
                    label: t(`entryForm.clockChange.${occurrence}`, wallTime),
                }))}
                value={value.occurrence}
                onChange={(occurrence) => {
                    onChange({ ...value, occurrence })
                }}
            />
        </>
    )
}
