import { cp } from 'node:fs/promises'
import path from 'node:path'
import {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    type ConfigPlugin,
} from 'expo/config-plugins'

interface Component {
    $: { 'android:name': string }
}

const SOURCE_DIRECTORY = 'src/plugins/alarm'

const RECEIVER_ACTIONS = [
    'expo.modules.notifications.NOTIFICATION_EVENT',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
]

// expo-notifications sends its events to the receiver with the highest priority; its own has -1.
const INTENT_FILTER = {
    // Expo's type for these attributes lacks android:priority.
    $: { 'android:priority': '1' } as object,
    action: RECEIVER_ACTIONS.map((action) => ({ $: { 'android:name': action } })),
}

const RECEIVER = {
    $: { 'android:name': 'app.hourmark.alarm.AlarmReceiver', 'android:exported': 'false' as const },
    'intent-filter': [INTENT_FILTER],
}

// Its own task keeps the app's screens, and so the user's data, behind the lock screen.
const ACTIVITY = {
    $: {
        'android:name': 'app.hourmark.alarm.AlarmActivity',
        'android:exported': 'false' as const,
        'android:excludeFromRecents': 'true',
        'android:taskAffinity': 'app.hourmark.alarm',
        'android:showWhenLocked': 'true',
        'android:turnScreenOn': 'true',
        'android:theme': '@style/Theme.Hourmark.Alarm',
    },
}

/** Prebuild can run again on an existing project, whose manifest already has `component`. */
function upsertComponent<Item extends Component>(
    components: Item[] | undefined,
    component: Item,
): Item[] {
    const name = component.$['android:name']
    return [...(components ?? []).filter(({ $ }) => $['android:name'] !== name), component]
}

const withAlarmComponents: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const manifest = modConfig.modResults
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
        application.receiver = upsertComponent(application.receiver, RECEIVER)
        application.activity = upsertComponent(application.activity, ACTIVITY)
        AndroidConfig.Permissions.ensurePermission(
            manifest,
            'android.permission.USE_FULL_SCREEN_INTENT',
        )
        return modConfig
    })

const withAlarmSources: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { projectRoot, platformProjectRoot } = modConfig.modRequest
            await cp(
                path.join(projectRoot, SOURCE_DIRECTORY),
                path.join(platformProjectRoot, 'app/src/main'),
                { recursive: true },
            )
            return modConfig
        },
    ])

/** Adds what expo-notifications lacks on Android: a full-screen alarm, and rescheduling in a new time zone. */
const withFullScreenAlarm: ConfigPlugin = (config) =>
    withPlugins(config, [withAlarmComponents, withAlarmSources])

export default withFullScreenAlarm
