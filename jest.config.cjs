const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@dr\\.pogodin',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'victory[^/]*',
  'yocto-queue',
];

// Tests of dates expect one time zone on every machine.
process.env.TZ = 'UTC';

function createProject(appName, setupFiles) {
  return {
    displayName: appName,
    preset: '@react-native/jest-preset',
    roots: [`<rootDir>/apps/${appName}/__tests__`],
    testMatch: ['**/*.test.js'],
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/checkPropTypes.setup.js'],
    transform: {
      '\\.(js|ts|tsx)$': ['babel-jest', { configFile: `${__dirname}/apps/${appName}/babel.config.cjs` }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native.
  testTimeout: 60000,
  projects: [
    createProject('phone', ['react-native-gesture-handler/jestSetup']),
    createProject('watch', []),
  ],
};
