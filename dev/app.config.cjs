const createAppConfig = require("../app.config.js");

// The dev entry finds its server at run time, so the release's address is never used.
const { extra, ...release } = createAppConfig(null, {
  CONTACT_EMAIL: "support@leeward.test",
  PASSKEY_DOMAIN: "leeward.test",
  ...process.env,
  SERVER_URL: "https://leeward.test",
});

// The release's paths are relative to the parent directory.
const rebased = JSON.parse(JSON.stringify(release).replaceAll('"./', '"../'));

module.exports = {
  ...rebased,
  platforms: [...release.platforms, "web"],
  web: { favicon: rebased.icon },
};
