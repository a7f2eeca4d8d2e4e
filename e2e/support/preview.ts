import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import type { DeviceState } from '../../dev/fakes/deviceStore'
import type { Seed } from '../../dev/seed'
import { DEVICE_STATE_KEY, PENDING_SEED_KEY } from '../../dev/storageKeys'
import { parseTime } from '../../test/time'

/** Covers a cold Metro build and the largest demo set. */
const LAUNCH_TIMEOUT_MS = 200_000

interface OpenOptions extends Seed {
    /** Defaults to Wednesday `2026-06-10 15:00`. The clock stands still until `setNow`. */
    now?: string
    device?: Partial<DeviceState>
}

export interface Preview {
    /** Launches the app at `path` on a fresh install with the data of `options`. */
    open(path?: string, options?: OpenOptions): Promise<void>
    /** Launches the app again with its stored data, like a force-quit. */
    relaunch(path?: string): Promise<void>
    setNow(time: string): Promise<void>
    setDevice(changes: Partial<DeviceState>): Promise<void>
    /** Sends the app to the background and back. */
    simulateAppSwitch(): Promise<void>
}

export function createPreview(page: Page): Preview {
    async function launchApp(path = '/') {
        const [bundle] = await Promise.all([
            page.waitForResponse(/index\.(tsx\.)?bundle/, { timeout: LAUNCH_TIMEOUT_MS }),
            page.goto(path, { waitUntil: 'commit', timeout: LAUNCH_TIMEOUT_MS }),
        ])
        if (!bundle.ok()) throw new Error(`Metro failed to bundle: ${await bundle.text()}`)

        const outcome = await Promise.race([
            page
                .locator('body[data-ready]')
                .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS }),
            page.waitForEvent('pageerror', { timeout: LAUNCH_TIMEOUT_MS }),
        ])
        if (outcome) throw outcome
    }

    async function setDevice(changes: Partial<DeviceState>) {
        await page.evaluate((state) => hourmarkPreview.setDevice(state), changes)
    }

    return {
        async open(path, { now = '2026-06-10 15:00', device, ...seed } = {}) {
            // An init script runs at every navigation; `launchId` limits it to the first.
            await page.addInitScript(
                ({ launchId, seedKey, seedJson, stateKey, state }) => {
                    if (sessionStorage.getItem(launchId) !== null) return
                    sessionStorage.setItem(launchId, 'applied')
                    sessionStorage.setItem(seedKey, seedJson)
                    localStorage.clear()
                    localStorage.setItem(stateKey, JSON.stringify({ state }))
                },
                {
                    launchId: randomUUID(),
                    seedKey: PENDING_SEED_KEY,
                    stateKey: DEVICE_STATE_KEY,
                    seedJson: JSON.stringify(seed),
                    state: { fixedNowMs: parseTime(now), ...device },
                },
            )
            await launchApp(path)
        },
        relaunch: launchApp,
        setNow: (time) => setDevice({ fixedNowMs: parseTime(time) }),
        setDevice,
        simulateAppSwitch: () => page.evaluate(() => hourmarkPreview.simulateAppSwitch()),
    }
}
