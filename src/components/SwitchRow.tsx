import type { ReactNode } from 'react'
import { ListRow, type ListRowProps } from './ListRow'
import { SwitchTrack } from './Switch'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'leading'> {
    isOn: boolean
    onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Readonly<SwitchRowProps>): ReactNode {
    return (
        <ListRow
            {...rowProps}
            toggle={{ role: 'switch', isChecked: isOn }}
            trailing={<SwitchTrack isOn={isOn} />}
            onPress={() => {
                onChange(!isOn)
            }}
        />
    )
}
