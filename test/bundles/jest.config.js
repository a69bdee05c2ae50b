const { projects } = require('../../jest.config');

// Apart from `npm test`, because the exports take minutes and need no emulator.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'bundles',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/bundles/*.test.ts'],
  testTimeout: 600_000,
};
