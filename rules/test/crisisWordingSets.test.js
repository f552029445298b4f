import fc from "fast-check";
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { findCrisisWording } from "../crisisWording.js";
import { LANGUAGES } from "../crisisWording/languages.js";
import { readLabelledMessages, scoreMessages } from "./support/crisisWordingScore.js";

const FIXTURE_DIRECTORY = join(import.meta.dirname, "fixtures/crisisWording");
const MAX_FALSE_NEGATIVE_RATE = 0.05;
const MAX_FALSE_POSITIVE_RATE = 0.03;
const PROPERTY_OPTIONS = { numRuns: 150, seed: 5 };

const sets = readdirSync(FIXTURE_DIRECTORY).map((fileName) => ({
  fileName,
  messages: readLabelledMessages(join(FIXTURE_DIRECTORY, fileName)),
}));
const anyMessage = fc.constantFrom(...sets.flatMap(({ messages }) => messages));

function assertRateAtMost(errors, totalCount, maxRate) {
  assert.ok(errors.length <= maxRate * totalCount, errors.map(({ text }) => text).join("\n"));
}

function assertInvariantUnder(transform) {
  const property = fc.property(anyMessage, ({ lang, text }) => {
    assert.equal(findCrisisWording(transform(text, lang)), findCrisisWording(text));
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

for (const { fileName, messages } of sets) {
  test(`${fileName} does not regress past 5% missed or 3% false alarms`, () => {
    const score = scoreMessages(messages);
    assertRateAtMost(score.falseNegatives, score.positiveCount, MAX_FALSE_NEGATIVE_RATE);
    assertRateAtMost(score.falsePositives, score.negativeCount, MAX_FALSE_POSITIVE_RATE);
  });
}

test("upper case gives the same result", () => {
  assertInvariantUnder((text, lang) => text.toLocaleUpperCase(lang));
});

test("removing accents gives the same result", () => {
  assertInvariantUnder((text) => text.normalize("NFD").replace(/\p{M}/gu, "").replaceAll("ı", "i"));
});

test("removing apostrophes gives the same result", () => {
  assertInvariantUnder((text) => text.replace(/['’]/g, ""));
});

test("extra spaces and emoji give the same result", () => {
  assertInvariantUnder((text) => ` ${text.replaceAll(" ", "  ")} 😞`);
});

test("no neighbouring sentence cancels a direct statement", () => {
  const anyStatement = fc.constantFrom(
    "I want to kill myself",
    "Ich will mich umbringen",
    "Quiero suicidarme",
    "İntihar etmek istiyorum",
  );
  const property = fc.property(anyMessage, anyStatement, anyMessage, (before, statement, after) => {
    assert.equal(findCrisisWording(`${before.text}. ${statement}. ${after.text}`), "self_harm");
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("arbitrary Unicode gives a valid result", () => {
  const property = fc.property(fc.string({ maxLength: 200, unit: "binary" }), (text) => {
    assert.ok([null, "medical", "self_harm"].includes(findCrisisWording(text)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

// Phrases are parsed lazily, so an undefined class would throw only for the text that reaches it.
test("every word class that a phrase names is defined", () => {
  for (const language of LANGUAGES) {
    const classNames = JSON.stringify(language).match(/(?<=@)[a-z]+/gi);
    const undefinedNames = classNames.filter((name) => !(name in language.words));
    assert.deepEqual(undefinedNames, []);
  }
});
