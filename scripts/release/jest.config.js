import base from '../../jest.config.js';

// These tests look at what "npm test" has just built, so they are kept out of the usual run.
export default {
  ...base.projects[0],
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/scripts/release/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: base.testTimeout,
};
