import { screen } from '@testing-library/react-native'
import { buildActivity, buildEntry, WORK_ID } from '../../../test/builders'
import { failWrites, openTestDatabase } from '../../../test/fakes/database'
import { pressButton, pressDialogButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

async function openEditor(buttonName, setup = {}) {
    const app = await renderApp({ url: '/activities', ...setup })
    await pressButton(app, buttonName)
    return app
}

async function getWork(app) {
    return (await app.repository.activities.list()).find(({ id }) => id === WORK_ID)
}

describe('activity form', () => {
    it('adds an activity with the chosen color to the list', async () => {
        const app = await openEditor('Add activity')
        await app.user.type(screen.getByLabelText('Name'), 'Studio')
        await app.user.press(screen.getByRole('radio', { name: 'Purple' }))

        await pressButton(app, 'Save')

        expect(screen.getByRole('button', { name: 'Studio, No entries yet' })).toBeOnTheScreen()
        expect((await app.repository.activities.list())[1].color).toBe('#8E68D8')
    })

    it('blocks a name that differs only in case', async () => {
        const app = await openEditor('Add activity')

        await app.user.type(screen.getByLabelText('Name'), 'work')

        expect(screen.getByText('You already have an activity with this name')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('renames an activity', async () => {
        const app = await openEditor(/^Work/)
        await app.user.type(screen.getByLabelText('Name'), 'shop')

        await pressButton(app, 'Save')

        expect(screen.getByRole('button', { name: 'Workshop, No entries yet' })).toBeOnTheScreen()
    })

    it('keeps the typed name when the write fails', async () => {
        const database = openTestDatabase()
        const app = await openEditor('Add activity', { database })
        await app.user.type(screen.getByLabelText('Name'), 'Studio')
        failWrites(database)

        await pressButton(app, 'Save')

        expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio')
    })

    it('has no target switch without a target', async () => {
        await openEditor(/^Work/)

        expect(screen.queryByRole('switch')).not.toBeOnTheScreen()
    })

    it('leaves an activity out of the target', async () => {
        const app = await openEditor(/^Work/, {
            dailyTargets: [{ effectiveDate: '2026-01-01', targetMinutes: 480 }],
        })
        await app.user.press(screen.getByRole('switch', { name: 'Counts toward daily target' }))

        await pressButton(app, 'Save')

        expect((await getWork(app)).isIncludedInTarget).toBe(false)
    })

    it('explains a link to an activity that does not exist', async () => {
        await renderApp({ url: '/activities/unknown' })

        expect(screen.getByText('This activity no longer exists')).toBeOnTheScreen()
    })
})

describe('archive and delete', () => {
    const CLOSED_ENTRY = { start: '2026-06-09 09:00', end: '2026-06-09 10:00' }

    it('archives an activity with entries', async () => {
        const app = await openEditor(/^Work/, { entries: [buildEntry(CLOSED_ENTRY)] })

        await pressButton(app, /^Archive/)

        expect((await getWork(app)).archived).toBe(true)
    })

    it('does not offer to delete an activity with entries', async () => {
        await openEditor(/^Work/, { entries: [buildEntry(CLOSED_ENTRY)] })

        expect(screen.getByText(/can be archived, but not deleted/)).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen()
    })

    it('does not archive the running activity', async () => {
        const app = await openEditor('Work, In progress', {
            entries: [buildEntry({ start: '2026-06-10 09:00', end: null })],
        })

        await pressButton(app, /^Archive, It’s in progress/)

        expect((await getWork(app)).archived).toBe(false)
    })

    it('restores an archived activity', async () => {
        const app = await openEditor(/^Studio/, {
            activities: [buildActivity({ name: 'Studio', archived: true })],
        })

        await pressButton(app, /^Restore/)

        expect(screen.getByRole('button', { name: /^Archive/ })).toBeOnTheScreen()
    })

    it('deletes an unused activity after a confirmation and returns to the list', async () => {
        const app = await openEditor(/^Work/)
        await pressButton(app, 'Delete')

        await pressDialogButton(app, 'Delete')

        expect(app.getPathname()).toBe('/activities')
        expect(screen.getByText('No active activities')).toBeOnTheScreen()
    })
})
