const { availableParallelism } = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  // Global look-ups are slow inside Jest's sandbox, and the planner's tests make millions.
  sandboxInjectedGlobals: ['Math', 'Number', 'Array', 'Object'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.dev-data/', '<rootDir>/dev/functions/lib/'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

const emulatorProject = {
  ...nodeProject,
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpEmulatorTests.ts'],
};

// Prefixes of the packages that publish ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  'lucide',
  'gifted-charts',
];

function createNativeProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'metro', platform },
      plugins: [require.resolve('./test/native/support/transformDynamicImport')],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    moduleNameMapper: nodeProject.moduleNameMapper,
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUpNativeTests.ts'],
  };
}

module.exports = {
  // Jest's default is a single worker on two cores.
  maxWorkers: Math.min(availableParallelism(), 8),
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/'],
    },
    { ...nodeProject, displayName: 'scenarios', testMatch: ['<rootDir>/test/scenarios/*.test.ts'] },
    { ...emulatorProject, displayName: 'rules', testMatch: ['<rootDir>/test/rules/*.test.ts'] },
    { ...emulatorProject, displayName: 'functions', testMatch: ['<rootDir>/test/functions/*.test.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
