jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// React Native defines these globals, and its Jest preset does not.
global.requestIdleCallback = (callback) => setTimeout(callback);
global.cancelIdleCallback = (timeoutId) => clearTimeout(timeoutId);

// Babel inlines EXPO_OS. expo-router is not transformed, so it reads the variable at run time.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });
