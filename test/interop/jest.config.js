// Tests against third-party servers and tshark. They need `npm ci` in this directory first.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/interop'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
};
