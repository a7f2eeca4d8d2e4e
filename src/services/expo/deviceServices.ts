import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import type { Services } from '../services'
import { createExpoBackupDirectories } from './backupDirectories'
import { createExpoClipboard } from './clipboard'
import { openExpoDatabase } from './database'
import { createExpoFiles } from './files'
import { createExpoHaptics } from './haptics'
import { createExpoIncomingLinks } from './incomingLinks'
import { createExpoLifecycle } from './lifecycle'
import { createExpoLinks } from './links'
import { createExpoLocaleProvider } from './locale'
import { createExpoLocationProvider } from './location'
import { createExpoPaletteProvider } from './palette'
import { createExpoQuickActions } from './quickActions'
import { createExpoScheduler } from './scheduler'
import { createExpoSharing } from './sharing'

export function createDeviceServices(): Services {
    return {
        openDatabase: openExpoDatabase,
        getNowMs: () => Date.now(),
        createId: randomUUID,
        appVersion: Constants.expoConfig?.version ?? '',
        backupDirectories: createExpoBackupDirectories(),
        clipboard: createExpoClipboard(),
        files: createExpoFiles(),
        haptics: createExpoHaptics(),
        incomingLinks: createExpoIncomingLinks(),
        lifecycle: createExpoLifecycle(),
        links: createExpoLinks(),
        locale: createExpoLocaleProvider(),
        location: createExpoLocationProvider(),
        palette: createExpoPaletteProvider(),
        quickActions: createExpoQuickActions(),
        scheduler: createExpoScheduler(),
        sharing: createExpoSharing(),
    }
}
