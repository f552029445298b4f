import { readdirSync } from "node:fs";
import path from "node:path";
import { en } from "../locales/en";

const CONTENT = path.join(__dirname, "../content");
const UNKIND = /\b(fail\w*|relaps\w*|ruin\w*|weak\w*|addicts?|lost progress|back to zero)\b|!/i;
const UNFINISHED = /\b(demo|mock|test account|coming soon)\b/i;

function stringsIn(value) {
  if (typeof value === "string") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(stringsIn) : [];
}

const contentModules = readdirSync(CONTENT, { recursive: true })
  .filter((file) => /\.js(on)?$/.test(file))
  .map((file) => require(path.join(CONTENT, file)));
const texts = stringsIn([en, contentModules]).map((text) => text.replace(/\s+/g, " "));

test.each([
  ["blames or shouts", UNKIND],
  ["reads as unfinished", UNFINISHED],
])("no string, lesson or milestone %s", (_, pattern) => {
  expect(texts.length).toBeGreaterThan(500);
  expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});
