import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sharing } from "../../device/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName, text = "{}") {
  await sharing.shareJson(fileName, text);
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

// Like the native modules, this accepts only a file:// URI of a readable file.
beforeEach(() => {
  shareAsync.mockImplementation(async (uri) => {
    if (!uri.startsWith("file://") || !new File(uri).exists)
      throw new Error(`Cannot read uri "${uri}"`);
  });
});

test("the shared file is still readable after the share sheet closes", async () => {
  const text = JSON.stringify({ note: "Kaffee ☕ mit Jürgen" });
  const file = await shareFile("export.json", text);
  expect(await file.text()).toBe(text);
});

test("the file is shared as JSON from the cache directory, which is not backed up", async () => {
  await shareFile("export.json");
  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}shared/export.json`, {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test("a second export deletes the first file", async () => {
  const firstFile = await shareFile("first.json");
  await shareFile("second.json");
  expect(firstFile.exists).toBe(false);
});

test("discardCopies deletes the exported file", async () => {
  const file = await shareFile("export.json");
  await sharing.discardCopies();
  expect(file.exists).toBe(false);
});

test("discardCopies succeeds when no file exists", async () => {
  await sharing.discardCopies();
  await expect(sharing.discardCopies()).resolves.toBeUndefined();
});

test("shareJson rejects when the share sheet cannot open", async () => {
  const error = new Error("Another share request is being processed now.");
  shareAsync.mockRejectedValue(error);
  await expect(sharing.shareJson("export.json", "{}")).rejects.toBe(error);
});
