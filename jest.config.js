const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Published as plain CommonJS, and a large part of a cold run if Babel transforms them.
const PRECOMPILED_PATTERNS = [
  "/node_modules/expo-router/build/(?!testing-library)",
  "/node_modules/expo/virtual/streams",
  "/node_modules/react-native/Libraries/Renderer/implementations/",
];

function createProject(platform, directory) {
  const babelOptions = {
    // Without `engine`, Babel compiles for an older Hermes than the one that the app runs on.
    caller: { bundler: "jest", engine: "hermes", name: "metro", platform },
    configFile: require.resolve("./test/babel.config.js"),
  };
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
    testMatch: [`<rootDir>/${directory}/**/*.test.js`],
    transform: { "\\.[jt]sx?$": ["babel-jest", babelOptions] },
    transformIgnorePatterns: [...transformIgnorePatterns, ...PRECOMPILED_PATTERNS],
  };
}

module.exports = {
  maxWorkers: 2,
  projects: [createProject("ios", "__tests__"), createProject("android", "__tests__/device")],
  // With a cold cache, a test's duration includes transforming the modules that it loads lazily.
  testTimeout: 600_000,
};
