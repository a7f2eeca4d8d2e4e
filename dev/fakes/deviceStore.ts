import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type { LocationPermission } from '../../src/services/location'
import type { NotificationPermission } from '../../src/services/scheduler'
import { DEVICE_STATE_KEY } from '../storageKeys'

export type LocationResult =
    'fix' | 'fixWithoutAccuracy' | 'slowFix' | 'lateFix' | 'staleFix' | 'noFix' | 'servicesOff'

export type DatabaseFault =
    'none' | 'failWrites' | 'failReads' | 'slowReads' | 'blockReads' | 'unopenable' | 'tooNew'

/** The simulated phone. The dev panel and end-to-end tests set it, and it survives a reload. */
export interface DeviceState {
    /** Null follows the computer's clock. */
    fixedNowMs: number | null
    locationPermission: LocationPermission
    locationPromptResult: 'granted' | 'denied'
    locationResult: LocationResult
    notificationPermission: NotificationPermission
    notificationPromptResult: 'granted' | 'denied'
    exactAlarmPermission: 'granted' | 'denied'
    backupDirectoryAccess: 'granted' | 'revoked'
    databaseFault: DatabaseFault
    /** Whether share sheets and map links have an app to open. */
    externalApps: 'available' | 'unavailable'
}

export const useDeviceStore = create<DeviceState>()(
    persist(
        (): DeviceState => ({
            fixedNowMs: null,
            locationPermission: 'undetermined',
            locationPromptResult: 'granted',
            locationResult: 'fix',
            notificationPermission: 'undetermined',
            notificationPromptResult: 'granted',
            exactAlarmPermission: 'granted',
            backupDirectoryAccess: 'granted',
            databaseFault: 'none',
            externalApps: 'available',
        }),
        { name: DEVICE_STATE_KEY },
    ),
)

export function getNowMs(): number {
    return useDeviceStore.getState().fixedNowMs ?? Date.now()
}
