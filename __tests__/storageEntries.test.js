import AsyncStorage from "@react-native-async-storage/async-storage";
import { Buffer } from "node:buffer";
import { eraseEntries, readEntries, writeEntry } from "../storage/entries";

jest.mock("expo-crypto", () => require("node:crypto"));

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LONG_TEXT = "禁".repeat(1_200_000);
const PREFIX = "leeward:account-1:";

async function readStoredValues() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

test("a long entry is read back whole", async () => {
  await writeEntry(PREFIX, "slips", LONG_TEXT);

  expect(await readEntries(PREFIX)).toEqual([["slips", LONG_TEXT]]);
});

test("no stored value exceeds Android's row limit", async () => {
  await writeEntry(PREFIX, "slips", LONG_TEXT);

  const byteLengths = (await readStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteLengths)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test("no chunk ends inside a surrogate pair", async () => {
  await writeEntry(PREFIX, "slips", `x${"🌊".repeat(600_000)}`);

  expect((await readStoredValues()).every((value) => value.isWellFormed())).toBe(true);
});

test("a write that fails after its first chunk leaves the previous text", async () => {
  await writeEntry(PREFIX, "slips", LONG_TEXT);
  AsyncStorage.setItem
    .mockImplementationOnce(AsyncStorage.setItem.getMockImplementation())
    .mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(writeEntry(PREFIX, "slips", `new ${LONG_TEXT}`)).rejects.toThrow("ENOSPC");
  expect(await readEntries(PREFIX)).toEqual([["slips", LONG_TEXT]]);
});

test("rewriting a long entry removes its previous chunks", async () => {
  await writeEntry(PREFIX, "slips", LONG_TEXT);
  const keyCount = (await AsyncStorage.getAllKeys()).length;
  await writeEntry(PREFIX, "slips", LONG_TEXT);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(keyCount);
});

test("the chunks of an entry that became short are removed by the next read", async () => {
  await writeEntry(PREFIX, "slips", LONG_TEXT);
  await writeEntry(PREFIX, "slips", "[]");
  await readEntries(PREFIX);

  expect(await readStoredValues()).toEqual(["[]"]);
});

test("erasing removes the chunks too", async () => {
  await writeEntry(PREFIX, "slips", LONG_TEXT);
  await eraseEntries(PREFIX);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
