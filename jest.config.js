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

module.exports = {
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
  ],
};
