// Checks the output of `npm run build`: only production code, within the size budget.
import assert from 'node:assert/strict'
import { readExportedBundles } from './exportedBundles'

const MAX_BYTE_COUNT = 8_500_000
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/

const bundles = readExportedBundles()
assert.deepEqual(new Set(bundles.map(({ platform }) => platform)), new Set(['android', 'ios']))

for (const { platform, byteCount, sources } of bundles) {
    console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`)
    assert.ok(sources.includes('/src/App.tsx'), `The ${platform} bundle lacks /src/App.tsx`)
    assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
        [],
        `The ${platform} bundle contains development code`,
    )
    assert.ok(byteCount <= MAX_BYTE_COUNT, `The ${platform} bundle exceeds ${MAX_BYTE_COUNT} bytes`)
}
