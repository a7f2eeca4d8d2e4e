import { buildActivity, buildEntry, WORK_ID } from '../../test/builders'
import { test } from '../support/fixtures'

const ENTRY_ID = '00000000-0000-4000-8000-0000000000e1'
const ENTRY_PATH = `/entry/${ENTRY_ID}`

const CLOCK_IN_STAMP = {
    locationStatus: 'captured',
    inLat: 40.74171,
    inLng: -73.98931,
    inAccuracyM: 12,
} as const

test('manual entry', async ({ page, preview, t, capture }) => {
    const getField = (name: string) => page.getByRole('textbox', { name, exact: true })
    await preview.open('/entry/new', {
        activities: [
            buildActivity({ name: 'Website' }),
            buildActivity({ name: 'Spanish', color: '#C46F14' }),
            buildActivity({ name: 'Garden', color: '#C2569B' }),
        ],
        entries: [buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 11:00' })],
    })
    await getField(t('entryForm.start')).waitFor()
    await capture('manual')

    await getField(t('entryForm.start')).fill('10:00')
    await page.getByRole('alert').waitFor()
    await capture('manual-overlap')

    await getField(t('entryForm.start')).fill('11:00 am')
    await page.getByRole('button', { name: t('entryForm.break.add') }).click()
    await page.getByRole('radio', { name: t('entryForm.manual.duration') }).click()
    await getField(t('entryForm.manual.duration')).fill('14h')
    await capture('manual-duration-and-break')

    await page.getByRole('button', { name: t('common.close') }).click()
    await page.getByRole('dialog').waitFor()
    await capture('manual-discard')
})

test('manual entry at a clock change', async ({ page, preview, t, capture }) => {
    const startField = page.getByRole('textbox', { name: t('entryForm.start'), exact: true })
    await preview.open('/entry/new?date=2025-11-02')
    await startField.fill('01:30')
    await page.getByRole('radiogroup').nth(1).waitFor()
    await capture('manual-repeated-time')

    await preview.relaunch('/entry/new?date=2026-03-08')
    await startField.fill('02:30')
    await page.getByRole('alert').waitFor()
    await capture('manual-skipped-time')
})

test('entry detail', async ({ page, preview, t, capture }) => {
    const getButton = (name: string) => page.getByRole('button', { name })
    const entry = buildEntry({
        id: ENTRY_ID,
        activityId: WORK_ID,
        start: '2026-06-10 08:30',
        end: '2026-06-10 12:00',
        note: 'Lighting set-up for the spring shoot',
        ...CLOCK_IN_STAMP,
        outLocationStatus: 'unavailable',
    })
    await preview.open(ENTRY_PATH, { entries: [entry] })
    await getButton(t('entryForm.note.share')).waitFor()
    await capture('detail')

    await getButton(t('entryForm.detail.repeat')).scrollIntoViewIfNeeded()
    await capture('detail-end')

    const dialogs = {
        activity: `${t('common.activity')}, ${t('common.defaultActivityName')}`,
        break: t('entryForm.break.insert'),
        split: t('entryForm.split.title'),
        delete: t('entryForm.delete.action'),
    }
    for (const [name, buttonName] of Object.entries(dialogs)) {
        await getButton(buttonName).click()
        await getButton(t('common.cancel')).waitFor()
        await capture(`detail-${name}`)
        await getButton(t('common.cancel')).click()
    }

    await preview.relaunch('/entry/deleted')
    await page.getByText(t('entryForm.detail.notFoundTitle')).waitFor()
    await capture('detail-not-found')
})

test('load failure', async ({ page, preview, t, capture }) => {
    await preview.open('/entries')
    const addButton = page.getByRole('button', { name: t('entries.add') })
    await page.getByText(t('entries.empty.title')).waitFor()
    await preview.setDevice({ databaseFault: 'failReads' })

    await addButton.click()
    await page.getByRole('button', { name: t('common.retry') }).waitFor()
    await capture('manual-error')
})

test('open entry', async ({ page, preview, t, capture }) => {
    const entry = buildEntry({
        id: ENTRY_ID,
        start: '2026-06-10 08:30:20',
        end: null,
        locationStatus: 'denied',
    })
    await preview.open(ENTRY_PATH, { entries: [entry] })
    const setEndButton = page.getByRole('button', { name: t('entryForm.detail.setEnd') })
    await setEndButton.waitFor()
    await capture('open')

    await setEndButton.click()
    await page.getByRole('textbox', { name: t('entryForm.end'), exact: true }).fill('08:00')
    await page.getByRole('alert').waitFor()
    await capture('open-end-error')
})

test('entry detail with long content', async ({ page, preview, t, capture }) => {
    const activity = buildActivity({ name: 'Restoration of the harbour master’s hall' })
    const entry = buildEntry({
        id: ENTRY_ID,
        activityId: activity.id,
        start: '2026-06-05 09:00',
        end: '2026-06-08 08:00',
        note: 'Stripped, sanded and primed the window frames on the north side. '.repeat(30),
        isNotePrivate: true,
        isTimeEdited: true,
        tzOffsetMin: 330,
        ...CLOCK_IN_STAMP,
    })
    await preview.open(ENTRY_PATH, {
        activities: [activity],
        entries: [entry, buildEntry({ start: '2026-06-08 07:00', end: '2026-06-08 09:00' })],
        settings: { use24h: false },
    })
    await page.getByText(t('entryForm.detail.edited'), { exact: true }).waitFor()
    await capture('long')

    await page.getByRole('button', { name: t('entryForm.break.insert') }).click()
    await page.getByRole('dialog').waitFor()
    await capture('long-break')
})
