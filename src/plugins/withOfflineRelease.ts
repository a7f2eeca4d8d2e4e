import path from 'node:path'
import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins'

/** A debug build needs these for the dev server and its error overlay. */
const DEBUG_ONLY_PERMISSIONS = [
    'android.permission.INTERNET',
    'android.permission.SYSTEM_ALERT_WINDOW',
]

/** Writes a manifest for the release build type, which takes priority over the app's and the libraries'. */
const withOfflineRelease: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest
            await AndroidConfig.Manifest.writeAndroidManifestAsync(
                path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
                {
                    manifest: {
                        $: {
                            'xmlns:android': 'http://schemas.android.com/apk/res/android',
                            'xmlns:tools': 'http://schemas.android.com/tools',
                        },
                        'uses-permission': DEBUG_ONLY_PERMISSIONS.map((permission) => ({
                            $: { 'android:name': permission, 'tools:node': 'remove' },
                        })),
                        queries: [],
                    },
                },
            )
            return modConfig
        },
    ])

export default withOfflineRelease
