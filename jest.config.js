const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const ESM_PACKAGES = ['standard-navigation', '@shopify/flash-list', 'color']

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
        transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
        ),
    }
}

const ADAPTER_TESTS = '<rootDir>/src/services/expo/**/*.test.ts'

module.exports = {
    // The first render of a cold run compiles React Native.
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
    collectCoverageFrom: ['src/**/*.{ts,tsx}', '!src/i18n/locales/**'],
    coverageReporters: ['text-summary', 'json', 'html'],
    projects: [
        {
            ...commonOptions,
            displayName: 'node',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['/src/services/expo/'],
            setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
        },
        createDeviceProject('android', ['**/*.test.tsx', ADAPTER_TESTS]),
        createDeviceProject('ios', ['<rootDir>/test/acceptance/*.test.tsx', ADAPTER_TESTS]),
    ],
}
