import { test as baseTest, expect } from '@playwright/test'
import type { TFunction } from 'i18next'
import { i18n } from '../../src/i18n/i18n'
import { captureScreen } from './capture'
import { createPreview, type Preview } from './preview'

// `parseTime` and the builders read wall times in the zone of this process, which must be the browser's.
process.env.TZ = 'America/New_York'

interface Fixtures {
    preview: Preview
    /** Translates into the language of the current project. */
    t: TFunction
    capture: (name: string) => Promise<void>
}

export const test = baseTest.extend<Fixtures>({
    preview: async ({ page }, provide) => {
        const pageErrors: string[] = []
        page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message))
        page.on('console', (message) => {
            if (message.type() === 'error') pageErrors.push(message.text())
        })
        // Without Metro's sockets, a file saved during a test cannot reload the page.
        await page.routeWebSocket(/\/(hot|message)\b/, () => undefined)

        await provide(createPreview(page))

        expect(pageErrors, 'uncaught errors and console.error calls').toEqual([])
    },
    t: ({ locale }, provide) => provide(i18n.getFixedT(locale?.startsWith('de') ? 'de' : 'en')),
    capture: ({ page }, provide, testInfo) =>
        provide((name) => captureScreen(page, testInfo, name)),
})

export { expect }
