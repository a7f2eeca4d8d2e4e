import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import unusedImports from 'eslint-plugin-unused-imports'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const JEST_FILES = ['**/*.test.{ts,tsx}']
const TEST_FILES = [...JEST_FILES, 'test/**', 'e2e/**', 'playwright*.config.ts']

const UI_BASE = ['store', 'context', 'theme', 'i18n', 'actions', 'services', 'formats', 'domain']

/** The directories of `src` that each directory may import. */
const ALLOWED_IMPORTS = {
    app: ['screens'],
    screens: ['components', ...UI_BASE],
    components: UI_BASE,
    context: UI_BASE,
    store: ['context', 'i18n', 'actions', 'services', 'domain'],
    theme: ['services', 'domain'],
    actions: ['i18n', 'db', 'services', 'formats', 'domain'],
    i18n: ['services', 'domain'],
    services: ['db', 'domain'],
    db: ['domain'],
    formats: ['domain'],
    domain: [],
    plugins: [],
}

const FRAMEWORK_FREE_LAYERS = ['actions', 'db', 'formats', 'domain']

const DEV_CODE_PATTERN = {
    regex: '^(\\.{1,2}/)+(dev|test|e2e|bench)/',
    message: 'Production code must not import development code.',
}

function restrictImports(layer, allowedLayers) {
    const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
        (name) => name !== layer && !allowedLayers.includes(name),
    )
    const patterns = [
        DEV_CODE_PATTERN,
        {
            regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
            message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
        },
        {
            regex: '^\\.\\..*/services/expo/',
            message: 'Only an entry point imports an Expo adapter.',
        },
    ]
    if (FRAMEWORK_FREE_LAYERS.includes(layer)) {
        patterns.push({
            regex: '^(react|expo|@expo|@react)',
            message: `src/${layer} must run under plain Node.`,
        })
    }
    return {
        files: [`src/${layer}/**`],
        ignores: JEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    }
}

const MISSING_IN_HERMES = [
    {
        selector:
            'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])',
        message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
    },
    {
        selector: 'MemberExpression[property.name=/^(formatRange(ToParts)?|toSorted)$/]',
        message: 'Hermes lacks this method.',
    },
    {
        selector: 'MemberExpression[object.name="crypto"]',
        message: 'Hermes has no crypto global; use services.createId().',
    },
    {
        selector: 'Property[key.name="hour12"]',
        message: 'hour12: false prints 24:30 on Hermes; use hourCycle.',
    },
    { selector: 'Identifier[name=/^(Buffer|Temporal)$/]', message: 'Hermes lacks this global.' },
]

const CLOCK_READS = [
    {
        selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
        message: 'Take nowMs as a parameter, or call services.getNowMs().',
    },
]

const DUPLICATE_NAVIGATION = {
    selector: 'MemberExpression[object.name="router"][property.name="push"]',
    message: 'router.push opens two screens on a double tap; use router.navigate.',
}

export default defineConfig(
    globalIgnores([
        '**/.expo',
        'android',
        'ios',
        'dist',
        'coverage',
        'test-results',
        '**/expo-env.d.ts',
    ]),
    eslint.configs.recommended,
    typescript.configs.strictTypeChecked,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    sonarjs.configs.recommended,
    prettier,
    {
        languageOptions: { parserOptions: { projectService: true } },
        settings: { react: { version: 'detect' } },
        plugins: { 'unused-imports': unusedImports },
        rules: {
            eqeqeq: 'error',
            'no-console': 'error',
            'max-lines': ['error', { max: 300 }],
            'unused-imports/no-unused-imports': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
            // `void promise` marks a call whose failure is handled inside it.
            'sonarjs/void-use': 'off',
            // typescript-eslint reports these already.
            'sonarjs/deprecation': 'off',
            'sonarjs/unused-import': 'off',
            // An alias such as LocalDate documents the format of a string.
            'sonarjs/redundant-type-aliases': 'off',
        },
    },
    Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) =>
        restrictImports(layer, allowedLayers),
    ),
    {
        files: ['index.tsx', 'src/*.tsx'],
        ignores: JEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE_PATTERN] }] },
    },
    {
        files: ['src/**'],
        ignores: [...JEST_FILES, 'src/plugins/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                ...MISSING_IN_HERMES,
                ...CLOCK_READS,
                DUPLICATE_NAVIGATION,
            ],
        },
    },
    {
        files: ['src/services/expo/deviceServices.ts'],
        rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES] },
    },
    {
        files: [...TEST_FILES, '**/*.{js,mjs}'],
        extends: [typescript.configs.disableTypeChecked],
        languageOptions: { globals: globals.node },
        rules: {
            '@typescript-eslint/explicit-function-return-type': 'off',
            'max-lines': ['error', { max: 500 }],
        },
    },
    { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    { files: ['bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
    { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
    {
        files: ['**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
        rules: {
            // React Native Testing Library's fireEvent is asynchronous.
            'testing-library/no-await-sync-events': 'off',
            // renderApp returns the app under test, not a set of queries.
            'testing-library/render-result-naming-convention': 'off',
        },
    },
    // In these files `capture` asserts.
    { files: ['e2e/screenshots/**'], rules: { 'sonarjs/assertions-in-tests': 'off' } },
)
