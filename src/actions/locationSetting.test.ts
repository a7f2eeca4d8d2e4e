import { createTestContext } from '../../test/context'
import { setLocationEnabled } from './locationSetting'

describe('setLocationEnabled', () => {
    it('turns capture on when the user grants permission', async () => {
        const context = await createTestContext()

        const result = await setLocationEnabled(context, true)

        expect(result).toEqual({ status: 'saved' })
        expect(await context.repository.settings.get()).toMatchObject({ locationEnabled: true })
    })

    it('leaves capture off when the user denies permission', async () => {
        const context = await createTestContext()
        context.services.location.promptResult = 'denied'

        const result = await setLocationEnabled(context, true)

        expect(result).toEqual({ status: 'denied' })
        expect(await context.repository.settings.get()).toMatchObject({ locationEnabled: false })
    })

    it('turns capture off without a prompt', async () => {
        const context = await createTestContext({ settings: { locationEnabled: true } })

        await setLocationEnabled(context, false)

        expect(context.services.location.calls).toEqual([])
        expect(await context.repository.settings.get()).toMatchObject({ locationEnabled: false })
    })
})
