import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import type { ReactNode } from 'react'
import { AppShell } from '../src/screens/root/AppShell'
import { createTestContext, type TestContext, type TestSetup } from './context'

export interface TestApp extends TestContext {
    user: ReturnType<typeof userEvent.setup>
    getPathname(): string
    openTab(name: string): Promise<void>
    /** Moves the device clock and the timers forward together. */
    advanceTime(durationMs: number): Promise<void>
    /** Kills the app. `renderWithContext` starts it again on the same database and fakes. */
    quit(): Promise<void>
}

/** Lets pending queries, writes and effects finish. The device clock does not move. */
export async function flushEffects(): Promise<void> {
    // Each round lets one render start the queries of the next.
    for (let round = 0; round < 4; round++) {
        await act(() => jest.advanceTimersByTimeAsync(0))
    }
}

/**
 * Starts the real routes on the fakes of `context`. The app opens its own repository, so it does not
 * observe writes made through `context.repository` until its next refresh.
 */
export async function renderWithContext(context: TestContext, initialUrl = '/'): Promise<TestApp> {
    const { services } = context
    const rendered = await renderRouter('./src/app', {
        initialUrl,
        wrapper: ({ children }: { children: ReactNode }) => (
            <AppShell services={services}>{children}</AppShell>
        ),
    })
    await flushEffects()
    const user = userEvent.setup()

    return {
        ...context,
        user,
        getPathname: () => rendered.getPathname(),
        async openTab(name) {
            // Paper's tab bar ignores presses until it has been measured.
            await fireEvent(screen.getByTestId('bottom-navigation-bar'), 'layout', {
                nativeEvent: { layout: { width: 390, height: 80 } },
            })
            await user.press(screen.getByRole(/tab|button/, { name }))
            await flushEffects()
        },
        async advanceTime(durationMs) {
            services.nowMs += durationMs
            await act(() => jest.advanceTimersByTimeAsync(durationMs))
            await flushEffects()
        },
        quit: () => rendered.unmount(),
    }
}

export async function renderApp({
    url,
    ...setup
}: TestSetup & { url?: string } = {}): Promise<TestApp> {
    return renderWithContext(await createTestContext(setup), url)
}
