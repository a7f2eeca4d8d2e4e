import { router } from 'expo-router'

export function openEntryDetail(entryId: string): void {
    // Unlike push, navigate opens one screen for a double tap.
    router.navigate({ pathname: '/entry/[id]', params: { id: entryId } })
}
