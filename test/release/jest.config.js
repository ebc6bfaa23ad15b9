const { projects } = require('../../jest.config');

// These run Expo's own tools and take minutes, so `npm test` leaves them out.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 900_000,
};
