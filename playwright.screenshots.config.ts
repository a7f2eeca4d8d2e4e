import { defineConfig } from '@playwright/test'
import baseConfig from './playwright.config'

export default defineConfig({
    ...baseConfig,
    testDir: 'e2e/screenshots',
    testIgnore: [],
    use: { ...baseConfig.use, deviceScaleFactor: 2 },
    projects: [
        { name: 'light', use: { colorScheme: 'light' } },
        { name: 'dark', use: { colorScheme: 'dark' } },
        { name: 'german', use: { locale: 'de-DE', viewport: { width: 320, height: 568 } } },
    ],
})
