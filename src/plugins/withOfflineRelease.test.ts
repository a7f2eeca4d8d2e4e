import { createAndroidProject } from '../../test/androidProject'
import withOfflineRelease from './withOfflineRelease'

let project

beforeEach(async () => {
    project = createAndroidProject()
    await project.applyPlugin(withOfflineRelease)
})

afterEach(() => project.remove())

it.each(['INTERNET', 'SYSTEM_ALERT_WINDOW'])('removes %s from a release build', (permission) => {
    expect(project.readFile('release/AndroidManifest.xml')).toContain(
        `<uses-permission android:name="android.permission.${permission}" tools:node="remove"/>`,
    )
})

it('removes nothing from the manifest that a debug build shares', () => {
    expect(project.readFile('main/AndroidManifest.xml')).not.toContain('tools:node')
})
