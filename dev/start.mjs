import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli')
const devDirectory = fileURLToPath(new URL('.', import.meta.url))
const polyfillPath = fileURLToPath(new URL('node20Polyfill.js', import.meta.url))

const server = spawn(
    process.execPath,
    ['--require', polyfillPath, expoCliPath, 'start', devDirectory, ...process.argv.slice(2)],
    {
        stdio: 'inherit',
        env: {
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            // The root tsconfig.json covers this directory.
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            // Headless mode skips the debugger download, but also hides the QR code.
            EXPO_UNSTABLE_HEADLESS: String(!process.stdout.isTTY),
            ...process.env,
        },
    },
)

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal))
server.on('exit', (exitCode) => process.exit(exitCode ?? 1))
