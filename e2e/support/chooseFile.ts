import type { Page } from '@playwright/test'

/** Taps the button named `buttonName` and answers the file picker that it opens. */
export async function chooseFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: buttonName }).click(),
    ])
    await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer })
}
