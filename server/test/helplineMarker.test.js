import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { HELPLINE_MARKERS, readHelplineMarkers } from "../model/helplineMarker.js";

const SPELLINGS = [
  ...Object.entries(HELPLINE_MARKERS),
  ["medical", "[[HELPLINE: Medical]]"],
  ["self_harm", "[ Helpline: self-harm ]"],
  ["self_harm", "[helpline]"],
];

const prose = fc.string({ unit: fc.constantFrom("Call", " ", "now.", "\n", "[sic] ", "[a", "ü") });
const cuts = fc.array(fc.integer({ max: 12, min: 1 }), { maxLength: 60, size: "max" });

async function read(reply, lengths = []) {
  const characters = [...reply];
  const pieces = [...lengths, Infinity].map((length) => characters.splice(0, length).join(""));
  const parts = [];
  for await (const part of readHelplineMarkers(pieces)) parts.push(part);
  return {
    crises: parts.flatMap(({ crisis }) => crisis ?? []),
    text: parts.map(({ text }) => text).join(""),
  };
}

test("wherever a marker stands and however it is cut, it raises the card and is not spoken", () =>
  fc.assert(
    fc.asyncProperty(
      prose,
      fc.constantFrom(...SPELLINGS),
      prose,
      cuts,
      async (before, [kind, marker], after, lengths) => {
        assert.deepEqual(await read(`${before} ${marker} Stay.${after}`, lengths), {
          crises: [kind],
          text: `${before}  Stay.${after}`.trimStart(),
        });
      },
    ),
    { numRuns: 500, seed: 5 },
  ));

test("other brackets pass untouched", () =>
  fc.assert(
    fc.asyncProperty(prose, cuts, async (text, lengths) => {
      assert.deepEqual(await read(`So${text}`, lengths), { crises: [], text: `So${text}` });
    }),
    { seed: 5 },
  ));

test("a reply that runs out inside a marker shows none of it", async () => {
  const marker = HELPLINE_MARKERS.self_harm;
  for (let length = 1; length < marker.length; length += 1) {
    assert.equal((await read(`Stay.${marker.slice(0, length)}`)).text, "Stay.");
  }
});

test("a marker with no words raises the card before the reply counts as broken", async () => {
  const reply = readHelplineMarkers([HELPLINE_MARKERS.medical]);
  assert.deepEqual((await reply.next()).value, { crisis: "medical" });
  await assert.rejects(reply.next(), /no text/);
});
