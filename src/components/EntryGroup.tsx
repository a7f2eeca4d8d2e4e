import { Fragment, type ReactNode } from 'react'
import { findEntryRelations } from '../domain/entryRelations'
import type { TimeEntry } from '../domain/types'
import { useAppStore } from '../store/appStore'
import { useNow } from '../store/useNow'
import { BreakLabel } from './BreakLabel'
import { EntryRow } from './EntryRow'
import { openEntryDetail } from './openEntryDetail'
import { Section } from './Section'

/** A card of today's `entries`, which are sorted by ascending `startAt` and shown newest first. */
export function EntryGroup({ entries }: Readonly<{ entries: readonly TimeEntry[] }>): ReactNode {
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
