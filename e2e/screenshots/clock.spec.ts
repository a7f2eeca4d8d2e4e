import { buildActivity, buildEntry, WORK_ID } from '../../test/builders'
import { test } from '../support/fixtures'

test('a working day', async ({ page, preview, t, capture }) => {
    const getButton = (name: string) => page.getByRole('button', { name, exact: true })
    await preview.open('/', {
        demo: 'recentWeeks',
        settings: { locationEnabled: true },
        device: { locationPermission: 'granted' },
    })
    await page.getByText(/^[+−]\d+:\d\d$/).waitFor()
    await capture('out')

    await getButton(t('clock.earlier.clockIn')).click()
    await page.getByRole('dialog').getByRole('button', { name: /30/ }).click()
    await capture('clock-in-earlier')
    await getButton(t('common.pickTime', { label: t('entryForm.start') })).click()
    await capture('time-picker')
    await getButton(t('common.cancel')).last().click()
    await getButton(t('common.cancel')).click()

    await getButton(t('common.clockIn')).click()
    await page.getByRole('timer').waitFor()
    await preview.setNow('2026-06-10 16:27:42')
    await page.getByLabel(t('clock.note.label')).fill('Checkout page review')
    await page.getByText('1:27:42').waitFor()
    await page.getByRole('alert').waitFor({ state: 'hidden' })
    await page.getByLabel(t('clock.note.label')).blur()
    await capture('in')

    await getButton(t('clock.switchActivity')).click()
    await capture('switch')
    await getButton(t('common.cancel')).click()

    await getButton(t('clock.earlier.clockOut')).click()
    await capture('clock-out-earlier')
    await getButton(t('common.cancel')).click()

    await getButton(t('common.startBreak')).click()
    await getButton(t('common.resume')).waitFor()
    await preview.setNow('2026-06-10 16:40:00')
    await page.getByText('0:12:18').waitFor()
    await capture('break')

    await preview.setNow('2026-06-10 19:00')
    await preview.simulateAppSwitch()
    await page.getByRole('alert').waitFor({ state: 'hidden' })
    await getButton(t('common.endShift')).click()
    await page.getByRole('dialog').waitFor()
    await capture('long-break')
})

test('a fresh install', async ({ page, preview, t, capture }) => {
    await preview.open('/')
    await page.getByRole('button', { name: t('common.clockIn'), exact: true }).waitFor()
    await capture('fresh')

    await preview.setDevice({ databaseFault: 'failWrites' })
    await page.getByRole('button', { name: t('common.clockIn'), exact: true }).click()
    await page.getByRole('alert').waitFor()
    await capture('write-failed')
})

test('a forgotten clock-out', async ({ page, preview, t, capture }) => {
    const activity = buildActivity({ name: 'Kundenprojekt Hauptbahnhof Nordeingang 2' })
    const entry = buildEntry({
        start: '2026-06-07 16:00',
        end: null,
        activityId: activity.id,
        note: 'Inventory',
        isNotePrivate: true,
    })
    await preview.open('/', { activities: [activity], entries: [entry] })
    await page.getByRole('textbox', { name: t('entryForm.end') }).fill('23:30')
    await capture('overlong-question')

    await page.getByRole('button', { name: t('clock.overlong.stillWorking') }).click()
    await capture('overlong')

    await page.getByRole('button', { name: t('common.clockOut'), exact: true }).click()
    await page.getByRole('button', { name: t('clock.warning.correctEnd') }).waitFor()
    await capture('overlong-toast')
})

test('a manual entry that ends later', async ({ page, preview, t, capture }) => {
    const entry = buildEntry({
        start: '2026-06-10 09:00',
        end: '2026-06-10 17:00',
        source: 'manual',
    })
    await preview.open('/', { entries: [entry] })
    await page.getByRole('button', { name: t('common.clockIn'), exact: true }).click()
    await page.getByRole('dialog').waitFor()
    await capture('future-entry')
})

test('all activities archived', async ({ page, preview, t, capture }) => {
    await preview.open(`/activities/${WORK_ID}`)
    await page.getByRole('button', { name: t('activities.archive') }).click()
    await page.getByRole('alert').waitFor()
    await preview.relaunch('/')
    await page.getByText(t('clock.noActivity.title')).waitFor()
    await capture('no-activity')
})

test('an unreadable database', async ({ page, preview, t, capture }) => {
    await preview.open('/settings')
    await page.getByRole('heading', { name: t('common.tabs.settings') }).waitFor()
    await preview.setDevice({ databaseFault: 'failReads' })
    await page.getByRole('tab', { name: t('common.tabs.clock') }).click()
    await page.getByText(t('common.loadFailedTitle')).waitFor()
    await capture('error')

    await preview.setDevice({ databaseFault: 'blockReads' })
    await page.getByRole('button', { name: t('common.retry') }).click()
    await page.getByRole('progressbar').waitFor()
    await capture('loading')
})
