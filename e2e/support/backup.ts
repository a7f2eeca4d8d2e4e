import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Locator, Page } from '@playwright/test'

export const SAMPLE_BACKUP = readFileSync(
    path.join(__dirname, '../../test/fixtures/backup-v1.json'),
)

/** Taps `button` and answers the file picker that it opens. */
export async function pickBackupFile(page: Page, button: Locator, buffer: Buffer) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
    await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer })
}
