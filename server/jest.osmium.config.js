const { projects, testTimeout } = require('../jest.config');

const { transform, transformIgnorePatterns } = projects.find(
  ({ displayName }) => displayName === 'node',
);

/** The tests that need osmium-tool, which `npm test` leaves out. */
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/server'],
  testMatch: ['**/*.osmium.test.ts'],
  testTimeout,
  transform,
  transformIgnorePatterns,
};
