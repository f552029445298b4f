import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { parseAmount } from "../amount.js";

const LOCALES = "en-US de-DE de-CH fr-FR es-ES tr-TR en-IN pt-BR ar-EG fa-IR bn-BD".split(" ");

test("a price that can be read one way is read so in every locale", () => {
  const cases = [
    [
      8.5,
      ["8,50", "8.50", " 8,5 ", "8, 50", "€8,50", "8,50 €", "US$ 8.50", "8,50 EUR", "8.5 Euros"],
    ],
    [8.5, ["٨٫٥٠", "۸.۵", "८.५०", "８．５０", "R$ 8,50", "8,50\u00a0TL", "₺8,50"]],
    [12, ["12", "12.", "12,-", "Rs. 12", "12 kr.", "012"]],
    [0.5, [",5", ".50", "0,500", "0.500"]],
    [0, ["0", "0,00"]],
    [1234.5, ["1,234.50", "1.234,50", "1 234,50", "1'234.50"]],
    [1234567, ["1,234,567", "1.234.567", "12,34,567"]],
  ];
  for (const locale of LOCALES) {
    for (const [value, texts] of cases) {
      for (const text of texts) assert.equal(parseAmount(text, locale), value, `${text} ${locale}`);
    }
  }
});

test("the locale settles a single mark before three digits", () => {
  assert.equal(parseAmount("1,250", "en-US"), 1250);
  assert.equal(parseAmount("1.250", "en-US"), 1.25);
  assert.equal(parseAmount("1,250", "de-DE"), 1.25);
  assert.equal(parseAmount("1.250", "de-DE"), 1250);
});

test("what is not a price is never guessed at", () => {
  const texts = ["", " ", "abc", "-5", "−5", "5-6", "1e5", "5k", "50p", "50¢", "8 50", "1,2,3"];
  for (const text of [...texts, "1.2.3", "1,23.45", "½", "5²", "2 packs", "9".repeat(50), null]) {
    assert.equal(parseAmount(text, "en-US"), null, text);
  }
});

test("whatever a locale prints is read back", () => {
  const amounts = fc.nat(1e9).map((cents) => cents / 100);
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LOCALES), (amount, locale) => {
      assert.equal(parseAmount(amount.toLocaleString(locale), locale), amount);
    }),
    { numRuns: 500, seed: 3 },
  );
});

test("any text gives null or a finite number of 0 or more", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123456789.,٫ -'€e") });
  fc.assert(
    fc.property(typed, (text) => {
      const amount = parseAmount(text, "de-DE");
      assert.ok(amount === null || (Number.isFinite(amount) && amount >= 0));
    }),
    { numRuns: 2000, seed: 4 },
  );
});
