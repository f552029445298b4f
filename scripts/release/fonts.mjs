import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./expo.mjs";

/** The production entry loads no font at run time, so `fileNames` must hold all of assets/fonts. */
export function checkEmbeddedFonts(fileNames) {
  const sourceFileNames = readdirSync(path.join(ROOT_DIRECTORY, "assets/fonts"));
  const expected = sourceFileNames.filter((name) => name.endsWith(".ttf"));
  assert.deepEqual(fileNames.toSorted(), expected.toSorted());
}
