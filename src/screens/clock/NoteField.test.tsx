import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { buildEntry } from '../../../test/builders'
import { listAllEntries } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { emitDeviceEvent, pressButton } from '../../../test/interactions'
import { flushEffects, renderApp } from '../../../test/renderApp'
import { SECOND_MS } from '../../domain/duration'

const OPEN_ENTRY = buildEntry({ start: '2026-06-10 13:30', end: null })

const getNoteField = () => screen.getByLabelText('Add note')

async function renderWithTypedNote(text: string) {
    const app = await renderApp({ entries: [OPEN_ENTRY] })
    await fireEvent.changeText(getNoteField(), text)
    return app
}

describe('the note of the open entry', () => {
    it('is saved after a pause in typing', async () => {
        const app = await renderWithTypedNote('Checkout ')

        await app.advanceTime(SECOND_MS)

        expect(await listAllEntries(app)).toMatchObject([{ note: 'Checkout' }])
    })

    it('keeps its trailing space on screen after it is saved', async () => {
        const app = await renderWithTypedNote('Checkout ')

        await app.advanceTime(SECOND_MS)

        expect(getNoteField()).toHaveProp('value', 'Checkout ')
    })

    it('is saved on backgrounding', async () => {
        const app = await renderWithTypedNote('Checkout')

        await emitDeviceEvent(() => app.services.lifecycle.emit('background'))

        expect(await listAllEntries(app)).toMatchObject([{ note: 'Checkout' }])
    })

    it('is saved on leaving the screen', async () => {
        const app = await renderWithTypedNote('Checkout')

        await act(() => router.navigate('/settings'))
        await flushEffects()

        expect(await listAllEntries(app)).toMatchObject([{ note: 'Checkout' }])
    })

    it('is saved on clock-out', async () => {
        const app = await renderWithTypedNote('Checkout')

        await pressButton(app, 'Clock out')

        expect(await listAllEntries(app)).toMatchObject([{ status: 'closed', note: 'Checkout' }])
    })

    it('is made private by its switch', async () => {
        const app = await renderWithTypedNote('Dentist')

        await app.user.press(screen.getByRole('switch', { name: 'Private note' }))
        await app.advanceTime(SECOND_MS)

        expect(screen.getByRole('switch', { name: 'Private note' })).toBeChecked()
        expect(await listAllEntries(app)).toMatchObject([{ note: 'Dentist', isNotePrivate: true }])
    })

    it('stays in the field when it cannot be saved', async () => {
        const app = await renderWithTypedNote('Checkout')
        failWrites(app.services.database)

        await app.advanceTime(SECOND_MS)

        expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/)
        expect(getNoteField()).toHaveProp('value', 'Checkout')
    })

    it('shows an edit made in Entry detail', async () => {
        const app = await renderWithTypedNote('Checkout')
        await pressButton(app, /^Work, 13:30/)
        await fireEvent.changeText(screen.getByDisplayValue('Checkout'), 'Payment page')

        await pressButton(app, 'Save')

        expect(getNoteField()).toHaveProp('value', 'Payment page')
    })

    it('does not carry over to the next entry', async () => {
        const app = await renderWithTypedNote('Checkout')
        await pressButton(app, 'Break')
        await app.advanceTime(SECOND_MS)

        await pressButton(app, 'Resume')

        expect(getNoteField()).toHaveProp('value', '')
    })
})
