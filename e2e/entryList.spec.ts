import type { Page } from '@playwright/test'
import { addDays } from '../src/domain/localDate'
import { buildEntry } from '../test/builders'
import { expect, test } from './support/fixtures'

/** One entry from 09:00 to 17:00 on each of the 160 days up to June 9. */
function buildHistory() {
    return Array.from({ length: 160 }, (_, dayIndex) => {
        const date = addDays('2026-01-01', dayIndex)
        return buildEntry({ start: `${date} 09:00`, end: `${date} 17:00` })
    })
}

function getDayHeading(page: Page, name: string) {
    return page.getByRole('heading', { name, exact: true })
}

async function scrollToDay(page: Page, name: string, deltaY: number) {
    await page.mouse.move(200, 400)
    await expect(async () => {
        await page.mouse.wheel(0, deltaY)
        await expect(getDayHeading(page, name)).toBeInViewport({ timeout: 300 })
    }).toPass({ intervals: [0] })
}

/** Drags the row below the heading `name` sideways. */
async function swipeRow(page: Page, name: string, deltaX: number) {
    const rowY = ((await getDayHeading(page, name).boundingBox())?.y ?? 0) + 60
    await page.mouse.move(195, rowY)
    await page.mouse.down()
    await page.mouse.move(195 + deltaX, rowY, { steps: 10 })
    await page.mouse.up()
}

test('deleting an entry on a later page keeps the scroll position', async ({ page, preview }) => {
    await preview.open('/entries', { entries: buildHistory() })
    await getDayHeading(page, 'Yesterday').waitFor()
    await scrollToDay(page, 'Fri, Apr 10', 300)
    const boxBefore = await getDayHeading(page, 'Mon, Apr 13').boundingBox()

    await swipeRow(page, 'Sun, Apr 12', -150)
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()

    await expect(getDayHeading(page, 'Sun, Apr 12')).toBeHidden()
    expect(await getDayHeading(page, 'Mon, Apr 13').boundingBox()).toEqual(boxBefore)
})

test('a swipe to the right edits, and the list shows the change in place', async ({
    page,
    preview,
}) => {
    await preview.open('/entries', { entries: buildHistory() })
    await getDayHeading(page, 'Yesterday').waitFor()
    await scrollToDay(page, 'Fri, Apr 10', 300)

    await swipeRow(page, 'Sun, Apr 12', 150)
    await page.getByRole('textbox', { name: 'End', exact: true }).fill('6:30 PM')
    await page.getByRole('button', { name: /^Save/ }).click()

    await expect(
        page.getByRole('button', { name: 'Work, 9:00 AM – 6:30 PM, 9:30' }),
    ).toBeInViewport()
})

test('a new day comes into view at the top of the list', async ({ page, preview }) => {
    await preview.open('/entries', { entries: buildHistory() })
    await getDayHeading(page, 'Yesterday').waitFor()

    await page.getByRole('tab', { name: 'Clock' }).click()
    await page
        .getByRole('button', { name: /^Clock in/ })
        .first()
        .click()
    await page.getByRole('tab', { name: 'Entries' }).click()

    await expect(page.getByRole('button', { name: /in progress/ })).toBeInViewport({ ratio: 1 })
})

test('newer entries load above the date that was jumped to', async ({ page, preview }) => {
    await preview.open('/entries?date=2026-03-01', { entries: buildHistory() })

    await page.getByRole('button', { name: 'Show newer entries' }).click()

    await expect(getDayHeading(page, 'Mon, Mar 2')).toBeAttached()
    await expect(getDayHeading(page, 'Sun, Mar 1')).toBeInViewport()
})

test('a visit to another tab keeps the scroll position', async ({ page, preview }) => {
    await preview.open('/entries', { entries: buildHistory() })
    await getDayHeading(page, 'Yesterday').waitFor()
    await scrollToDay(page, 'Fri, Apr 10', 300)

    await page.getByRole('tab', { name: 'Reports' }).click()
    await page.getByRole('radio', { name: 'Weekly', exact: true }).waitFor()
    await page.getByRole('tab', { name: 'Entries' }).click()

    await expect(getDayHeading(page, 'Fri, Apr 10')).toBeInViewport()
})
