import { screen } from '@testing-library/react-native'
import { buildActivity, buildEntry, WORK_ID } from '../../../test/builders'
import { createTestContext, listAllEntries } from '../../../test/context'
import { emitDeviceEvent } from '../../../test/interactions'
import { renderWithContext, renderApp } from '../../../test/renderApp'
import {
    loadAutomationToken,
    resetAutomationToken,
    setAutomationEnabled,
} from '../../actions/automationLinks'

const OPEN_ENTRY = { start: '2026-06-10 09:00', end: null }

function listTitles(app) {
    return app.services.quickActions.published.map((quickAction) => quickAction.title)
}

async function pickQuickAction(app, quickAction = app.services.quickActions.published[0]) {
    await emitDeviceEvent(() => app.services.quickActions.emit(quickAction))
}

async function openLink(app, url) {
    await emitDeviceEvent(() => app.services.incomingLinks.emit(url))
}

async function createContextWithLinks(setup = {}) {
    const context = await createTestContext(setup)
    await setAutomationEnabled(context, true)
    const token = await loadAutomationToken(context)
    return { context, getLink: (path) => `hourmark://clock/${path}?token=${token}` }
}

async function listStatuses(context) {
    return (await listAllEntries(context)).map((entry) => entry.status)
}

describe('the quick action menu', () => {
    it('offers the three most recent active activities while clocked out', async () => {
        const activities = ['Studio', 'Spanish', 'Garden'].map((name) => buildActivity({ name }))
        const entries = [
            buildEntry({
                start: '2026-06-09 09:00',
                end: '2026-06-09 10:00',
                activityId: activities[2].id,
            }),
        ]

        const app = await renderApp({
            activities: [
                buildActivity({ name: 'Old', archived: true, createdAt: 0 }),
                ...activities,
            ],
            entries,
        })

        expect(listTitles(app)).toEqual(['Clock in: Garden', 'Clock in: Work', 'Clock in: Studio'])
    })

    it('offers to clock out after a clock-in', async () => {
        const app = await renderApp()

        await pickQuickAction(app)

        expect(listTitles(app)).toEqual(['Clock out'])
    })

    it('offers to resume or end the shift on a break', async () => {
        const app = await renderApp({
            entries: [
                buildEntry({
                    start: '2026-06-10 09:00',
                    end: '2026-06-10 14:50',
                    endReason: 'break',
                }),
            ],
        })

        expect(listTitles(app)).toEqual(['Resume', 'End shift'])
    })
})

describe('a quick action', () => {
    it('clocks in from a cold start', async () => {
        const app = await renderApp()
        await app.quit()
        app.services.quickActions.emit(app.services.quickActions.published[0])

        await renderWithContext(app)

        expect(await app.repository.entries.getOpen()).toMatchObject({ activityId: WORK_ID })
    })

    it('clocks out from the background', async () => {
        const app = await renderApp({ entries: [buildEntry(OPEN_ENTRY)] })
        await emitDeviceEvent(() => app.services.lifecycle.emit('background'))

        await pickQuickAction(app)

        expect(await listStatuses(app)).toEqual(['closed'])
    })

    it('resumes a break', async () => {
        const app = await renderApp({
            entries: [
                buildEntry({
                    start: '2026-06-10 09:00',
                    end: '2026-06-10 14:50',
                    endReason: 'break',
                }),
            ],
        })

        await pickQuickAction(app)

        expect(await listStatuses(app)).toEqual(['closed', 'open'])
    })

    it.each(['/reports', '/automation'])('opens Clock from %s', async (url) => {
        const app = await renderApp({ url })

        await pickQuickAction(app)

        expect(app.getPathname()).toBe('/')
    })

    it('does nothing when it is delivered again after the state has returned', async () => {
        const app = await renderApp()
        const [clockIn] = app.services.quickActions.published
        await pickQuickAction(app, clockIn)
        await app.advanceTime(10_000)
        await pickQuickAction(app)
        await app.advanceTime(10_000)

        await pickQuickAction(app, clockIn)

        expect(await listStatuses(app)).toEqual(['closed'])
    })
})

describe('an automation link', () => {
    it.each([
        ['in', [], ['open']],
        ['out', [OPEN_ENTRY], ['closed']],
        ['toggle', [], ['open']],
        ['toggle', [OPEN_ENTRY], ['closed']],
    ])('"%s" with entries %j acts from a cold start', async (path, entries, expectedStatuses) => {
        const { context, getLink } = await createContextWithLinks({
            entries: entries.map(buildEntry),
        })
        context.services.incomingLinks.emit(getLink(path))

        await renderWithContext(context)

        expect(await listStatuses(context)).toEqual(expectedStatuses)
    })

    it.each([
        ['in', [], ['open']],
        ['out', [OPEN_ENTRY], ['closed']],
        ['toggle', [], ['open']],
    ])('"%s" with entries %j acts from the background', async (path, entries, expectedStatuses) => {
        const { context, getLink } = await createContextWithLinks({
            entries: entries.map(buildEntry),
        })
        const app = await renderWithContext(context)
        await emitDeviceEvent(() => app.services.lifecycle.emit('background'))

        await openLink(app, getLink(path))

        expect(await listStatuses(app)).toEqual(expectedStatuses)
    })

    it.each([
        [2000, 'open'],
        [6000, 'closed'],
    ])('toggled again after %i ms leaves the entry %s', async (delayMs, expectedStatus) => {
        const { context, getLink } = await createContextWithLinks()
        const app = await renderWithContext(context)
        await openLink(app, getLink('toggle'))
        await app.advanceTime(delayMs)

        await openLink(app, getLink('toggle'))

        expect(await listStatuses(app)).toEqual([expectedStatus])
    })

    it.each([
        'hourmark://clock/in?token=wrong',
        'hourmark://clock/in',
        'hourmark://clock/in?token=',
        'hourmark://entries',
    ])('%s changes nothing', async (url) => {
        const { context } = await createContextWithLinks()
        const app = await renderWithContext(context)

        await openLink(app, url)

        expect(await listStatuses(app)).toEqual([])
    })

    it.each([
        ['turned off', (context) => setAutomationEnabled(context, false)],
        ['reset', resetAutomationToken],
    ])('says why it does nothing after the links are %s', async (_change, changeLinks) => {
        const { context, getLink } = await createContextWithLinks()
        await changeLinks(context)
        const app = await renderWithContext(context)

        await openLink(app, getLink('in'))

        expect(
            screen.getByText('This link is turned off or out of date, so nothing was changed.'),
        ).toBeOnTheScreen()
    })
})
