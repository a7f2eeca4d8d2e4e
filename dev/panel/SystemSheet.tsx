import type { ReactElement } from 'react'
import { useSystemSheetStore } from '../fakes/systemSheet'
import { Sheet } from './Sheet'

function closeSheet(): void {
    useSystemSheetStore.setState({ sheet: null })
}

export function SystemSheet(): ReactElement | null {
    const sheet = useSystemSheetStore((state) => state.sheet)
    if (sheet === null) return null

    return (
        <Sheet title={sheet.title} onClose={closeSheet}>
            <pre>{sheet.text}</pre>
        </Sheet>
    )
}
