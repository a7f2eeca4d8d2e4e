import { useState } from 'react'

/**
 * The text for a controlled input. A dialog's portal delivers `value` one commit after a keystroke, and a
 * native input that is given its old text meanwhile loses its caret. The typed text therefore stays until
 * it is reset with null, or until `value` changes to something other than `toValue(typedText)`.
 */
export function useTypedText(
    value: string,
    toValue: (typedText: string) => string = String,
): [text: string, setTypedText: (text: string | null) => void] {
    const [typedText, setTypedText] = useState<string | null>(null)
    const [previousValue, setPreviousValue] = useState(value)

    if (value !== previousValue) {
        setPreviousValue(value)
        if (typedText !== null && toValue(typedText) !== value) setTypedText(null)
    }
    return [typedText ?? value, setTypedText]
}
