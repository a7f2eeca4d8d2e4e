import type { ExpoConfig } from 'expo/config'
import en from './assets/locales/en.json'
import { version } from './package.json'

const APPLICATION_ID = 'app.hourmark'
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1
const PRIMARY_COLOR = '#006B5E'

const config: ExpoConfig = {
    name: 'Hourmark',
    slug: 'hourmark',
    scheme: 'hourmark',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
    experiments: { reactCompiler: true },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/monochrome-icon.png',
            backgroundColor: PRIMARY_COLOR,
        },
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions: [
            'android.permission.ACCESS_BACKGROUND_LOCATION',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.USE_LOCATION_BUTTON',
            // expo-notifications links Firebase Messaging, whose manifest asks for push.
            'com.google.android.c2dm.permission.RECEIVE',
        ],
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        config: { usesNonExemptEncryption: false },
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    plugins: [
        'expo-router',
        '@react-native-vector-icons/material-design-icons',
        ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                locationFullAccuracyPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-notifications',
            {
                icon: './assets/images/notification-icon.png',
                color: PRIMARY_COLOR,
                sounds: ['./assets/sounds/hourmark_alarm.wav'],
                enableRemoteNotifications: false,
            },
        ],
        [
            'expo-quick-actions',
            {
                androidIcons: {
                    shortcut_clock_in: {
                        foregroundImage: './assets/images/shortcut-clock-in.png',
                        backgroundColor: PRIMARY_COLOR,
                    },
                    shortcut_clock_out: {
                        foregroundImage: './assets/images/shortcut-clock-out.png',
                        backgroundColor: PRIMARY_COLOR,
                    },
                },
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-light.png',
                imageWidth: 200,
                backgroundColor: '#F4FBF8',
                dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0E1513' },
            },
        ],
        './src/plugins/withOfflineRelease.ts',
        './src/plugins/withLaunchEvents.ts',
        // Without this line, an Android alarm is a notification that plays the alarm sound once.
        './src/plugins/withFullScreenAlarm.ts',
    ],
}

export default config
