import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Paths } from "expo-file-system";
import {
  CameraType,
  getCameraPermissionsAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
} from "expo-image-picker";

import { checkDuration, RecordingFault } from "../services/recordingFaults";
import { nameTake, readTake } from "../services/takes";
import { adoptFile, clearScratch, locate, remove, removeAll, takeStock } from "./recordingFiles";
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

async function captureVideo() {
  const { assets, canceled } = await launchCameraAsync({
    cameraType: CameraType.front,
    mediaTypes: ["videos"],
    videoMaxDuration: MAX_RECORDING_SECONDS,
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
  });
  return canceled ? null : { durationMs: assets[0].duration, uri: assets[0].uri };
}

async function record(accountId, kind, capture) {
  if (lacksRoomFor(kind)) throw new RecordingFault("noSpace");
  try {
    const captured = await capture();
    if (!captured) return null;
    // Some Android camera apps ignore the limit that they are given.
    const durationSec = checkDuration(captured.durationMs);
    const fileName = nameTake(kind, durationSec, Paths.extname(captured.uri));
    await adoptFile(accountId, captured.uri, fileName);
    return { ...readTake(fileName), interrupted: captured.interrupted ?? false };
  } catch (cause) {
    if (cause instanceof RecordingFault) throw cause;
    throw new RecordingFault(lacksRoomFor(kind) ? "noSpace" : "broken", { cause });
  } finally {
    clearScratch();
  }
}

/**
 * The Recordings service. A sensor is "camera" or "microphone". A take is
 * `{kind, fileName, durationSec, createdAt, interrupted?}`, already in the account's private folder
 * and known by name alone, as iOS moves that folder on each update. Every call is async.
 *
 *   getPermission(sensor), requestPermission(sensor)  "granted", "undetermined" or "blocked"
 *   recordAudio(accountId, {onProgress, signal})      a take, once `signal` aborts, the limit is
 *                                                     reached or something interrupts; meanwhile
 *                                                     `onProgress({durationMs, level: 0 to 1})`
 *   recordVideo(accountId)                            a take from the camera, or null on cancel
 *   locate(accountId, fileName)                       a URI to play; rejects if the file is gone
 *   remove(accountId, fileName)                       deletes that file, if it is there
 *   removeAll(accountId)                              deletes every file, temporary copies too
 *   takeStock(accountId)                              every take on disk; clears what a crash left
 *
 * Recording rejects with a RecordingFault, and then leaves no file.
 */
export const recordings = {
  async getPermission(sensor) {
    const read = sensor === "camera" ? getCameraPermissionsAsync : getRecordingPermissionsAsync;
    return toPermission(await read());
  },
  locate,
  recordAudio(accountId, controls) {
    return record(accountId, "audio", () => captureVoice(controls));
  },
  recordVideo(accountId) {
    return record(accountId, "video", captureVideo);
  },
  remove,
  removeAll,
  async requestPermission(sensor) {
    const ask =
      sensor === "camera" ? requestCameraPermissionsAsync : requestRecordingPermissionsAsync;
    return toPermission(await ask());
  },
  takeStock,
};
