import { Directory, File, Paths } from "expo-file-system";

import layout from "../constants/recordings.json";
import { readTake } from "../services/takes";

// Where expo-audio (on iOS, on Android) and expo-image-picker write, inside the cache.
const SCRATCH_FOLDERS = ["ExpoAudio", "Audio", "ImagePicker"];

// Only this is ever deleted, never its parent, which carries the mark that backups skip.
function accountFolder(accountId) {
  return new Directory(Paths.document, layout.folderName, accountId);
}

function entriesOf(folder) {
  return folder.exists ? folder.list() : [];
}

function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

export function clearScratch() {
  // The iOS picker copies the camera's film and leaves the original in the app's tmp folder.
  const originals = entriesOf(new Directory(Paths.document.parentDirectory, "tmp")).filter(
    (entry) => /\.mov$|^capture/i.test(entry.name),
  );
  const copies = SCRATCH_FOLDERS.flatMap((name) => entriesOf(new Directory(Paths.cache, name)));
  [...originals, ...copies].forEach(deleteIfThere);
}

export async function adoptFile(accountId, uri, fileName) {
  const file = new File(uri);
  if (!file.size) throw new Error("The recorder wrote nothing");
  const folder = accountFolder(accountId);
  folder.create({ idempotent: true, intermediates: true });
  await file.move(new File(folder, fileName));
}

export async function locate(accountId, fileName) {
  const file = new File(accountFolder(accountId), fileName);
  if (!file.exists) throw new Error("The recording is gone");
  return file.uri;
}

export async function remove(accountId, fileName) {
  deleteIfThere(new File(accountFolder(accountId), fileName));
}

export async function removeAll(accountId) {
  deleteIfThere(accountFolder(accountId));
  clearScratch();
}

export function listStoredRecordings(accountId) {
  return entriesOf(accountFolder(accountId)).flatMap(({ name }) => readTake(name) ?? []);
}
