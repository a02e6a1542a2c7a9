const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED_LAYERS = ['constants', 'locales', 'assets', 'types'];

/** The project paths that each layer may import, besides itself. test/ and bench/ may import anything. */
const ALLOWED_IMPORTS = {
  'index.ts': ['App.tsx', 'lib', ...SHARED_LAYERS],
  'App.tsx': ['global.css', 'routes.ts', 'routes.web.ts', 'stores', 'lib', ...SHARED_LAYERS],
  app: ['components', 'hooks', 'stores', 'lib/services.ts', 'domain', ...SHARED_LAYERS],
  components: ['hooks', 'stores', 'lib/services.ts', 'domain', ...SHARED_LAYERS],
  'components/ui': SHARED_LAYERS,
  hooks: ['stores', 'lib', 'domain', ...SHARED_LAYERS],
  stores: ['lib', 'domain', ...SHARED_LAYERS],
  lib: ['domain', ...SHARED_LAYERS],
  types: ['domain', 'constants', 'locales', 'assets'],
  domain: [],
  constants: [],
  locales: [],
  functions: ['domain', 'locales/en/notifications.ts'],
  content: ['domain', 'constants/daylily.ts'],
  scripts: ['domain', 'content', 'functions/src', 'locales/en/validation.ts'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: layer,
  from: '.',
  except: [layer, 'node_modules', ...allowedPaths],
  message: `${layer} may import only: ${[layer, ...allowedPaths].join(', ')}.`,
}));

const devZone = { target: 'dev', from: ['test', 'bench'], message: 'dev may not import test or bench.' };

/** Metro does not tree-shake, so a barrel import bundles the whole package. */
const BARREL_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon from its own module.' },
  { name: 'date-fns', message: 'Import each function from its own module, such as date-fns/addDays.' },
  { name: 'date-fns/locale', message: 'Import each locale from its own module.' },
  { name: '@expo-google-fonts/inter', message: 'Import each weight from its own module.' },
  { name: 'zod', message: 'Import zod/v3.' },
];

const FIREBASE_CLIENT_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'The app uses the Firebase SDK only through lib/.',
};

const NON_DOMAIN_PACKAGES = {
  regex: '^(?!\\.|@/|zod/v3$|date-fns/|minisearch(/|$)|obscenity$|porter2$)',
  message: 'domain may import no package but zod/v3, date-fns, minisearch, obscenity and porter2.',
};

const UNGUARDED_CONTROLS = {
  regex: '^(react-native|react-native-gesture-handler|expo-router)$',
  importNamePattern: '^(Pressable|Touchable\\w+|\\w*Button|Switch|Link)$',
  message:
    'Use Pressable, Button or SwitchRow from components/ui, which ignore the second press of a double tap.',
};

const ASYNC_SCOPE =
  ':matches(:function[async=true], CallExpression[callee.property.name=/^(then|catch|finally)$/])';
const NAVIGATION = "MemberExpression[object.name='router']";
const NAVIGATION_AFTER_AWAIT = {
  selector: `${ASYNC_SCOPE} ${NAVIGATION}:not(CallExpression[callee.name='navigateWhenFocused'] *)`,
  message: 'Another screen can be focused after an await. Navigate through useNavigateWhenFocused.',
};

function restrictPackages(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '.dev-data/',
    'android/',
    'ios/',
    'dist/',
    'functions/lib/',
    'dev/functions/lib/',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, devZone] }],
      // It rejects the documented usage of fast-check and i18next, such as `fc.assert`.
      'import/no-named-as-default-member': 'off',
      // It parses every imported module, and tsc reports the same errors.
      'import/namespace': 'off',
      // package.json overrides this plugin with a version that understands useEffectEvent. Expo's config
      // finds no rules in that version's preset, so they are enabled here.
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...restrictPackages(FIREBASE_CLIENT_IMPORTS, UNGUARDED_CONTROLS),
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['lib/**', 'dev/**', 'test/**', 'bench/**'], rules: restrictPackages() },
  {
    files: ['components/ui/controls/Pressable.tsx', 'components/ui/controls/SwitchRow.tsx'],
    rules: restrictPackages(FIREBASE_CLIENT_IMPORTS),
  },
  {
    files: ['app/**', 'components/**', 'hooks/**', 'stores/**'],
    rules: { 'no-restricted-syntax': ['error', NAVIGATION_AFTER_AWAIT] },
  },
  { files: ['domain/**'], rules: restrictPackages(NON_DOMAIN_PACKAGES) },
  {
    files: ['**/*.test.ts', '**/*.test.tsx'],
    rules: { 'import/no-restricted-paths': 'off', 'no-restricted-imports': 'off' },
  },
]);
