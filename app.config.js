const { version } = require("./package.json");

const BUILD_SETTINGS = {
  APP_ID: {
    defaultValue: "app.leeward.mobile",
    example: "com.example.leeward",
    pattern: /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
  },
  BUILD_NUMBER: { defaultValue: "1", example: "12", pattern: /^[1-9]\d{0,8}$/ },
  CONTACT_EMAIL: { example: "help@example.com", pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ },
  PASSKEY_DOMAIN: { example: "api.example.com", pattern: /^[a-z\d-]+(\.[a-z\d-]+)+$/ },
  SERVER_URL: {
    example: "https://api.example.com",
    pattern: /^https:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/,
  },
};

const DARK_BACKGROUND = "#0E0F10";
const LIGHT_BACKGROUND = "#F5F6F4";

const cameraPermission =
  "Leeward uses the camera when you film a message to yourself. It stays on this phone.";
const faceIDPermission = "Leeward uses Face ID to open the app when you turn on the app lock.";
const microphonePermission =
  "Leeward uses the microphone when you record a message to yourself. It stays on this phone.";

// Android merges in whatever a library declares. From READ_APP_BADGE on, these are for icon badges.
const UNUSED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Expo passes only the first argument. dev/app.config.cjs passes its own `env`. */
module.exports = function createAppConfig(_, env = process.env) {
  const settings = readBuildSettings(env);
  return {
    android: {
      adaptiveIcon: {
        backgroundImage: "./assets/images/adaptive-background.png",
        foregroundImage: "./assets/images/adaptive-foreground.png",
        monochromeImage: "./assets/images/adaptive-foreground.png",
      },
      blockedPermissions: UNUSED_PERMISSIONS,
      package: settings.APP_ID,
      versionCode: Number(settings.BUILD_NUMBER),
    },
    extra: { contactEmail: settings.CONTACT_EMAIL, serverUrl: settings.SERVER_URL },
    icon: "./assets/images/icon-dark.png",
    ios: {
      associatedDomains: [`webcredentials:${settings.PASSKEY_DOMAIN}`],
      buildNumber: settings.BUILD_NUMBER,
      bundleIdentifier: settings.APP_ID,
      config: { usesNonExemptEncryption: false },
      icon: { dark: "./assets/images/icon-dark.png", light: "./assets/images/icon-light.png" },
      supportsTablet: true,
    },
    name: "Leeward",
    platforms: ["ios", "android"],
    plugins: [
      ["expo-router", { sitemap: false }],
      [
        "expo-audio",
        { enableBackgroundPlayback: false, enableBackgroundRecording: false, microphonePermission },
      ],
      [
        "expo-font",
        {
          fonts: ["Bold", "Medium", "Regular", "SemiBold"].map(
            (weight) => `./assets/fonts/Figtree-${weight}.ttf`,
          ),
        },
      ],
      ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission: false }],
      ["expo-local-authentication", { faceIDPermission }],
      [
        "expo-notifications",
        { color: "#3B6950", defaultChannel: "reminders", icon: "./assets/images/notification.png" },
      ],
      ["expo-secure-store", { faceIDPermission }],
      [
        "expo-splash-screen",
        {
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND, image: "./assets/images/splash-dark.png" },
          image: "./assets/images/splash-light.png",
          imageWidth: 96,
        },
      ],
      "./plugins/withNotificationHooks",
      "./plugins/withPrivateRecordings",
      "./plugins/withStorageSize",
      "./plugins/withoutRecentsScreenshot",
    ],
    scheme: "leeward",
    slug: "leeward",
    userInterfaceStyle: "automatic",
    version,
  };
};

function readBuildSettings(env) {
  const settings = {};
  const errors = [];
  for (const [name, { defaultValue = "", example, pattern }] of Object.entries(BUILD_SETTINGS)) {
    settings[name] = env[name]?.trim() || defaultValue;
    if (!pattern.test(settings[name])) {
      errors.push(`${name} must look like "${example}", got "${settings[name]}"`);
    }
  }
  if (errors.length > 0) {
    throw new Error(`Invalid build settings (see docs/phone-builds.md): ${errors.join("; ")}`);
  }
  return settings;
}
