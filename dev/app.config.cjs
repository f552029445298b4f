const release = require("../app.config.js");

// The release's paths are relative to the folder above this one.
const rebased = JSON.parse(JSON.stringify(release).replaceAll('"./', '"../'));

module.exports = {
  ...rebased,
  platforms: [...release.platforms, "web"],
  web: { favicon: rebased.icon },
};
