const { transformIgnorePatterns: expoIgnores } = require('jest-expo/jest-preset');

const sources = { '^@/(.*)$': '<rootDir>/src/$1' };

const portable = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/tests/phone/'],
  moduleNameMapper: sources,
  // The code under test is free of React and Expo, so stripping the types is all it needs.
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!nanoid/)'],
};

/** The whole app, with the code that only this platform runs. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/phone', '<rootDir>/src', '<rootDir>/app'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/phone/support/noStyles.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...sources,
  },
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: expoIgnores.map((pattern) => pattern.replace('(?!(', '(?!(nanoid|')),
});

module.exports = {
  projects: [portable, phone('ios'), phone('android')],
  testTimeout: 120_000,
};
