import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEmail, parseSignInCode } from "../signIn.js";
import { cleanText, findTextFault } from "../text.js";

test("length is counted in code points after trimming", () => {
  assert.equal(findTextFault(` ${"🌿".repeat(40)}\n`, 40), null);
  assert.equal(findTextFault("🌿".repeat(41), 40), "tooLong");
  assert.equal(findTextFault(" \n\0", 40), "empty");
});

test("only what the database cannot hold is dropped", () => {
  assert.equal(cleanText("a\0b\ud83c <b>🌿</b>"), "ab <b>🌿</b>");
});

test("an address is trimmed and lower-cased, and must be a single one", () => {
  assert.equal(parseEmail(" İnfo+Quit@Example.COM "), "info+quit@example.com");
  for (const text of ["", "a@b", "a b@c.de", "a@c.de,b@c.de", "a@c.de\r\nBcc: b@c.de"]) {
    assert.equal(parseEmail(text), null, text);
  }
});

test("a code may come with spaces, a dash or other digits", () => {
  for (const text of ["012345", " 012 345 ", "012-345", "٠١٢٣٤٥"]) {
    assert.equal(parseSignInCode(text), "012345");
  }
  assert.equal(parseSignInCode("12345"), null);
  assert.equal(parseSignInCode("12345a"), null);
});
