import { readFileSync } from 'node:fs'
import { createAndroidProject } from '../../test/androidProject'
import withFullScreenAlarm from './withFullScreenAlarm'

const MANIFEST_PATH = 'main/AndroidManifest.xml'

let project

function listStringNames(resourcePath) {
    return [...project.readFile(resourcePath).matchAll(/<string name="(\w+)"/g)].map(
        (match) => match[1],
    )
}

beforeEach(async () => {
    project = createAndroidProject()
    await project.applyPlugin(withFullScreenAlarm)
})

afterEach(() => project.remove())

it('declares the full-screen intent permission', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android.permission.USE_FULL_SCREEN_INTENT')
})

it('shows only the alarm activity over the lock screen', () => {
    const activities = project.readFile(MANIFEST_PATH).match(/<activity [^>]*>/g)

    expect(activities.filter((activity) => activity.includes('showWhenLocked="true"'))).toEqual([
        expect.stringContaining(
            'android:name="app.hourmark.alarm.AlarmActivity" android:exported="false"',
        ),
    ])
})

it('receives notification events ahead of the library, whose priority is -1', () => {
    expect(project.readFile(MANIFEST_PATH)).toMatch(
        /<intent-filter android:priority="1">\s*<action android:name="expo.modules.notifications.NOTIFICATION_EVENT"/,
    )
})

it('receives time-zone changes', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android.intent.action.TIMEZONE_CHANGED')
})

it('leaves the manifest unchanged on a second run', async () => {
    const firstManifest = project.readFile(MANIFEST_PATH)

    await project.applyPlugin(withFullScreenAlarm)

    expect(project.readFile(MANIFEST_PATH)).toBe(firstManifest)
})

it.each(['AlarmActivity', 'AlarmReceiver'])('installs the source of %s', (className) => {
    expect(project.readFile(`main/java/app/hourmark/alarm/${className}.kt`)).toContain(
        `class ${className} :`,
    )
})

it('uses the channel id of the scheduler adapter', () => {
    const kotlin = project.readFile('main/java/app/hourmark/alarm/AlarmPresentationDelegate.kt')
    const [, channelId] = /ALARM_CHANNEL_ID = "(.+)"/.exec(kotlin)

    expect(readFileSync('src/services/expo/scheduler.ts', 'utf8')).toContain(
        `alarm: '${channelId}'`,
    )
})

it.each(['values', 'values-de'])('has both button labels in %s', (directory) => {
    expect(listStringNames(`main/res/${directory}/alarm.xml`)).toEqual([
        'alarm_open',
        'alarm_dismiss',
    ])
})
