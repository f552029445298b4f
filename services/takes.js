const TAKE_NAME = /^(audio|video)-(\d{1,15})-(\d+)s\.\w+$/;

// A file's name says all that a message needs, so one that the list has missed can be offered again.
export function nameTake(kind, durationSec, extension) {
  return `${kind}-${Date.now()}-${durationSec}s${extension}`;
}

/** The take that a file holds, or null if it is not one of ours. */
export function readTake(fileName) {
  const [, kind, madeAt, seconds] = TAKE_NAME.exec(fileName) ?? [];
  if (!kind) return null;
  const createdAt = new Date(Number(madeAt)).toISOString();
  return { createdAt, durationSec: Number(seconds), fileName, kind };
}
