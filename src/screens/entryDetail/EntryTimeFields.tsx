import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { DateTimeFields } from '../../components/DateTimeFields'
import { Notice } from '../../components/Notice'
import { useLocalization } from '../../context/localization'
import { isForgottenEndCorrection, type EntryDraft } from '../../domain/entryEdit'
import { isEndError, isStartError, type EntryTimeError } from '../../domain/entryValidation'
import { getLocalDate } from '../../domain/localDate'
import { formatUtcOffset, getRecordedStart, isRecordedInOtherZone } from '../../domain/recordedTime'
import type { TimeEntry } from '../../domain/types'
import { createWallTimeInput, getInputInstant } from '../../domain/wallTimeInput'
import { describeEntryTimeError } from '../../i18n/entryTimeError'

interface EntryTimeFieldsProps {
    entry: TimeEntry
    draft: EntryDraft
    error: EntryTimeError | null
    /** An overlap of the stored times. It is marked but does not block saving. */
    overlappingStartAt: number | null
    nowMs: number
    onChange: (fields: EntryDraft) => void
}

function RecordedTimeNotice({ entry }: Readonly<{ entry: TimeEntry }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { date, time } = getRecordedStart(entry)
    const message = t('entryForm.detail.recordedTime', {
        date: formatter.formatDate(date, 'monthDay'),
        time: formatter.formatTimeOfDay(time),
        offset: formatUtcOffset(entry.tzOffsetMin),
    })
    return <Notice icon="earth" message={message} />
}

export function EntryTimeFields({
    entry,
    draft,
    error,
    overlappingStartAt,
    nowMs,
    onChange,
}: Readonly<EntryTimeFieldsProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const endInput = draft.end ?? (entry.endAt === null ? null : createWallTimeInput(entry.endAt))
    const endAt = endInput && getInputInstant(endInput)
    const isStampDropped =
        entry.outLocationStatus === 'captured' && isForgottenEndCorrection(entry, endAt)
    const errorMessage = error && describeEntryTimeError(localization, error)
    const isMessageAtEnd = endInput !== null && isEndError(error)

    return (
        <>
            <DateTimeFields
                dateLabel={t('entryForm.detail.startDate')}
                timeLabel={t('entryForm.start')}
                value={draft.start ?? createWallTimeInput(entry.startAt)}
                error={isMessageAtEnd ? isStartError(error) : errorMessage}
                maxDate={getLocalDate(nowMs)}
                onChange={(start) => {
                    onChange({ start })
                }}
            />
            {endInput ? (
                <DateTimeFields
                    dateLabel={t('entryForm.detail.endDate')}
                    timeLabel={t('entryForm.end')}
                    value={endInput}
                    error={isMessageAtEnd && errorMessage}
                    onChange={(end) => {
                        onChange({ end })
                    }}
                />
            ) : (
                <Button
                    variant="tonal"
                    icon="clock-end"
                    label={t('entryForm.detail.setEnd')}
                    onPress={() => {
                        onChange({ end: createWallTimeInput(nowMs) })
                    }}
                />
            )}
            {overlappingStartAt !== null && (
                <Notice
                    icon="alert-outline"
                    message={describeEntryTimeError(localization, {
                        kind: 'overlap',
                        otherStartAt: overlappingStartAt,
                    })}
                />
            )}
            {!error && endAt !== null && endAt > nowMs && (
                <Notice message={t('entryForm.futureEnd')} />
            )}
            {entry.endAt === null && endInput && (
                <Notice
                    message={t('entryForm.detail.closesEntry')}
                    action={{
                        label: t('entryForm.detail.keepRunning'),
                        onPress: () => {
                            onChange({ end: undefined })
                        },
                    }}
                />
            )}
            {isStampDropped && (
                <Notice icon="map-marker-off-outline" message={t('entryForm.location.dropped')} />
            )}
            {isRecordedInOtherZone(entry) && <RecordedTimeNotice entry={entry} />}
        </>
    )
}
