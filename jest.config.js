function project(platform, folder) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ["<rootDir>/test/setup.js"],
    testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  };
}

module.exports = {
  projects: [project("ios", "__tests__"), project("android", "__tests__/device")],
};
