import esX from 'eslint-plugin-es-x';
import globals from 'globals';

// Node and browsers have more than a phone has, so no test would notice these. No Hermes machine
// runs here, so the line is drawn on the safe side: ES2023 without `toSorted`, and the core of Intl.

/** What Hermes, React Native and Expo put on the global object, of the names that others have too. */
const PROVIDED = [
  ...['AbortController', 'AbortSignal', 'URL', 'URLSearchParams', 'TextEncoder', 'console'],
  ...['atob', 'btoa'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'performance', 'structuredClone'],
];

const missingGlobals = Object.keys({ ...globals.browser, ...globals.node })
  .filter((name) => !PROVIDED.includes(name))
  .map((name) => ({ name, message: 'Phones lack it, or it belongs in a platform twin.' }));

const MISSING_INTL = [
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules'],
  ...['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
];

/** @type {import('eslint').Linter.Config} */
export const hermesRules = {
  files: ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'],
  ignores: ['**/*.web.{ts,tsx}', '**/*.test.{ts,tsx}'],
  plugins: { 'es-x': esX },
  rules: {
    ...esX.configs['flat/restrict-to-es2023'].rules,
    'es-x/no-array-prototype-tosorted': 'error',
    'es-x/no-intl-datetimeformat-prototype-formatrange': 'error',
    'es-x/no-intl-numberformat-prototype-formatrange': 'error',
    'es-x/no-intl-numberformat-prototype-formattoparts': 'error',
    'no-restricted-globals': ['error', ...missingGlobals],
    'no-restricted-properties': [
      'error',
      ...MISSING_INTL.map((property) => ({
        object: 'Intl',
        property,
        message: 'Hermes lacks it.',
      })),
    ],
  },
};
