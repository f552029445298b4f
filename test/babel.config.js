// The app uses a small part of these libraries. Like Metro's inlineRequires, lazyImports loads a
// module on first use, so Jest does not transform and evaluate the rest.
module.exports = {
  extends: "../babel.config.js",
  overrides: [
    {
      presets: [["babel-preset-expo", { lazyImports: () => true }]],
      test: /node_modules.react-native-(reanimated|screens|svg)/,
    },
  ],
};
