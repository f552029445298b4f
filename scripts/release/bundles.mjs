import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

// Source maps list each module by its path from the repository root, with a leading slash.
const FORBIDDEN_SOURCE = /^\/(dev|e2e|scripts|server|test|__tests__|rules\/test)\//;

/** Checks the output of `expo export` in `exportDirectory`, and returns its sizes by platform. */
export function checkBundles(exportDirectory) {
  const { fileMetadata } = readJson(path.join(exportDirectory, "metadata.json"));
  return {
    android: checkBundle(exportDirectory, fileMetadata.android),
    ios: checkBundle(exportDirectory, fileMetadata.ios),
  };
}

function checkBundle(exportDirectory, { assets, bundle }) {
  const { sources } = readJson(path.join(exportDirectory, `${bundle}.map`));
  assert.ok(sources.includes("/index.js"), `${bundle}.map does not list the entry "/index.js"`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  assert.deepEqual(forbiddenSources, [], `${bundle} contains ${forbiddenSources.join(", ")}`);

  // The app's own fonts are embedded by prebuild, so a font asset here came with a library.
  const fontAssets = assets.filter(({ ext }) => ext === "ttf");
  assert.deepEqual(fontAssets, [], `${bundle} has ${fontAssets.length} font assets, expected 0`);

  const assetFiles = new Set(assets.map((asset) => asset.path));
  return {
    format: bundle.endsWith(".hbc") ? "Hermes bytecode" : "JavaScript",
    "bundle (KB)": getTotalKilobytes(exportDirectory, [bundle]),
    "assets (KB)": getTotalKilobytes(exportDirectory, [...assetFiles]),
    modules: sources.length,
  };
}

function getTotalKilobytes(directory, files) {
  const sizes = files.map((file) => statSync(path.join(directory, file)).size);
  return Math.round(sizes.reduce((total, size) => total + size, 0) / 1000);
}

function readJson(file) {
  return JSON.parse(readFileSync(file, "utf8"));
}
