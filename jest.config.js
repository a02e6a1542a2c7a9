const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.dev-data/'],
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

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/'],
    },
    { ...nodeProject, displayName: 'scenarios', testMatch: ['<rootDir>/test/scenarios/*.test.ts'] },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/test/rules/*.test.ts'] },
    { ...nodeProject, displayName: 'functions', testMatch: ['<rootDir>/test/functions/*.test.ts'] },
  ],
};
