import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const TEST_FILES = [
  '**/*.{test,spec}.{ts,tsx}',
  '**/{tests,testing}/**',
  'e2e/**',
];

function listDirectories(path) {
  return readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

const featureNames = listDirectories('app/src/components').filter(
  (name) => name !== 'common' && name !== 'navigation'
);

/** Each zone forbids files in target to import from `from`. */
const importZones = [
  { target: 'core', from: ['app', 'server', 'dev'] },
  { target: 'app', from: ['server', 'dev'] },
  { target: 'server', from: ['app', 'dev'] },
  { target: 'server/src/workflows', from: 'server/src/routes' },
  {
    target: ['modules', 'database', 'integrations', 'support'].map(
      (name) => `server/src/${name}`
    ),
    from: ['server/src/routes', 'server/src/workflows'],
  },
  ...listDirectories('server/src/modules').map((name) => ({
    target: `server/src/modules/${name}`,
    from: 'server/src/modules',
    except: [name],
    message: 'Modules never import each other; combine them in a workflow.',
  })),
  ...[...featureNames, 'navigation'].map((name) => ({
    target: `app/src/components/${name}`,
    from: 'app/src/components',
    except: [
      name,
      'common/index.ts',
      ...featureNames.map((other) => `${other}/index.ts`),
    ],
    message: 'Import another feature through its index.ts.',
  })),
  {
    target: 'app/src/components/common',
    from: 'app/src/components',
    except: ['common'],
  },
  {
    target: 'app/src/components/checkout',
    from: 'app/src/components',
    except: ['checkout', 'common', 'reminders/index.ts'],
    message: 'checkout imports none of its callers.',
  },
  {
    target: ['app/src/hooks', 'app/src/utils', 'app/src/providers'],
    from: 'app/src/components',
  },
  {
    target: ['App.tsx', 'components', 'hooks', 'providers', 'utils'].map(
      (name) => `app/src/${name}`
    ),
    from: 'app/src/services/native',
    message: 'Take the service from useServices().',
  },
];

const NATIVE_LIBRARIES = [
  '@react-native-*/*',
  '@sayem314/react-native-keep-awake',
  ...[
    'blob-util',
    'brightness-newarch',
    'config',
    'device-info',
    'geolocation-service',
    'html-to-pdf',
    'keychain',
    'notify-kit',
    'pdf',
    'permissions',
    'share',
    'vision-camera*',
    'webview',
  ].map((name) => `react-native-${name}`),
];

export default [
  {
    ignores: [
      '**/dist/',
      '**/*.generated.ts',
      '**/test-results/',
      'app/android/',
      'app/ios/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,mjs,ts,mts,tsx}'],
    languageOptions: { parser: tseslint.parser },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      curly: 'error',
      'no-console': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['{app,core,server}/src/**', 'app/index.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/services/native/**', ...TEST_FILES],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:has(Property[key.name=flexWrap]) ObjectExpression:has(> Property[key.name=flexGrow]) > Property[key.name=flexShrink][value.value>0]',
          message:
            'On a phone this item does not wrap. Use wrappingItemStyle from theme.ts.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import each icon from lucide-react-native/icons/<name>.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use Dialog.',
            },
          ],
          patterns: [
            {
              group: NATIVE_LIBRARIES,
              message: 'Only app/src/services/native imports native libraries.',
            },
          ],
        },
      ],
    },
  },
];
