export const BATCH_INTERVAL_MS = 100;

/**
 * Passes the first text to `sendDelta` at once, and later text at most once per BATCH_INTERVAL_MS.
 * Each delta costs the server a socket write and the phone a render.
 */
export function createDeltaBatcher(sendDelta) {
  let pendingText = "";
  let timer = null;

  function flushText() {
    clearTimeout(timer);
    timer = null;
    if (!pendingText) return;
    sendDelta(pendingText);
    pendingText = "";
    timer = setTimeout(flushText, BATCH_INTERVAL_MS);
  }

  function appendText(text) {
    pendingText += text;
    if (!timer) flushText();
  }

  return { appendText, flushText };
}
