/** What the model writes to have the helpline card attached to its reply. */
export const HELPLINE_MARKERS = {
  medical: "[helpline:medical]",
  self_harm: "[helpline:self_harm]",
};

// Models vary the capitals, spaces and brackets, and a reply can run out of tokens inside one.
const MARKER = /\[{1,2} ?helpline(?:[^[\]\n]{0,16}\]{1,2}|:\w{0,9})/gi;
const MAY_BECOME_MARKER = /\[[^\]\n]{0,32}\]?$/;
const MARKER_START = /\[{1,2}(h|he|hel|help|helpl|helpli|helplin|helpline)?$/i;

/** Turns a reply's pieces into `{text}` and `{crisis}`, with no trace of a marker in the text. */
export async function* readHelplineMarkers(pieces) {
  let held = "";
  let hasSpoken = false;

  function* release(piece) {
    for (const [marker] of piece.matchAll(MARKER)) {
      yield { crisis: /med/i.test(marker) ? "medical" : "self_harm" };
    }
    const spoken = piece.replace(MARKER, "");
    const text = hasSpoken ? spoken : spoken.trimStart();
    if (!text) return;
    hasSpoken = true;
    yield { text };
  }

  for await (const piece of pieces) {
    const unread = held + piece;
    held = MAY_BECOME_MARKER.exec(unread)?.[0] ?? "";
    yield* release(unread.slice(0, unread.length - held.length));
  }
  yield* release(held.replace(MARKER_START, ""));
  if (!hasSpoken) throw new Error("The model's reply held no text");
}
