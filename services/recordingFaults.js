import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { SECOND_MS } from "@leeward/rules/time";

// A camera that honours the limit still closes its file a moment late.
const OVERRUN_SECONDS = 2;

/** A failed recording. `code` is "noSpace", "storageDenied", "tooShort", "tooLong" or "broken". */
export class RecordingFault extends Error {
  constructor(code, options) {
    super(`Nothing was recorded: ${code}`, options);
    this.code = code;
  }
}

/** A recording's length in whole seconds. Throws when it cannot be a message. */
export function checkDuration(durationMs) {
  const seconds = Math.floor(durationMs / SECOND_MS);
  if (seconds < 1) throw new RecordingFault("tooShort");
  if (seconds >= MAX_RECORDING_SECONDS + OVERRUN_SECONDS) throw new RecordingFault("tooLong");
  return Math.min(seconds, MAX_RECORDING_SECONDS);
}
