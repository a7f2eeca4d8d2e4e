import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import {
    CodeGenerator,
    IOSConfig,
    withDangerousMod,
    withMainActivity,
    type ConfigPlugin,
} from 'expo/config-plugins'

// When Android restores a task, it delivers the task's first intent again. Its link would clock a second time.
const DROP_REPLAYED_LINK_KOTLIN = `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`

// expo-quick-actions reads its launch action from the launch options, which scenes leave empty.
const KEEP_LAUNCH_SHORTCUT_SWIFT = `\
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    if let shortcutItem = connectionOptions.shortcutItem {
      for subscriber in ExpoAppDelegateSubscriberRepository.subscribers
      where String(describing: type(of: subscriber)) == "ExpoQuickActionsAppDelegate" {
        _ = subscriber.application?(UIApplication.shared, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
      }
    }
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }`

/** Throws if `source` has no line that matches `anchor`. Running it again replaces the inserted code. */
function insertAfterLine(source: string, anchor: RegExp, code: string): string {
    return CodeGenerator.mergeContents({
        src: source,
        newSrc: code,
        anchor,
        offset: 1,
        tag: 'hourmark-launch-events',
        comment: '//',
    }).contents
}

export function patchMainActivity(source: string): string {
    return insertAfterLine(source, /override fun onCreate\(/, DROP_REPLAYED_LINK_KOTLIN)
}

export function patchSceneDelegate(source: string): string {
    return insertAfterLine(
        source,
        /class SceneDelegate: ExpoAppSceneDelegate/,
        KEEP_LAUNCH_SHORTCUT_SWIFT,
    )
}

/** Makes the link or quick action that launches the app arrive exactly once. */
const withLaunchEvents: ConfigPlugin = (config) => {
    const androidConfig = withMainActivity(config, (modConfig) => {
        modConfig.modResults.contents = patchMainActivity(modConfig.modResults.contents)
        return modConfig
    })
    return withDangerousMod(androidConfig, [
        'ios',
        async (modConfig) => {
            const sourceDirectory = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot)
            const filePath = path.join(sourceDirectory, 'SceneDelegate.swift')
            await writeFile(filePath, patchSceneDelegate(await readFile(filePath, 'utf8')))
            return modConfig
        },
    ])
}

export default withLaunchEvents
