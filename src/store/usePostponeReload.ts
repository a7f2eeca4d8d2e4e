import { useEffect } from 'react'
import { useAppStore } from './appStore'

/** While `hasUnsavedInput` is true, the reload after a time zone change waits. */
export function usePostponeReload(hasUnsavedInput: boolean): void {
    const postponeReload = useAppStore((state) => state.postponeReload)
    useEffect(
        () => (hasUnsavedInput ? postponeReload() : undefined),
        [postponeReload, hasUnsavedInput],
    )
}
