const { availableParallelism } = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  // Global look-ups are slow inside Jest's sandbox, and the planner's tests make millions.
  sandboxInjectedGlobals: ['Math', 'Number', 'Array', 'Object'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.dev-data/', '<rootDir>/dev/functions/lib/'],
  transform: { '\\.ts$': '@swc/jest' },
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

const TS_PARSER = { syntax: 'typescript' };
const TSX_PARSER = { syntax: 'typescript', tsx: true };
const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true };

// React Native's component mocks read `prototype`, which an arrow function lacks. The two class transforms are
// prerequisites of the arrow function transform.
const REACT_NATIVE_ENV = {
  targets: { node: '20' },
  include: ['transform-arrow-functions', 'transform-class-properties', 'transform-class-static-block'],
};

/** The SWC equivalent of babel.config.js and Metro's inline requires. The first matching pattern applies. */
function createNativeTransforms(platform) {
  const transform = {
    useDefineForClassFields: false,
    react: { runtime: 'automatic', importSource: 'nativewind' },
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  const createTransformer = (parser, options) => [
    '@swc/jest',
    { jsc: { parser, transform }, module: { lazy: { patterns: ['.'] } }, ...options },
  ];
  return {
    // The harness registers Jest hooks when it is imported, so its imports cannot be lazy.
    '/test/native/.*\\.tsx?$': createTransformer(TSX_PARSER, { module: { lazy: false } }),
    '/node_modules/react-native/.*\\.js$': createTransformer(FLOW_PARSER, { env: REACT_NATIVE_ENV }),
    '\\.(js|jsx|mjs)$': createTransformer(FLOW_PARSER),
    '\\.ts$': createTransformer(TS_PARSER),
    // This is the preset's own pattern, so the entry replaces its Babel transformer.
    '\\.[jt]sx?$': createTransformer(TSX_PARSER),
  };
}

function createNativeProject(platform, fileGlob) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    testMatch: [`<rootDir>/test/native/${fileGlob}.test.tsx`],
    moduleNameMapper: nodeProject.moduleNameMapper,
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    transform: createNativeTransforms(platform),
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    globalSetup: '<rootDir>/test/native/support/compileStyles.ts',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUpNativeTests.ts'],
  };
}

module.exports = {
  // Jest's default is a single worker on two cores.
  maxWorkers: Math.min(availableParallelism(), 8),
  // The default of 5 s fails CPU-bound tests on a busy machine.
  testTimeout: 60_000,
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
    createNativeProject('ios', '*'),
    // The screens' smoke tests, and the subjects whose code or native module differs by platform.
    createNativeProject('android', '{screens,device,doubleTap,meditationPlayer,videoPlayer}'),
  ],
};
