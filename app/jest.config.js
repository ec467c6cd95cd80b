module.exports = {
  displayName: 'phone',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
};
