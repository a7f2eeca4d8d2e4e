import { screen } from '@testing-library/react-native'
import { flushEffects, type TestApp } from './renderApp'

/** Presses a button and lets the writes and queries that it starts finish. */
export async function pressButton(app: TestApp, name: string | RegExp) {
    await app.user.press(screen.getByRole('button', { name }))
    await flushEffects()
}
