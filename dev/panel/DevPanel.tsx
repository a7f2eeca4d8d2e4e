import { useState, type ReactElement } from 'react'
import { simulateAppSwitch } from '../fakes/lifecycle'
import { BackupFileButtons } from './BackupFileButtons'
import { DemoDataButtons } from './DemoDataButtons'
import { DeviceSelect } from './DeviceSelect'
import { LauncherControls } from './LauncherControls'
import { Sheet } from './Sheet'

const PERMISSION_OPTIONS = { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' }
const PROMPT_OPTIONS = { granted: 'Allow', denied: 'Deny' }

export function DevPanel(): ReactElement {
    const [isOpen, setIsOpen] = useState(false)

    function openPanel(): void {
        setIsOpen(true)
    }

    function closePanel(): void {
        setIsOpen(false)
        // The panel stands for the system settings, after which the app reads permissions again.
        simulateAppSwitch()
    }

    if (!isOpen) {
        return (
            <button className="dev-panel-button" aria-label="Open dev panel" onClick={openPanel}>
                DEV
            </button>
        )
    }

    return (
        <Sheet title="Dev panel" onClose={closePanel}>
            <h3>Replace the preview’s data</h3>
            <DemoDataButtons />

            <h3>Location</h3>
            <DeviceSelect
                label="Location permission"
                field="locationPermission"
                options={PERMISSION_OPTIONS}
            />
            <DeviceSelect
                label="Answer to the location prompt"
                field="locationPromptResult"
                options={PROMPT_OPTIONS}
            />
            <DeviceSelect
                label="Location result"
                field="locationResult"
                options={{
                    fix: 'Fix',
                    fixWithoutAccuracy: 'Fix without accuracy',
                    slowFix: 'Fix after 8 s',
                    lateFix: 'Fix after the timeout',
                    staleFix: 'Stale fix',
                    noFix: 'Never arrives',
                    servicesOff: 'Location services off',
                }}
            />

            <h3>Notifications</h3>
            <DeviceSelect
                label="Notification permission"
                field="notificationPermission"
                options={PERMISSION_OPTIONS}
            />
            <DeviceSelect
                label="Exact alarms"
                field="exactAlarmPermission"
                options={{ granted: 'Granted', denied: 'Denied' }}
            />
            <DeviceSelect
                label="Answer to either prompt"
                field="notificationPromptResult"
                options={PROMPT_OPTIONS}
            />

            <h3>Quick actions and links</h3>
            <LauncherControls onLaunch={closePanel} />

            <h3>Automatic backup</h3>
            <DeviceSelect
                label="Directory access"
                field="backupDirectoryAccess"
                options={{ granted: 'Granted', revoked: 'Revoked' }}
            />
            <BackupFileButtons />

            <h3>Faults</h3>
            <DeviceSelect
                label="Database"
                field="databaseFault"
                options={{
                    none: 'Works',
                    failWrites: 'Writes fail',
                    failReads: 'Reads fail',
                    slowReads: 'Reads take 1 s',
                    blockReads: 'Reads are blocked',
                    unopenable: 'Unopenable (reload)',
                    tooNew: 'Too new (reload)',
                }}
            />
            <DeviceSelect
                label="Share sheet and maps"
                field="externalApps"
                options={{ available: 'Open', unavailable: 'Fail' }}
            />
        </Sheet>
    )
}
