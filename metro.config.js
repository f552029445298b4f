const { getDefaultConfig } = require("expo/metro-config");

// Expo's switch for NativeTabs' Material Symbols font, about 1 MB that this app never draws.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, so opening Home does not pay for the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
