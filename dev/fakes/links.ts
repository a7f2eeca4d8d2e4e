import type { Links } from '../../src/services/links'
import { openExternalApp, showSystemSheet } from './systemSheet'

export function createBrowserLinks(): Links {
    return {
        openMap: ({ latitude, longitude, label }) =>
            openExternalApp(() => {
                showSystemSheet('Maps', `${label}\n${latitude}, ${longitude}`)
            }),
        openSystemSettings() {
            showSystemSheet('System settings', 'Change permissions in the dev panel.')
            return Promise.resolve()
        },
    }
}
