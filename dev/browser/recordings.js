import { checkDuration, RecordingFault } from "../../services/recordingFaults.js";
import { nameTake, readTake } from "../../services/takes.js";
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

async function write(accountId, fileName, blob) {
  try {
    const folder = await accountFolder(accountId);
    const file = await folder.getFileHandle(fileName, { create: true });
    await blob.stream().pipeTo(await file.createWritable());
  } catch (fault) {
    await remove(accountId, fileName);
    throw fault;
  }
}

async function record(accountId, kind, capture) {
  try {
    const sensors = { ...CONSTRAINTS.microphone, ...(kind === "video" && CONSTRAINTS.camera) };
    const captured = await withStream(sensors, capture);
    if (!captured) return null;
    const fileName = nameTake(kind, checkDuration(captured.durationMs), ".webm");
    await write(accountId, fileName, captured.blob);
    return { ...readTake(fileName), interrupted: captured.interrupted };
  } catch (cause) {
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
  async listRecordings(accountId) {
    const directory = await accountFolder(accountId);
    return (await Array.fromAsync(directory.keys(), readTake)).filter(Boolean);
  },
  async locate(accountId, fileName) {
    const folder = await accountFolder(accountId);
    const file = await folder.getFileHandle(fileName);
    return URL.createObjectURL(await file.getFile());
  },
  recordAudio(accountId, controls) {
    return record(accountId, "audio", (stream) => recordStream(stream, controls));
  },
  recordVideo(accountId) {
    return record(accountId, "video", filmInViewfinder);
  },
  remove,
  removeAll(accountId) {
    return removeWhere(accountId, () => true);
  },
  requestPermission(sensor) {
    return withStream(CONSTRAINTS[sensor], () => "granted").catch(() => "blocked");
  },
};
