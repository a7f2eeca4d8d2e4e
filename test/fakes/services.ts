import type { DeviceLocale } from '../../src/services/locale'
import type { Services } from '../../src/services/services'
import { createFakeBackupDirectories, type FakeBackupDirectories } from './backupDirectories'
import { openTestDatabase, type TestDatabase } from './database'
import { createFakeFiles, type FakeFiles } from './files'
import { createLaunchEvents, type LaunchEvents } from './launchEvents'
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle'
import { createFakeLinks, type FakeLinks } from './links'
import { createFakeLocationProvider, type FakeLocationProvider } from './location'
import { createFakeQuickActions, type FakeQuickActions } from './quickActions'
import { createFakeScheduler, type FakeScheduler } from './scheduler'
import { createFakeSharing, type FakeSharing } from './sharing'

export interface FakeServices extends Services {
    database: TestDatabase
    /** What `getNowMs` returns. It moves only when a test assigns it. */
    nowMs: number
    deviceLocale: DeviceLocale
    copiedTexts: string[]
    hapticCount: number
    backupDirectories: FakeBackupDirectories
    files: FakeFiles
    incomingLinks: LaunchEvents<string>
    lifecycle: FakeLifecycle
    links: FakeLinks
    location: FakeLocationProvider
    quickActions: FakeQuickActions
    scheduler: FakeScheduler
    sharing: FakeSharing
}

/** Ids count up from `00000000-0000-4000-8000-000000000001`. */
export function createFakeServices(nowMs: number, database = openTestDatabase()): FakeServices {
    let idCount = 0
    const services: FakeServices = {
        database,
        nowMs,
        deviceLocale: {
            languageTag: 'en-US',
            languageCodes: ['en'],
            currencyCode: 'USD',
            is24HourClock: true,
            isSundayFirstWeekday: false,
            timeZone: 'America/New_York',
        },
        copiedTexts: [],
        hapticCount: 0,
        openDatabase: () => Promise.resolve(database),
        getNowMs: () => services.nowMs,
        createId() {
            idCount += 1
            return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
        },
        appVersion: '1.0.0',
        backupDirectories: createFakeBackupDirectories(),
        clipboard: {
            copyText(text) {
                services.copiedTexts.push(text)
                return Promise.resolve()
            },
        },
        files: createFakeFiles(),
        haptics: {
            playConfirmation() {
                services.hapticCount += 1
            },
        },
        incomingLinks: createLaunchEvents(),
        lifecycle: createFakeLifecycle(),
        links: createFakeLinks(),
        locale: { runtimeTimeZone: 'America/New_York', getLocale: () => services.deviceLocale },
        location: createFakeLocationProvider(() => services.nowMs),
        palette: { getSystemPalette: () => null, setRootBackground: () => undefined },
        quickActions: createFakeQuickActions(),
        scheduler: createFakeScheduler(() => services.nowMs),
        sharing: createFakeSharing(),
    }
    return services
}
