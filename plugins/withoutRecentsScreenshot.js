const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const DISABLE_RECENTS_SCREENSHOT = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Hides the app's content in the app switcher on Android 13 and later. Android captures it before
 * JavaScript can render the app lock's privacy screen. Users can still take screenshots.
 */
module.exports = function withoutRecentsScreenshot(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      anchor: /super\.onCreate\(/,
      comment: "    //",
      newSrc: DISABLE_RECENTS_SCREENSHOT,
      offset: 1,
      src: mod.modResults.contents,
      tag: "recents-screenshot",
    }).contents;
    return mod;
  });
};
