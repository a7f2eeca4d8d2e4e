import type { ComponentProps, ReactNode } from 'react'
import type { Query } from '../store/useQuery'
import { EmptyState } from './EmptyState'
import { QueryView } from './QueryView'
import { Screen } from './Screen'

interface QueryFallbackScreenProps {
    title: string
    navigation: 'back' | 'close'
    query: Query<unknown>
    emptyState: ComponentProps<typeof EmptyState>
}

/** Replaces an editor while `query` loads, after it fails, and when it finds nothing to edit. */
export function QueryFallbackScreen({
    title,
    navigation,
    query,
    emptyState,
}: Readonly<QueryFallbackScreenProps>): ReactNode {
    return (
        <Screen title={title} navigation={navigation}>
            <QueryView query={query}>{() => <EmptyState {...emptyState} />}</QueryView>
        </Screen>
    )
}
