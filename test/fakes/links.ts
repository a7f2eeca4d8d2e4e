import type { Links } from '../../src/services/links'

export interface FakeLinks extends Links {
    openedMaps: Parameters<Links['openMap']>[0][]
    systemSettingsOpenCount: number
}

export function createFakeLinks(): FakeLinks {
    const links: FakeLinks = {
        openedMaps: [],
        systemSettingsOpenCount: 0,
        openMap(position) {
            links.openedMaps.push(position)
            return Promise.resolve()
        },
        openSystemSettings() {
            links.systemSettingsOpenCount += 1
            return Promise.resolve()
        },
    }
    return links
}
