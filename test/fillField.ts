import { fireEvent, screen } from '@testing-library/react-native'
import { flushEffects } from './renderApp'

/** Replaces the text of the field labeled `label`, leaves the field, and waits for its validation. */
export async function fillField(label: string, text: string): Promise<void> {
    await fireEvent(screen.getByLabelText(label), 'focus')
    await fireEvent.changeText(screen.getByLabelText(label), text)
    await fireEvent(screen.getByLabelText(label), 'blur')
    await flushEffects()
}
