import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SPACING } from '../theme/tokens'

/** Fits "12:30 PM" and a trailing button. */
const DEFAULT_FIELD_WIDTH = 134

interface FieldRowProps {
    /** The width that each field needs at the default font size. */
    minWidths?: readonly number[]
    children: ReactNode
}

/** Puts fields side by side, or below each other on a narrow screen and at a large font size. */
export function FieldRow({ minWidths, children }: Readonly<FieldRowProps>): ReactNode {
    const { fontScale } = useWindowDimensions()
    return (
        <View style={styles.row}>
            {Children.map(children, (field, index) => (
                <View
                    style={[
                        styles.field,
                        {
                            flexBasis: (minWidths?.[index] ?? DEFAULT_FIELD_WIDTH) * fontScale,
                        },
                    ]}
                >
                    {field}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    field: { flexGrow: 1, flexShrink: 1 },
})
