import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { File, Paths } from "expo-file-system";
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  UIImagePickerControllerQualityType,
} from "expo-image-picker";

// Holds the id of the account that opened the camera. clearScratch deletes it with the video.
function getOwnerFile() {
  return new File(Paths.cache, "ImagePicker", "owner");
}

function parsePickerResult(result) {
  const asset = result?.assets?.[0];
  return asset ? { durationMs: asset.duration, uri: asset.uri } : null;
}

/** Opens the system camera. Resolves to `{durationMs, uri}`, or null if the user cancels. */
export async function captureVideo(accountId) {
  const ownerFile = getOwnerFile();
  ownerFile.create({ intermediates: true, overwrite: true });
  ownerFile.write(accountId);
  const result = await launchCameraAsync({
    cameraType: CameraType.front,
    mediaTypes: ["videos"],
    videoMaxDuration: MAX_RECORDING_SECONDS,
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
  });
  return parsePickerResult(result);
}

/**
 * Android can kill the app while the camera is open, and then delivers the video to the next
 * process. Resolves to that video if `accountId` recorded it, and otherwise to null.
 */
export async function getPendingVideo(accountId) {
  const ownerFile = getOwnerFile();
  if (!ownerFile.exists || (await ownerFile.text()) !== accountId) return null;
  return parsePickerResult(await getPendingResultAsync());
}
