import { useEffect } from 'react'
import { useAppStoreApi } from './appStore'

/** While `hasDraft` is true, the reload after a time zone change waits. */
export function useDraft(hasDraft: boolean): void {
    const store = useAppStoreApi()
    useEffect(() => {
        if (!hasDraft) return
        store.setState((state) => ({ draftCount: state.draftCount + 1 }))
        return () => {
            store.setState((state) => ({ draftCount: state.draftCount - 1 }))
        }
    }, [store, hasDraft])
}
