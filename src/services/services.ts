import type { Database } from '../db/database'
import type { BackupDirectories } from './backupDirectories'
import type { Clipboard } from './clipboard'
import type { Files } from './files'
import type { Haptics } from './haptics'
import type { IncomingLinks } from './incomingLinks'
import type { Lifecycle } from './lifecycle'
import type { Links } from './links'
import type { LocaleProvider } from './locale'
import type { LocationProvider } from './location'
import type { PaletteProvider } from './palette'
import type { QuickActions } from './quickActions'
import type { Scheduler } from './scheduler'
import type { Sharing } from './sharing'

/** Every device capability that the app uses. An entry point constructs it. */
export interface Services {
    openDatabase(): Promise<Database>
    getNowMs(): number
    /** A random version 4 UUID from a cryptographic source. */
    createId(): string
    appVersion: string
    /** Null on iOS, where an app cannot keep access to a picked directory. */
    backupDirectories: BackupDirectories | null
    clipboard: Clipboard
    files: Files
    haptics: Haptics
    incomingLinks: IncomingLinks
    lifecycle: Lifecycle
    links: Links
    locale: LocaleProvider
    location: LocationProvider
    palette: PaletteProvider
    quickActions: QuickActions
    scheduler: Scheduler
    sharing: Sharing
}
