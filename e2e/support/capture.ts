import path from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import { expect, type Page, type TestInfo } from '@playwright/test'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')

/** Longer than any transition. React Native's animations run in JavaScript, where Playwright cannot skip them. */
const TRANSITION_MS = 600

async function listSeriousViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze()
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html.slice(0, 240)}\n${node.failureSummary}`),
        )
}

/** Writes `screenshots/<project>/<spec>-<name>.png` and checks the page with axe. */
export async function captureScreen(page: Page, testInfo: TestInfo, name: string) {
    const fileName = `${path.basename(testInfo.file, '.spec.ts')}-${name}.png`

    // A pointer left over a control would show a hover state that no phone has.
    await page.mouse.move(0, 0)
    await page.evaluate(() => document.fonts.ready)
    // eslint-disable-next-line sonarjs/no-fixed-wait-in-tests -- No event marks the end of a transition, and a spinner never ends.
    await page.waitForTimeout(TRANSITION_MS)
    await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, fileName),
        style: '.dev-panel-button { display: none }',
    })

    expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([])
}
