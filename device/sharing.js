import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const sharing = { discardCopies, shareJson };

// The file outlasts the share sheet, because on Android the chosen app may read it later.
async function shareJson(fileName, text) {
  await discardCopies();
  sharedFolder().create();
  const file = new File(sharedFolder(), fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

async function discardCopies() {
  if (sharedFolder().exists) sharedFolder().delete();
}

function sharedFolder() {
  return new Directory(Paths.cache, "shared");
}
