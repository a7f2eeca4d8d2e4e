import { buildEntry } from '../../test/builders'
import { test } from '../support/fixtures'

test('list, search and jump', async ({ page, preview, t, capture }) => {
    await preview.open('/entries', {
        demo: 'recentWeeks',
        entries: [buildEntry({ start: '2026-06-10 14:45', end: null })],
    })
    await page.getByRole('heading', { name: t('common.yesterday') }).waitFor()
    await capture('list')

    await page.getByRole('button', { name: t('entries.search'), exact: true }).click()
    await page.getByRole('textbox').fill('re')
    await page
        .getByText(/^(Break|Pause) /)
        .first()
        .waitFor({ state: 'detached' })
    await capture('search')
    await page.getByRole('textbox').fill('nothing like this')
    await page.getByText(t('entries.noResults.title')).waitFor()
    await capture('no-results')
    await page.getByRole('button', { name: t('entries.noResults.action') }).click()

    await page.getByRole('button', { name: t('entries.jump') }).click()
    await page.getByTestId('react-native-paper-dates-day-2026-5-3').click()
    await page.getByRole('button', { name: t('entries.showNewer') }).waitFor()
    await capture('jump')
})

test('night shifts, overlaps and swipes', async ({ page, preview, t, capture }) => {
    await preview.open('/entries', {
        entries: [
            buildEntry({
                start: '2026-06-08 22:00',
                end: '2026-06-09 02:00',
                endReason: 'break',
                note: 'Ward 4',
            }),
            buildEntry({
                start: '2026-06-09 02:30',
                end: '2026-06-09 06:30',
                note: 'Swap',
                isNotePrivate: true,
            }),
            buildEntry({ start: '2026-06-09 22:00', end: '2026-06-10 06:30' }),
            buildEntry({ start: '2026-06-10 06:00', end: '2026-06-10 07:00' }),
        ],
    })
    await page.getByRole('heading', { name: t('common.yesterday') }).waitFor()
    await capture('night-shifts')

    await page.getByText('1:00', { exact: true }).hover()
    await page.mouse.down()
    await page.mouse.move(100, 180, { steps: 10 })
    await capture('swipe')
    await page.mouse.up()
    await page.getByRole('dialog').waitFor()
    await capture('delete')
})

test('long content', async ({ page, preview, capture }) => {
    await preview.open('/entries', { demo: 'longContent' })
    await page.getByTestId('entry-list').getByRole('button').first().waitFor()
    await capture('long')
})

test('empty and failed', async ({ page, preview, t, capture }) => {
    await preview.open('/entries')
    await page.getByText(t('entries.empty.title')).waitFor()
    await capture('empty')

    await preview.relaunch('/settings')
    await page.getByText(t('common.off'), { exact: true }).waitFor()
    await preview.setDevice({ databaseFault: 'failReads' })
    await page.getByRole('tab', { name: t('common.tabs.entries') }).click()
    await page.getByRole('heading', { name: t('common.loadFailedTitle') }).waitFor()
    await capture('error')
})

test('slow query', async ({ page, preview, t, capture }) => {
    await preview.open('/entries', { demo: 'recentWeeks' })
    await page.getByRole('heading', { name: t('common.yesterday') }).waitFor()

    await preview.setDevice({ databaseFault: 'blockReads' })
    await page.getByRole('checkbox', { name: 'Studio' }).click()
    await page.getByRole('progressbar').waitFor()
    await capture('loading')
})
