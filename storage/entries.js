import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

/*
 * Text entries of any length in AsyncStorage. Android writes a value over 2 MB but cannot read it
 * back, because it exceeds SQLite's CursorWindow. So a long text is stored in chunks, and the
 * entry's own key holds a pointer to them.
 */

// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const CHUNK_LENGTH = 500_000;
const CHUNK_NAMESPACE = "chunk:";
const POINTER_PATTERN = /^chunks:(.+):(\d{1,4})$/;

/** Every `[name, text]` stored under `prefix`. */
export async function readEntries(prefix) {
  const valuesByKey = new Map(await AsyncStorage.multiGet(await listKeys(prefix)));
  const entries = [];
  const referencedKeys = [];
  for (const [key, value] of valuesByKey) {
    const name = key.slice(prefix.length);
    if (name.startsWith(CHUNK_NAMESPACE)) continue;
    const pointer = POINTER_PATTERN.exec(value);
    const textKeys = pointer ? getChunkKeys(prefix, name, pointer[1], Number(pointer[2])) : [key];
    entries.push([name, textKeys.map((textKey) => valuesByKey.get(textKey)).join("")]);
    referencedKeys.push(key, ...textKeys);
  }
  // An interrupted write leaves chunks behind, and so does an entry that has become short.
  await removeUnreferencedKeys([...valuesByKey.keys()], referencedKeys);
  return entries;
}

/** Atomic: the pointer is written last, so an interrupted write leaves the previous `text`. */
export async function writeEntry(prefix, name, text) {
  if (text.length <= CHUNK_LENGTH) {
    await AsyncStorage.setItem(prefix + name, text);
    return;
  }
  const previousKeys = await listKeys(getChunkPrefix(prefix, name));
  const chunks = splitText(text);
  const writeId = randomUUID();
  const chunkKeys = getChunkKeys(prefix, name, writeId, chunks.length);
  for (const [index, key] of chunkKeys.entries()) await AsyncStorage.setItem(key, chunks[index]);
  await AsyncStorage.setItem(prefix + name, `chunks:${writeId}:${chunks.length}`);
  await removeUnreferencedKeys(previousKeys, chunkKeys);
}

export async function eraseEntries(prefix) {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}

async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

// A failure loses no data, and the next readEntries retries.
async function removeUnreferencedKeys(keys, referencedKeys) {
  const unreferencedKeys = keys.filter((key) => !referencedKeys.includes(key));
  await Promise.allSettled(unreferencedKeys.map((key) => AsyncStorage.removeItem(key)));
}

function getChunkPrefix(prefix, name) {
  return `${prefix}${CHUNK_NAMESPACE}${name}:`;
}

function getChunkKeys(prefix, name, writeId, chunkCount) {
  const keyPrefix = getChunkPrefix(prefix, name) + writeId;
  return Array.from({ length: chunkCount }, (_, index) => `${keyPrefix}:${index}`);
}

function splitText(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const splitsSurrogatePair = text.codePointAt(start + CHUNK_LENGTH - 1) > 0xffff;
    const end = start + CHUNK_LENGTH - (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
