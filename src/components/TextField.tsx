import { useState, type ReactNode } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING, TABULAR_DIGITS } from '../theme/tokens'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { useTypedText } from './useTypedText'

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
    value: string
    onChangeText: (text: string) => void
    /** An `IconButton` or a unit. */
    trailing?: ReactNode
}

export function TextField({
    label,
    error,
    hint,
    style,
    trailing,
    value,
    onChangeText,
    onFocus,
    onBlur,
    ...inputProps
}: Readonly<TextFieldProps>): ReactNode {
    const { colors, fonts, dark } = useAppTheme()
    const [isFocused, setIsFocused] = useState(false)
    const [text, setTypedText] = useTypedText(value)

    return (
        <FieldFrame label={label} error={error} hint={hint} style={style} isFocused={isFocused}>
            <TextInput
                aria-label={label}
                cursorColor={colors.primary}
                selectionHandleColor={colors.primary}
                placeholderTextColor={colors.outline}
                keyboardAppearance={dark ? 'dark' : 'light'}
                {...inputProps}
                value={text}
                onChangeText={(nextText) => {
                    setTypedText(nextText)
                    onChangeText(nextText)
                }}
                style={[
                    styles.input,
                    trailing === undefined && styles.withoutTrailing,
                    { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily },
                ]}
                onFocus={(event) => {
                    setIsFocused(true)
                    onFocus?.(event)
                }}
                onBlur={(event) => {
                    setIsFocused(false)
                    onBlur?.(event)
                }}
            />
            {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    input: {
        ...TABULAR_DIGITS,
        flex: 1,
        minWidth: 0,
        maxHeight: 180,
        paddingLeft: SPACING.lg,
        paddingRight: 0,
        paddingTop: SPACING.lg,
        paddingBottom: SPACING.lg,
        borderRadius: RADIUS.field,
        fontSize: 16,
        // The frame shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    withoutTrailing: { paddingRight: SPACING.lg },
    trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
})
