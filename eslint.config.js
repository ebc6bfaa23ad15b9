const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer imports only from the ones after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'domain', 'types', 'constants'];
const APP_SOURCE = ['index.ts', 'modules/**/*.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['index.ts', 'modules', ...LAYERS],
    from: ['dev', 'test', 'scripts'],
    message: 'The release must work with dev/, test/ and scripts/ deleted.',
  },
  {
    target: ['app', 'components', 'hooks', 'services/*.ts', 'services/!(native)/**'],
    from: ['services/native', 'modules'],
    message: 'Only an entry point builds the real adapters.',
  },
];

const LOCAL_DATE_READS =
  '/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes|Seconds)|getTimezoneOffset|to(Locale)?(Date|Time)String)$/';

const phoneBans = [
  {
    selector: `CallExpression > MemberExpression.callee[property.name=${LOCAL_DATE_READS}]`,
    message: 'Hermes caches the zone offset, so local Date values go stale after travel. Use domain/time.',
  },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length!=1]',
    message: 'This reads the local zone or the real clock. Use domain/time and the injected clock.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: 'Hermes has only Collator, DateTimeFormat and NumberFormat.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatRange(ToParts)?|toSorted|groupBy|fromAsync)$/]',
    message: 'Not every Hermes release has this.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'screenshots/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_SOURCE,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-syntax': ['error', ...phoneBans],
      'no-restricted-globals': ['error', '__DEV__', 'Temporal'],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 2.6 MB. Import lucide-react-native/icons/NAME.',
        },
      ],
    },
  },
  {
    files: APP_SOURCE,
    ignores: ['services/native/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the injected clock.' },
      ],
    },
  },
  {
    files: ['{services,domain,types}/**/*.ts'],
    ignores: ['services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-native|@notifee)',
              allowTypeImports: true,
              message: 'The engine runs without React and reaches the phone only through services/device.',
            },
          ],
        },
      ],
    },
  },
]);
