import { patchMainActivity, patchSceneDelegate } from './withLaunchEvents'

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`

const SCENE_DELEGATE = `class SceneDelegate: ExpoAppSceneDelegate {
}`

describe('patchMainActivity', () => {
    it('drops a replayed link before React Native reads the intent', () => {
        expect(patchMainActivity(MAIN_ACTIVITY)).toMatch(
            /intent\.data = null[\s\S]*super\.onCreate/,
        )
    })

    it('changes nothing when it runs again', () => {
        const patchedSource = patchMainActivity(MAIN_ACTIVITY)

        expect(patchMainActivity(patchedSource)).toBe(patchedSource)
    })

    it('throws when the template has no onCreate', () => {
        expect(() => patchMainActivity('class MainActivity')).toThrow(/Failed to match/)
    })
})

describe('patchSceneDelegate', () => {
    it('passes the shortcut on before React Native starts', () => {
        expect(patchSceneDelegate(SCENE_DELEGATE)).toMatch(
            /\[\.shortcutItem: shortcutItem\][\s\S]*super\.scene/,
        )
    })
})
