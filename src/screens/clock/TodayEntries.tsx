import { Fragment, type ReactNode } from 'react'
import { findEntryRelations } from '../../domain/entryRelations'
import type { TimeEntry } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { openEntryDetail } from '../../store/openEntryDetail'
import { useNow } from '../../store/useNow'
import { BreakLabel } from '../../components/BreakLabel'
import { EntryRow } from '../../components/EntryRow'
import { Section } from '../../components/Section'

/** A card of today's `entries`, which are sorted by ascending `startAt` and shown newest first. */
export function TodayEntries({ entries }: Readonly<{ entries: readonly TimeEntry[] }>): ReactNode {
    const today = useAppStore((state) => state.today)
    const nowMs = useNow()
    const { breakMsByEntryId, overlappingEntryIds } = findEntryRelations(entries, nowMs)

    return (
        <Section>
            {[...entries].reverse().map((entry) => (
                <Fragment key={entry.id}>
                    <EntryRow
                        entry={entry}
                        date={today}
                        nowMs={nowMs}
                        isOverlapping={overlappingEntryIds.has(entry.id)}
                        onPress={() => {
                            openEntryDetail(entry.id)
                        }}
                    />
                    <BreakLabel breakMs={breakMsByEntryId.get(entry.id)} />
                </Fragment>
            ))}
        </Section>
    )
}
