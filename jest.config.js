const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@shopify/flash-list',
  '@exodus/bytes',
  'flatbush',
  'flatqueue',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|test)/(.*)$': '<rootDir>/$1/$2',
    },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // A worker that has grown past 1 GB can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
};
