import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Paths } from "expo-file-system";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { checkDuration, RecordingFault } from "../services/recordingFaults";
import { nameTake, readTake } from "../services/takes";
import {
  adoptFile,
  clearScratch,
  listStoredRecordings,
  locate,
  remove,
  removeAll,
} from "./recordingFiles";
import { captureVideo, getPendingVideo } from "./videoCapture";
import { captureVoice } from "./voiceCapture";

// Room for a full minute. The picker holds two copies of a film while it hands it over.
const BYTES_NEEDED = { audio: 5_000_000, video: 250_000_000 };

function lacksRoomFor(kind) {
  return Paths.availableDiskSpace < BYTES_NEEDED[kind];
}

function toPermission({ canAskAgain, granted }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "blocked";
}

/** Moves a captured file from the cache to the account's directory and returns its recording. */
async function storeCapture(accountId, kind, { durationMs, interrupted = false, uri }) {
  // Some Android camera apps ignore videoMaxDuration.
  const fileName = nameTake(kind, checkDuration(durationMs), Paths.extname(uri));
  await adoptFile(accountId, uri, fileName);
  return { ...readTake(fileName), interrupted };
}

function getErrorCode(kind, error) {
  // Before Android 10, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
  if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return "storageDenied";
  return lacksRoomFor(kind) ? "noSpace" : "broken";
}

async function recordMedia(accountId, kind, captureMedia) {
  if (lacksRoomFor(kind)) throw new RecordingFault("noSpace");
  try {
    const capture = await captureMedia();
    return capture && (await storeCapture(accountId, kind, capture));
  } catch (error) {
    if (error instanceof RecordingFault) throw error;
    throw new RecordingFault(getErrorCode(kind, error), { cause: error });
  } finally {
    clearScratch();
  }
}

async function recoverPendingVideo(accountId) {
  const capture = await getPendingVideo(accountId);
  if (capture) await storeCapture(accountId, "video", capture);
}

async function listRecordings(accountId) {
  // An unreadable or over-length pending video must not hide the stored recordings.
  await recoverPendingVideo(accountId).catch(() => {});
  clearScratch();
  return listStoredRecordings(accountId);
}

/**
 * The Recordings service. Every method is async. `sensor` is "camera" or "microphone". A recording
 * is `{kind, fileName, durationSec, createdAt, interrupted?}`. It is stored in the account's private
 * directory and identified by `fileName`, because iOS changes that directory's path on app updates.
 *
 *   getPermission(sensor), requestPermission(sensor)  "granted", "undetermined" or "blocked"
 *   recordAudio(accountId, {onProgress, signal})      a recording, once `signal` aborts, the limit
 *                                                     is reached or the recorder is interrupted;
 *                                                     calls `onProgress({durationMs, level: 0..1})`
 *   recordVideo(accountId)                            a recording, or null if the user cancels
 *   listRecordings(accountId)                         every stored recording; deletes temporary files
 *   locate(accountId, fileName)                       the file's URI; rejects if it is missing
 *   remove(accountId, fileName)                       deletes the file if it exists
 *   removeAll(accountId)                              deletes every file, including temporary files
 *
 * On failure, recordAudio and recordVideo reject with a RecordingFault and leave no file.
 */
export const recordings = {
  async getPermission(sensor) {
    const read = sensor === "camera" ? getCameraPermissionsAsync : getRecordingPermissionsAsync;
    return toPermission(await read());
  },
  listRecordings,
  locate,
  recordAudio(accountId, controls) {
    return recordMedia(accountId, "audio", () => captureVoice(controls));
  },
  recordVideo(accountId) {
    return recordMedia(accountId, "video", () => captureVideo(accountId));
  },
  remove,
  removeAll,
  async requestPermission(sensor) {
    const ask =
      sensor === "camera" ? requestCameraPermissionsAsync : requestRecordingPermissionsAsync;
    return toPermission(await ask());
  },
};
