import AsyncStorage from "@react-native-async-storage/async-storage";

const FORMAT_VERSION = 1;

export class StorageError extends Error {
  code = "storage";
}

/**
 * All that is stored for one owner. A record that does not parse or fails `isSound` is copied
 * aside and named in `damaged`. A failed read, or a newer release's format, throws.
 */
export async function readRecords(owner, isSound) {
  const records = {};
  const damaged = [];
  for (const [key, text] of await AsyncStorage.multiGet(await keysOf(owner))) {
    const name = key.slice(prefixOf(owner).length);
    const { value, version } = unwrap(text);
    if (version > FORMAT_VERSION) throw new StorageError(`${name} has a newer format`);
    if (version === FORMAT_VERSION && (value === null || isSound(name, value))) {
      records[name] = value;
    } else {
      await writeRecords(owner, { [`damaged.${name}.${Date.now()}`]: text });
      damaged.push(name);
    }
  }
  return { damaged, records };
}

/** Writes in the order given, so a caller can put last the record that vouches for the others. */
export async function writeRecords(owner, records) {
  try {
    for (const [name, value] of Object.entries(records)) {
      const text = JSON.stringify({ value, version: FORMAT_VERSION });
      await AsyncStorage.setItem(prefixOf(owner) + name, text);
    }
  } catch (cause) {
    throw new StorageError("A record could not be written", { cause });
  }
}

export async function eraseRecords(owner) {
  await AsyncStorage.multiRemove(await keysOf(owner));
}

async function keysOf(owner) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefixOf(owner)));
}

function prefixOf(owner) {
  return `leeward:${owner}:`;
}

function unwrap(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}
