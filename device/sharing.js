import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const sharing = { discardCopies, shareJson };

// The file is not deleted when shareAsync resolves: on Android the target app may read it later.
async function shareJson(fileName, text) {
  await discardCopies();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

async function discardCopies() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

function getExportDirectory() {
  return new Directory(Paths.cache, "shared");
}
