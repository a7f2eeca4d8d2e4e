// Generates the native projects in a temporary directory and checks what a release build would declare.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'
import { AndroidConfig } from 'expo/config-plugins'
import appConfig from '../app.config'

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hourmark-prebuild-'))

function resolvePath(relativePath: string): string {
    return path.join(projectDirectory, relativePath)
}

function readText(relativePath: string): string {
    return readFileSync(resolvePath(relativePath), 'utf8')
}

function runExpo(...cliArguments: string[]): string {
    const cliPath = createRequire(__filename).resolve('expo/bin/cli')
    return execFileSync(process.execPath, [cliPath, ...cliArguments], {
        cwd: projectDirectory,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    })
}

/** The manifests of the installed npm packages. Gradle also merges those of their Maven dependencies. */
function listLibraryManifests(): string[] {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
        packages: object
    }
    return Object.keys(packages)
        .filter((directory) => directory.startsWith('node_modules/'))
        .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
        .filter((manifestPath) => existsSync(manifestPath))
}

/** Merges `uses-permission` elements as Gradle does: libraries, then main, then `buildType`. */
async function listPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
    const manifestPaths = [
        ...listLibraryManifests(),
        resolvePath('android/app/src/main/AndroidManifest.xml'),
        resolvePath(`android/app/src/${buildType}/AndroidManifest.xml`),
    ]
    // Firebase Messaging, a Maven dependency of expo-notifications, declares this.
    const permissions = new Set(['com.google.android.c2dm.permission.RECEIVE'])
    for (const manifestPath of manifestPaths) {
        const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
        for (const { $ } of manifest['uses-permission'] ?? []) {
            if ($['tools:node'] === 'remove') permissions.delete($['android:name'])
            else permissions.add($['android:name'])
        }
    }
    return [...permissions]
        .map((name) => name.replace('android.permission.', ''))
        .sort((first, second) => first.localeCompare(second))
}

function listPlistKeys(relativePath: string): (string | undefined)[] {
    return [...readText(relativePath).matchAll(/<key>([^<]+)<\/key>/g)].map((match) => match[1])
}

before(() => {
    for (const input of ['app.config.ts', 'package.json', 'assets', 'src/plugins']) {
        cpSync(input, resolvePath(input), { recursive: true })
    }
    symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction')
    runExpo('prebuild', '--no-install')
})

after(() => {
    rmSync(projectDirectory, { recursive: true })
})

void describe('Android', () => {
    const manifestPath = 'android/app/src/main/AndroidManifest.xml'
    const hasAlarmPlugin = appConfig.plugins?.includes('./src/plugins/withFullScreenAlarm.ts')

    void it('has only the expected permissions in a release build', async () => {
        assert.deepEqual(await listPermissions('release'), [
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'SCHEDULE_EXACT_ALARM',
            ...(hasAlarmPlugin ? ['USE_FULL_SCREEN_INTENT'] : []),
            'VIBRATE',
        ])
    })

    void it('can reach the dev server in a debug build', async () => {
        assert.ok((await listPermissions('debug')).includes('INTERNET'))
    })

    void it('turns cloud backup off', () => {
        assert.match(readText(manifestPath), /android:allowBackup="false"/)
    })

    void it('has the application id and link scheme', () => {
        assert.match(readText('android/app/build.gradle'), /applicationId 'app\.hourmark'/)
        assert.match(readText(manifestPath), /android:scheme="hourmark"/)
    })

    void it('drops the link of an intent that Android replays', () => {
        assert.match(
            readText('android/app/src/main/java/app/hourmark/MainActivity.kt'),
            /LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
        )
    })

    void it('offers English and German', () => {
        assert.match(
            readText('android/app/src/main/res/xml/locales_config.xml'),
            /name="en"[^]*name="de"/,
        )
    })

    for (const resource of [
        'raw/hourmark_alarm.wav',
        'drawable-xxhdpi/notification_icon.png',
        'drawable-night-xxhdpi/splashscreen_logo.png',
        'mipmap-xxhdpi/ic_launcher_monochrome.webp',
        'mipmap-xxhdpi/shortcut_clock_in.png',
        'mipmap-xxhdpi/shortcut_clock_out.png',
    ]) {
        void it(`bundles ${resource}`, () => {
            assert.ok(existsSync(resolvePath(`android/app/src/main/res/${resource}`)))
        })
    }
})

void describe('iOS', () => {
    const infoPlistPath = 'ios/Hourmark/Info.plist'
    const projectPath = 'ios/Hourmark.xcodeproj/project.pbxproj'

    void it('has the time-sensitive entitlement and no push entitlement', () => {
        assert.deepEqual(listPlistKeys('ios/Hourmark/Hourmark.entitlements'), [
            'com.apple.developer.usernotifications.time-sensitive',
        ])
    })

    void it('asks only for location while in use, and has no background mode', () => {
        assert.deepEqual(
            listPlistKeys(infoPlistPath).filter((key) =>
                /UsageDescription|UIBackgroundModes/.test(key ?? ''),
            ),
            ['NSLocationWhenInUseUsageDescription'],
        )
    })

    void it('explains the location prompt in English and German', () => {
        assert.match(
            readText('ios/Hourmark/Supporting/en.lproj/InfoPlist.strings'),
            /clock in and out/,
        )
        assert.match(
            readText('ios/Hourmark/Supporting/de.lproj/InfoPlist.strings'),
            /ein- und ausstempelst/,
        )
    })

    void it('has the bundle identifier and link scheme', () => {
        assert.match(readText(projectPath), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.hourmark"?;/)
        assert.match(readText(infoPlistPath), /<string>hourmark<\/string>/)
    })

    void it('forwards the quick action that launches the app', () => {
        assert.match(
            readText('ios/Hourmark/SceneDelegate.swift'),
            /connectionOptions\.shortcutItem/,
        )
    })

    void it('bundles the alarm sound and the icon font', () => {
        assert.match(readText(projectPath), /hourmark_alarm\.wav in Resources/)
        assert.match(readText(infoPlistPath), /MaterialDesignIcons\.ttf/)
    })
})
