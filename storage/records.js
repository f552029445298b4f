import { eraseEntries, readEntries, writeEntry } from "./entries";

const FORMAT_VERSION = 1;

export class StorageError extends Error {
  code = "storage";
}

/**
 * Every record of `owner`. One that does not parse or fails `isValid` is backed up and listed in
 * `damaged`. Throws if the read fails or a record's version is above FORMAT_VERSION.
 */
export async function readRecords(owner, isValid) {
  const records = {};
  const damaged = [];
  for (const [name, text] of await readEntries(getKeyPrefix(owner))) {
    const { value, version } = unwrap(text);
    if (version > FORMAT_VERSION) {
      throw new StorageError(`Record "${name}" has version ${version}, expected ${FORMAT_VERSION}`);
    }
    if (version === FORMAT_VERSION && (value === null || isValid(name, value))) {
      records[name] = value;
    } else {
      await writeRecords(owner, { [`damaged.${name}.${Date.now()}`]: text });
      damaged.push(name);
    }
  }
  return { damaged, records };
}

/** Writes in the order given, so a caller can put last a record that depends on the others. */
export async function writeRecords(owner, records) {
  try {
    for (const [name, value] of Object.entries(records)) {
      const text = JSON.stringify({ value, version: FORMAT_VERSION });
      await writeEntry(getKeyPrefix(owner), name, text);
    }
  } catch (cause) {
    throw new StorageError(`Failed to write records [${Object.keys(records)}]`, { cause });
  }
}

export function eraseRecords(owner) {
  return eraseEntries(getKeyPrefix(owner));
}

function getKeyPrefix(owner) {
  return `leeward:${owner}:`;
}

function unwrap(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}
