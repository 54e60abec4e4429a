module.exports = {
  rootDir: '../../..',
  roots: ['<rootDir>/test/native/iosBuild'],
  testMatch: ['**/*.spec.ts'],
  testTimeout: 600_000,
};
