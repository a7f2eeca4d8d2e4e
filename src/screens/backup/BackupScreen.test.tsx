import { screen } from '@testing-library/react-native'
import { buildSampleSetup, createBackupText } from '../../../test/backupData'
import { buildEntry } from '../../../test/builders'
import { createTestContext } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { emitDeviceEvent, pressButton, pressControl } from '../../../test/interactions'
import { renderWithContext, renderApp } from '../../../test/renderApp'
import { DAY_MS } from '../../domain/duration'

const NEWER_ENTRY = { start: '2026-06-11 09:00', end: '2026-06-11 11:00' }

async function toggleAutomaticBackup(app) {
    await pressControl(app, 'switch', 'Back up automatically')
}

/** Picks `content` on a phone that has one entry, which is newer than the sample backup. */
async function renderPickedFile(content) {
    const app = await renderApp({
        url: '/backup',
        now: '2026-06-12 15:00',
        entries: [buildEntry(NEWER_ENTRY)],
    })
    app.services.files.fileToPick = content === null ? null : { name: 'backup.json', content }
    await pressButton(app, /^Restore from a file/)
    return app
}

describe('making a backup file', () => {
    it('says that the file includes private notes and locations', async () => {
        await renderApp({ url: '/backup' })

        expect(screen.getByText(/including private notes and locations/)).toBeOnTheScreen()
    })

    it('opens the share sheet', async () => {
        const app = await renderApp({ ...buildSampleSetup(), url: '/backup' })

        await pressButton(app, 'Make backup file')

        expect(app.services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/json' }])
        expect(screen.getByText('Last backup file made today')).toBeOnTheScreen()
    })

    it.each([
        ['ENOSPC (No space left on device)', /storage is full/],
        ['Permission denied', 'Couldn’t make the backup file. Try again.'],
    ])('explains the failure "%s"', async (message, expectedText) => {
        const app = await renderApp({ url: '/backup' })
        app.services.files.writeCacheFile = () => Promise.reject(new Error(message))

        await pressButton(app, 'Make backup file')

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
        expect(screen.getByText('No backup file made yet')).toBeOnTheScreen()
    })
})

describe('restoring', () => {
    it('shows what the file holds and what it replaces before any change', async () => {
        const app = await renderPickedFile(await createBackupText())

        expect(screen.getByLabelText('Entries: now 1, afterwards 5')).toBeOnTheScreen()
        expect(screen.getByText(/^1 entry on this phone is newer/)).toBeOnTheScreen()
        expect(await app.repository.entries.count()).toBe(1)
    })

    it('replaces the data when confirmed', async () => {
        const app = await renderPickedFile(await createBackupText())

        await pressButton(app, 'Replace')

        expect(screen.getByText('Backup restored')).toBeOnTheScreen()
        expect(await app.repository.entries.count()).toBe(5)
    })

    it('brings the replaced data back', async () => {
        const app = await renderPickedFile(await createBackupText())
        await pressButton(app, 'Replace')

        await pressButton(app, 'Bring back replaced data, 1 entry, replaced Jun 12, 2026, 15:00')
        await pressButton(app, 'Replace')

        expect(await app.repository.entries.count()).toBe(1)
    })

    it('keeps the data and reports a full disk', async () => {
        const app = await renderPickedFile(await createBackupText())
        failWrites(app.services.database)

        await pressButton(app, 'Replace')

        expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
        expect(await app.repository.entries.count()).toBe(1)
    })

    it.each([
        ['truncated', (text) => text.slice(0, -50), /its end is missing/],
        ['foreign', () => 'Date,Activity', /not an Hourmark backup/],
        ['newer', (text) => text.replace('"version": 1', '"version": 2'), /newer version/],
        [
            'damaged',
            (text) => text.replace('40.74171', '140'),
            /\(entries, no\. 1, field “inLat”\)/,
        ],
        ['incomplete', (text) => text.replace('"settings"', '"other"'), /\(settings\)/],
    ])('names the cause for a %s file', async (_kind, damageText, expectedText) => {
        await renderPickedFile(damageText(await createBackupText()))

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it('shows no dialog when the picker is canceled', async () => {
        await renderPickedFile(null)

        expect(screen.queryByRole('heading', { name: /backup\?|Can’t|Checking/ })).toBeNull()
    })
})

describe('automatic backup', () => {
    it('is not offered without backup directories', async () => {
        const context = await createTestContext()
        context.services.backupDirectories = null

        await renderWithContext(context, '/backup')

        expect(screen.getByRole('button', { name: 'Make backup file' })).toBeOnTheScreen()
        expect(screen.queryByRole('switch')).toBeNull()
    })

    it('shows its directory once on', async () => {
        const app = await renderApp({ url: '/backup' })

        await toggleAutomaticBackup(app)

        expect(screen.getByRole('button', { name: 'Folder, Documents' })).toBeOnTheScreen()
    })

    it('can be turned off again', async () => {
        const app = await renderApp({ url: '/backup' })
        await toggleAutomaticBackup(app)

        await toggleAutomaticBackup(app)

        expect(screen.getByRole('switch', { name: 'Back up automatically' })).not.toBeChecked()
    })

    it('can be retried after the storage was full', async () => {
        const app = await renderApp({ url: '/backup' })
        app.services.backupDirectories.writeError = new Error('ENOSPC')
        await toggleAutomaticBackup(app)
        app.services.backupDirectories.writeError = null

        await pressButton(app, 'Try again')

        expect(screen.getByText('Last backup file made today')).toBeOnTheScreen()
        expect(screen.queryByText(/storage is full/)).toBeNull()
    })

    it('runs when the app leaves the foreground with changes', async () => {
        const app = await renderApp({ url: '/backup' })
        await toggleAutomaticBackup(app)
        await app.repository.runTransaction(({ settings }) => settings.update({ roundingMin: 5 }))
        await app.advanceTime(1000)

        await emitDeviceEvent(() => app.services.lifecycle.emit('background'))

        expect([...app.services.backupDirectories.contentByUri.keys()]).toEqual([
            'content://Documents/hourmark-backup-2026-06-10-150001.json',
        ])
    })
})

describe('the row in Settings', () => {
    async function renderFromSettings() {
        const app = await renderApp({ url: '/settings' })
        await pressButton(app, 'Back up, No backup file made yet')
        return app
    }

    it.each([
        [1, 'yesterday'],
        [3, '3 days ago'],
    ])('shows a backup that is %i days old', async (dayCount, expectedAge) => {
        const app = await renderFromSettings()
        await pressButton(app, 'Make backup file')
        await pressButton(app, 'Back')

        app.services.nowMs += dayCount * DAY_MS
        await app.advanceTime(60_000)

        expect(
            screen.getByRole('button', { name: `Back up, Last backup file made ${expectedAge}` }),
        ).toBeOnTheScreen()
    })

    it('shows a failure of automatic backup', async () => {
        const app = await renderFromSettings()
        app.services.backupDirectories.writeError = new Error('Permission denied')
        await toggleAutomaticBackup(app)

        await pressButton(app, 'Back')

        expect(
            screen.getByRole('button', { name: 'Back up, Automatic backup failed' }),
        ).toBeOnTheScreen()
    })
})
