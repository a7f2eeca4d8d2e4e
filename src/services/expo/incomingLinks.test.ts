import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import { createExpoIncomingLinks } from './incomingLinks'

jest.mock('expo-linking', () => ({
    addEventListener: jest.fn(),
    clearInitialURL: jest.fn(),
    getLinkingURL: jest.fn(),
}))

const LINK = 'hourmark://clock/in?token=abc'

beforeEach(() => {
    jest.resetAllMocks()
})

describe('createExpoIncomingLinks', () => {
    it('delivers the link that launched the app', () => {
        jest.mocked(getLinkingURL).mockReturnValue(LINK)
        const listener = jest.fn()

        createExpoIncomingLinks().subscribe(listener)

        expect(listener.mock.calls).toEqual([[LINK]])
    })

    it('clears a delivered link, so that a reload does not repeat it', () => {
        jest.mocked(getLinkingURL).mockReturnValue(null)
        createExpoIncomingLinks().subscribe(jest.fn())

        jest.mocked(addEventListener).mock.lastCall[1]({ url: LINK })

        expect(clearInitialURL).toHaveBeenCalledTimes(1)
    })
})
