import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { getItem } from '../src/domain/array'
import { flushEffects, type TestApp } from './renderApp'

/** Presses a control and lets the writes and queries that it starts finish. */
export async function pressControl(
    app: TestApp,
    role: string,
    name: string | RegExp,
): Promise<void> {
    await app.user.press(screen.getByRole(role, { name }))
    await flushEffects()
}

export function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
    return pressControl(app, 'button', name)
}

/** The screen behind a dialog can have a button with the same name. */
export function getDialogButton(name: string) {
    const dialogs = screen.container.queryAll(({ props }) => props.role === 'dialog')
    return within(getItem(dialogs, 0)).getByRole('button', { name })
}

export async function pressDialogButton(app: TestApp, name: string): Promise<void> {
    await app.user.press(getDialogButton(name))
    await flushEffects()
}

/** Replaces the text of the field labeled `label`, leaves the field, and waits for its validation. */
export async function fillField(label: string, text: string): Promise<void> {
    await fireEvent(screen.getByLabelText(label), 'focus')
    await fireEvent.changeText(screen.getByLabelText(label), text)
    await fireEvent(screen.getByLabelText(label), 'blur')
    await flushEffects()
}

/** Runs `emit`, which makes a fake device service notify the app, and waits for the app to react. */
export async function emitDeviceEvent(emit: () => unknown): Promise<void> {
    await act(emit)
    await flushEffects()
}
