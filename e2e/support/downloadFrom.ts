import type { Download, Page } from '@playwright/test'

export async function downloadFrom(page: Page, buttonName: string): Promise<Download> {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', { name: buttonName, exact: true }).click(),
    ])
    return download
}
