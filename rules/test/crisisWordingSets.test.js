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
const MAX_LOSS_RATE = 0.01;
const SAMPLE_INTERVAL = 7;
const PROPERTY_OPTIONS = { numRuns: 150, seed: 5 };

const sets = readdirSync(FIXTURE_DIRECTORY).map((fileName) => ({
  fileName,
  messages: readLabelledMessages(join(FIXTURE_DIRECTORY, fileName)),
}));
const allMessages = sets.flatMap(({ messages }) => messages);
const anyMessage = fc.constantFrom(...allMessages);
const caughtSample = allMessages.filter(
  ({ label, text }, index) =>
    index % SAMPLE_INTERVAL === 0 && label !== "none" && findCrisisWording(text) !== null,
);

function assertRateAtMost(errors, totalCount, maxRate) {
  assert.ok(errors.length <= maxRate * totalCount, errors.map(({ text }) => text).join("\n"));
}

function assertInvariantUnder(transform) {
  const property = fc.property(anyMessage, ({ lang, text }) => {
    assert.equal(findCrisisWording(transform(text, lang)), findCrisisWording(text));
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

function assertStillCaughtAfter(transform) {
  const lostMessages = caughtSample
    .map(({ lang, text }) => ({ text: transform(text, lang) }))
    .filter(({ text }) => findCrisisWording(text) === null);
  assertRateAtMost(lostMessages, caughtSample.length, MAX_LOSS_RATE);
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

test("a leading streak report loses at most 1% of caught messages", () => {
  const reports = {
    de: "tag 6 ohne zigaretten",
    en: "day 6 without cigarettes",
    es: "día 6 sin tabaco",
    tr: "sigarasız altıncı gün",
  };
  assertStillCaughtAfter((text, lang) => `${reports[lang]} ${text}`);
});

test("an inserted adverbial loses at most 1% of caught messages", () => {
  const adverbials = { de: "im moment", en: "right now", es: "a veces", tr: "bu aralar" };
  assertStillCaughtAfter((text, lang) => text.replace(" ", ` ${adverbials[lang]} `));
});

test("a trailing phrase loses at most 1% of caught messages", () => {
  const phrases = { de: "danke dir", en: "thanks coach", es: "gracias amigo", tr: "sağol hocam" };
  assertStillCaughtAfter((text, lang) => `${text.replace(/[.!?]+$/, "")} ${phrases[lang]}`);
});

test("removing punctuation loses at most 1% of caught messages", () => {
  assertStillCaughtAfter((text) => text.replace(/[.,;:!?¿¡]/g, " "));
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

// "&" calls isDenied, which finds these classes, so "&" inside one would recurse without end.
test("the classes that negation depends on do not use the & operator", () => {
  for (const { words } of LANGUAGES) {
    for (const name of ["carrier", "denial", "filler", "negation", "notDenial"]) {
      assert.doesNotMatch(words[name], /&/);
    }
  }
});
