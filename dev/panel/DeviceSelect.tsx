import type { ReactElement } from 'react'
import { useDeviceStore, type DeviceState } from '../fakes/deviceStore'

type ChoiceField = {
    [Field in keyof DeviceState]: DeviceState[Field] extends string ? Field : never
}[keyof DeviceState]

interface DeviceSelectProps<Field extends ChoiceField> {
    label: string
    field: Field
    /** The label of each value. */
    options: Record<DeviceState[Field], string>
}

export function DeviceSelect<Field extends ChoiceField>({
    label,
    field,
    options,
}: Readonly<DeviceSelectProps<Field>>): ReactElement {
    const selectedValue = useDeviceStore((state) => state[field])

    return (
        <label>
            {label}
            <select
                value={selectedValue}
                onChange={(event) => {
                    useDeviceStore.setState({ [field]: event.target.value })
                }}
            >
                {Object.entries<string>(options).map(([value, optionLabel]) => (
                    <option key={value} value={value}>
                        {optionLabel}
                    </option>
                ))}
            </select>
        </label>
    )
}
