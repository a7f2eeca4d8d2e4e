import { defineConfig } from '@playwright/test'
import { LAUNCH_OPTIONS } from './e2e/support/browser'

// CI has its own port, so that it never tests the dev server of another checkout.
const PORT = process.env.CI ? 8082 : 8081
const PREVIEW_URL = `http://localhost:${PORT}`

export default defineConfig({
    testDir: 'e2e',
    testIgnore: 'screenshots/**',
    // The first page load waits for Metro to compile the app.
    timeout: 240_000,
    expect: { timeout: 20_000 },
    workers: process.env.CI ? 2 : 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        launchOptions: LAUNCH_OPTIONS,
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/New_York',
        reducedMotion: 'reduce',
        screenshot: 'only-on-failure',
    },
    webServer: {
        command: `npm run dev -- --localhost --port ${PORT}`,
        url: `${PREVIEW_URL}/status`,
        reuseExistingServer: !process.env.CI,
        timeout: 120_000,
    },
})
