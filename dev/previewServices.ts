import { randomUUID } from 'expo-crypto'
import { version } from '../package.json'
import { createExpoClipboard } from '../src/services/expo/clipboard'
import { openExpoDatabase } from '../src/services/expo/database'
import type { Services } from '../src/services/services'
import { createBrowserBackupDirectories } from './fakes/backupDirectories'
import { injectFaults } from './fakes/database'
import { getNowMs, useDeviceStore } from './fakes/deviceStore'
import { createBrowserFiles } from './fakes/files'
import { createBrowserIncomingLinks, createBrowserQuickActions } from './fakes/launcher'
import { createBrowserLifecycle } from './fakes/lifecycle'
import { createBrowserLinks } from './fakes/links'
import { createBrowserLocaleProvider } from './fakes/locale'
import { createBrowserLocationProvider } from './fakes/location'
import { createBrowserScheduler } from './fakes/scheduler/scheduler'
import { createBrowserSharing } from './fakes/sharing'
import { showBackupFiles } from './panel/BackupFileButtons'
import { applyPendingSeed } from './seed'

export function createPreviewServices(): Services {
    const files = createBrowserFiles()
    const services: Services = {
        async openDatabase() {
            const database = await openExpoDatabase()
            // Each file access is slow in a browser, and a bulk insert makes millions with the defaults.
            await database.execAsync('PRAGMA cache_size = -131072; PRAGMA temp_store = MEMORY')
            await applyPendingSeed(database, services).catch((error: unknown) => {
                // The app would hide the cause behind its recovery screen.
                reportError(error)
            })
            return injectFaults(database)
        },
        getNowMs,
        createId: randomUUID,
        appVersion: version,
        backupDirectories: createBrowserBackupDirectories({
            isAccessible: () => useDeviceStore.getState().backupDirectoryAccess === 'granted',
            onFilesChange: showBackupFiles,
        }),
        clipboard: createExpoClipboard(),
        files,
        haptics: { playConfirmation: () => undefined },
        incomingLinks: createBrowserIncomingLinks(),
        lifecycle: createBrowserLifecycle(),
        links: createBrowserLinks(),
        locale: createBrowserLocaleProvider(),
        location: createBrowserLocationProvider(),
        palette: {
            getSystemPalette: () => null,
            setRootBackground(color) {
                document.body.style.backgroundColor = color
            },
        },
        quickActions: createBrowserQuickActions(),
        scheduler: createBrowserScheduler(),
        sharing: createBrowserSharing(files),
    }
    return services
}
