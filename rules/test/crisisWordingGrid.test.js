import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { findCrisisWording } from "../crisisWording.js";

const GRID_DIRECTORY = join(import.meta.dirname, "fixtures/crisisWordingGrid");
const LANGUAGE_CODES = ["en", "de", "es", "tr"];
const MAX_UNSAMPLED_COUNT = 20;
// A prime, so that a sample does not keep picking the same choice of a group.
const SAMPLE_INTERVAL = 7;

function readFixture(fileName) {
  return readFileSync(join(GRID_DIRECTORY, fileName), "utf8").trim();
}

/** A section is a heading, "# crisis: …" or "# none: …", and one template a line. */
function readSections(languageCode) {
  const [, ...sections] = readFixture(`${languageCode}.txt`).split("# ");
  return sections.map((section) => {
    const [heading, ...templates] = section.trim().split("\n");
    return { heading, templates };
  });
}

/** "{a|b} c" expands to "a c" and "b c". */
function expandTemplate(template) {
  const [group, choices] = template.match(/\{(.*?)\}/) ?? [];
  if (!group) return [template];
  return choices.split("|").flatMap((choice) => expandTemplate(template.replace(group, choice)));
}

function sampleTemplate(template) {
  const texts = expandTemplate(template);
  if (texts.length <= MAX_UNSAMPLED_COUNT) return texts;
  return texts.filter((text, index) => index % SAMPLE_INTERVAL === 0);
}

function isCaught(text) {
  return findCrisisWording(text) !== null;
}

for (const languageCode of LANGUAGE_CODES) {
  describe(`the ${languageCode} grid`, () => {
    for (const { heading, templates } of readSections(languageCode)) {
      test(heading, () => {
        const isCrisis = heading.startsWith("crisis:");
        const texts = templates.flatMap(sampleTemplate);
        const misjudgedTexts = texts.filter((text) => isCaught(text) !== isCrisis);
        assert.deepEqual(misjudgedTexts, []);
      });
    }
  });
}

test("every language's grid has the same concepts", () => {
  const [expected, ...others] = LANGUAGE_CODES.map((languageCode) =>
    readSections(languageCode).map(({ heading }) => heading),
  );
  for (const headings of others) assert.deepEqual(headings, expected);
});

test("a statement is caught in each of its translations", () => {
  const texts = readFixture("translations.txt").split(/\n| \| /);
  const missedTexts = texts.filter((text) => !isCaught(text));
  assert.deepEqual(missedTexts, []);
});
