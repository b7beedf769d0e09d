module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/android/*.test.js'],
  testTimeout: 600000,
};
