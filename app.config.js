module.exports = {
  extra: { serverUrl: process.env.SERVER_URL },
  name: "Leeward",
  platforms: ["ios", "android"],
  plugins: [["expo-router", { sitemap: false }]],
  scheme: "leeward",
  slug: "leeward",
  userInterfaceStyle: "automatic",
  version: "1.0.0",
};
