const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const { folderName } = require("../constants/recordings.json");

// expo-file-system cannot set this mark. It covers all inside the folder, and is renewed each launch.
const EXCLUDE_FROM_BACKUP = `    do {
      var recordings = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${folderName}", isDirectory: true)
      try FileManager.default.createDirectory(at: recordings, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try recordings.setResourceValues(values)
    } catch {
      NSLog("Could not keep recordings out of backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps recordings out of iCloud and Android backups. Android's phone-to-phone transfer ignores
 * `allowBackup`; it follows expo-secure-store's rules, which take in no files.
 */
module.exports = function withPrivateRecordings(config) {
  config.android = { ...config.android, allowBackup: false };
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      comment: "    //",
      newSrc: EXCLUDE_FROM_BACKUP,
      offset: 0,
      src: mod.modResults.contents,
      tag: "private-recordings",
    }).contents;
    return mod;
  });
};
