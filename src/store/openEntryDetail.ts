import { router } from 'expo-router'

export function openEntryDetail(entryId: string): void {
    router.navigate({ pathname: '/entry/[id]', params: { id: entryId } })
}
