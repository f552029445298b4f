import { checkDuration, RecordingFault } from "../../services/recordingFaults.js";
import { recordStream, withStream } from "./mediaCapture.js";
import { filmInViewfinder } from "./viewfinder.js";

const CONSTRAINTS = { camera: { video: { facingMode: "user" } }, microphone: { audio: true } };
const PERMISSIONS = { denied: "blocked", granted: "granted", prompt: "undetermined" };

async function accountFolder(accountId) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(accountId, { create: true });
}

async function removeWhere(accountId, isUnwanted) {
  const folder = await accountFolder(accountId);
  const names = await Array.fromAsync(folder.keys());
  await Promise.all(names.filter(isUnwanted).map((name) => folder.removeEntry(name)));
}

function remove(accountId, fileName) {
  return removeWhere(accountId, (name) => name === fileName);
}

async function record(accountId, constraints, capture) {
  const fileName = `${crypto.randomUUID()}.webm`;
  try {
    const captured = await withStream(constraints, capture);
    if (!captured) return null;
    const durationSec = checkDuration(captured.durationMs);
    const folder = await accountFolder(accountId);
    const file = await folder.getFileHandle(fileName, { create: true });
    await captured.blob.stream().pipeTo(await file.createWritable());
    return { durationSec, fileName, interrupted: captured.interrupted };
  } catch (cause) {
    await remove(accountId, fileName);
    if (cause instanceof RecordingFault) throw cause;
    throw new RecordingFault(cause.name === "QuotaExceededError" ? "noSpace" : "broken", { cause });
  }
}

/** The Recordings service of device/recordings.js, on the browser's private file system. */
export const browserRecordings = {
  async getPermission(sensor) {
    const { state } = await navigator.permissions.query({ name: sensor });
    return PERMISSIONS[state];
  },
  keepOnly(accountId, fileNames) {
    return removeWhere(accountId, (name) => !fileNames.includes(name));
  },
  async locate(accountId, fileName) {
    const folder = await accountFolder(accountId);
    const file = await folder.getFileHandle(fileName);
    return URL.createObjectURL(await file.getFile());
  },
  recordAudio(accountId, controls) {
    return record(accountId, CONSTRAINTS.microphone, (stream) => recordStream(stream, controls));
  },
  recordVideo(accountId) {
    const both = { ...CONSTRAINTS.camera, ...CONSTRAINTS.microphone };
    return record(accountId, both, filmInViewfinder);
  },
  remove,
  requestPermission(sensor) {
    return withStream(CONSTRAINTS[sensor], () => "granted").catch(() => "blocked");
  },
};
