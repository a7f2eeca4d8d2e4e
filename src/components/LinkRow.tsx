import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ListRow, type ListRowProps } from './ListRow'

export function LinkRow({
    href,
    ...rowProps
}: Readonly<ListRowProps & { href: string }>): ReactNode {
    return (
        <ListRow
            {...rowProps}
            hasChevron
            onPress={() => {
                router.navigate(href)
            }}
        />
    )
}
