import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { compileModsAsync, type ConfigPlugin } from 'expo/config-plugins'

const EMPTY_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application android:name=".MainApplication"><activity android:name=".MainActivity" /></application>
</manifest>`

/** A minimal generated project in a temporary directory, for config plugin tests. */
export function createAndroidProject() {
    const projectRoot = mkdtempSync(path.join(tmpdir(), 'hourmark-plugin-'))
    const sourceSetDirectory = path.join(projectRoot, 'android/app/src')
    mkdirSync(path.join(sourceSetDirectory, 'main'), { recursive: true })
    writeFileSync(path.join(sourceSetDirectory, 'main/AndroidManifest.xml'), EMPTY_MANIFEST)
    symlinkSync(path.resolve('src'), path.join(projectRoot, 'src'), 'junction')

    return {
        async applyPlugin(plugin: ConfigPlugin) {
            const config = plugin({
                name: 'Hourmark',
                slug: 'hourmark',
                _internal: { projectRoot },
            })
            await compileModsAsync(config, { projectRoot, platforms: ['android'] })
        },
        /** `relativePath` starts with a source set, such as `main`. */
        readFile: (relativePath: string) =>
            readFileSync(path.join(sourceSetDirectory, relativePath), 'utf8'),
        remove: () => rmSync(projectRoot, { recursive: true }),
    }
}
