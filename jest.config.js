/** Returns a Jest project on the jest-expo preset of `platform`, compiled as the app is. */
function createProject(displayName, platform, testMatch, setupFilesAfterEnv) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transform: { '^(?!.*node_modules).+\\.tsx?$': ['babel-jest', { ...babelOptions, caller }] },
  };
}

const LOGIC_TESTS = ['<rootDir>/test/{config,constants,domain,i18n,storage,store}/**/*.test.ts'];
const PLATFORM_TESTS = ['<rootDir>/test/{acceptance,components,device}/**/*.test.{ts,tsx}'];
const LOGIC_SETUP = ['<rootDir>/test/support/setupConsole.ts'];
const PLATFORM_SETUP = [...LOGIC_SETUP, '<rootDir>/test/setupNativeMocks.ts'];

module.exports = {
  // The first screen test of a file loads the whole app, and compiles it when the cache is cold.
  testTimeout: 300_000,
  projects: [
    createProject('logic', 'ios', LOGIC_TESTS, LOGIC_SETUP),
    createProject('ios', 'ios', PLATFORM_TESTS, PLATFORM_SETUP),
    createProject('android', 'android', PLATFORM_TESTS, PLATFORM_SETUP),
  ],
};
