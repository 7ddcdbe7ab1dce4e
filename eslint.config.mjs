import { builtinModules } from 'node:module';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importOrder } from './scripts/importOrder.mjs';
import { hermesRules } from './scripts/native/hermesRules.mjs';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/testing/**'];

/** @type {(message: string, regex: string) => { message: string, regex: string }} */
const ban = (message, regex) => ({ message, regex });

const screens = ban('Imports run screens → components → common.', '(^|/)screens(/|$)');
const components = ban('Imports run screens → components → common.', '(^|/)components(/|$)');
const outsideTheApp = ban(
  'The app imports nothing from the server, the tools, the tests or Node.',
  `^(\\.\\./)+(server|scripts|bench|test|e2e|web)/|^node:|^(${builtinModules.join('|')})$`,
);
const reactNative = ban(
  'This folder is plain TypeScript, given its platform as an argument.',
  '^(react|expo|@react-|@shopify/|lucide-)',
);
const nativeLibraries = ban(
  'A native library is imported only in src/common/platform, or by the component that wraps it.',
  '^(expo($|-)|@react-native-|react-native-(blob-util|date-picker|device-info|image-crop-picker|keychain|nitro-|snackbar|vision-camera))',
);
const restOfTheApp = ban(
  'The server shares only the utilities, the model, the protocol, the wording and the parsers of print with the app.',
  '/src/(?!common/(utils/|model/|api/protocol$|strings/|theme$|reading/(amountLabels|amounts|printedDates|text)$))',
);

/** @type {(files: string[], ...patterns: object[]) => import('eslint').Linter.Config} */
const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.data', '.expo', 'test-results', 'playwright-report']),
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    plugins: { 'react-hooks': { rules: reactHooks.rules } },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['server/http/office/assets/*.js'], languageOptions: { globals: globals.browser } },
  {
    // Tools load these as CommonJS, and Jest's mock factories cannot import.
    files: ['**/*.js', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  hermesRules,
  {
    files: ['{src,server,scripts,e2e,bench}/**/*.{ts,tsx,mjs}'],
    ignores: ['{src,server}/**/*.test.{ts,tsx}', 'server/testing/**'],
    plugins: { project: { rules: { 'import-order': importOrder } } },
    rules: { 'project/import-order': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^(strings|words)$/]:not(:function *)',
          message: 'Look text up when it is shown, not while the module loads.',
        },
      ],
    },
  },

  // Where several of these match a file, the last one holds.
  restrictImports(['App.tsx', 'src/screens/**'], outsideTheApp, nativeLibraries),
  restrictImports(['src/components/**'], outsideTheApp, screens, nativeLibraries),
  restrictImports(['src/components/{CameraView,DayInput}.tsx'], outsideTheApp, screens),
  restrictImports(['src/common/**'], outsideTheApp, screens, components, reactNative),
  restrictImports(['src/common/theme/**'], outsideTheApp, screens, components, nativeLibraries),
  restrictImports(['src/common/platform/**'], outsideTheApp, screens, components),
  restrictImports(['server/**'], restOfTheApp),
);
