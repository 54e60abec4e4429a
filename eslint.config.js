const { builtinModules } = require('node:module');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];
const KEYBOARD_SCRIPT_FILES = [
  'src/{engine,keyboard,plan,learning,settings,storage,theme,i18n}/**',
];

const TOOLING_IMPORTS = {
  regex: `^(\\.{1,2}/)+(dev|test|scripts)/|^node:|^(${builtinModules.join('|')})$`,
  message: 'Production code imports neither tooling nor Node modules.',
};
const NATIVE_IMPORTS = {
  regex: '^(\\.{1,2}/)+(native|modules)/',
  message: 'Only index.ts imports the native adapters.',
};
const APP_IMPORTS = {
  regex:
    '^(?!\\.|valibot$)|^(\\.\\./)+(screens|components|hooks|navigation|stores|billing|App)(/|$)',
  message: 'The keyboard script runs in a bare JavaScriptCore context; valibot is its one package.',
};
const NON_ENGINE_IMPORTS = {
  regex: '^(?!\\.)|^(\\.\\./)+(keyboard|plan|learning|settings|storage|theme|i18n)/',
  message: 'The engine imports no other directory.',
};

const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'location', '__DEV__'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
/** Present in Node and React Native, absent from a bare JavaScriptCore context. */
const RUNTIME_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'TextEncoder',
  'clearInterval',
  'clearTimeout',
  'console',
  'crypto',
  'performance',
  'process',
  'queueMicrotask',
  'setInterval',
  'setTimeout',
  'structuredClone',
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictGlobals(files, names) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-globals': ['error', ...names] } };
}

module.exports = defineConfig([
  globalIgnores([
    'build',
    'dist',
    'ios',
    '**/.expo',
    '**/.build',
    'modules/keyboard/ios/Extension/assets',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts'], [TOOLING_IMPORTS]),
  restrictImports(['src/**'], [TOOLING_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(['src/native/**'], [TOOLING_IMPORTS]),
  restrictImports(KEYBOARD_SCRIPT_FILES, [TOOLING_IMPORTS, NATIVE_IMPORTS, APP_IMPORTS]),
  restrictImports(
    ['src/engine/**'],
    [TOOLING_IMPORTS, NATIVE_IMPORTS, APP_IMPORTS, NON_ENGINE_IMPORTS],
  ),
  restrictGlobals(['index.ts', 'src/**'], [...DOM_GLOBALS, ...NETWORK_GLOBALS]),
  restrictGlobals(KEYBOARD_SCRIPT_FILES, [...DOM_GLOBALS, ...NETWORK_GLOBALS, ...RUNTIME_GLOBALS]),
]);
