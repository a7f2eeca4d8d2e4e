// Packages that are published as ES modules or untranspiled source. Each is a name prefix.
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify/flash-list',
    'color',
    'csv-parse',
]

const commonOptions = {
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
}

function createDeviceProject(platform, testMatch) {
    return {
        ...commonOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-reanimated/jest/resolver',
        testMatch,
        testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
        setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts', '<rootDir>/test/setup/device.ts'],
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    }
}

const ADAPTER_TESTS = '<rootDir>/src/services/expo/**/*.test.ts'

module.exports = {
    // The first render of a cold run compiles React Native.
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
    collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/*.test.{ts,tsx}', '!src/i18n/locales/**'],
    coverageReporters: ['text-summary', 'json', 'html'],
    coverageThreshold: Object.fromEntries(
        ['domain', 'formats', 'db', 'actions'].map((layer) => [
            `./src/${layer}/`,
            { branches: 95 },
        ]),
    ),
    projects: [
        {
            ...commonOptions,
            displayName: 'node',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['/src/services/expo/'],
            transformIgnorePatterns: ['/node_modules/(?!csv-parse/)'],
            setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
        },
        createDeviceProject('android', ['**/*.test.tsx', ADAPTER_TESTS]),
        createDeviceProject('ios', ['<rootDir>/test/acceptance/*.test.tsx', ADAPTER_TESTS]),
    ],
}
