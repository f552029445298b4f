function project(platform, folder) {
  return {
    displayName: platform,
    // Jest runs CommonJS, and under React Native's conditions these icons resolve to modules.
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$": require
        .resolve("lucide-react-native/icons/x")
        .replace(/x\.js$/, "$$1.js"),
    },
    preset: `jest-expo/${platform}`,
    setupFiles: ["<rootDir>/test/setup.js"],
    testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  };
}

module.exports = {
  projects: [project("ios", "__tests__"), project("android", "__tests__/device")],
};
