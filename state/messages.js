import { randomUUID } from "expo-crypto";

import { currentAccountId } from "./accountStore";
import { defineLocal, readLocal, saveLocal, useLocal } from "./local";

const MESSAGES = defineLocal("messages", []);

/** The account's messages to themselves, newest first. They never join the outbox. */
export function useMessages() {
  return useLocal(MESSAGES);
}

export function keepMessage(accountId, { createdAt, durationSec, fileName, kind }, title) {
  const message = { createdAt, durationSec, fileName, id: randomUUID(), kind, title };
  return saveLocal(
    MESSAGES,
    (messages) => [message, ...without(messages, fileName)].sort(newestFirst),
    accountId,
  );
}

export function renameMessage(id, title) {
  return saveLocal(MESSAGES, (messages) =>
    messages.map((message) => (message.id === id ? { ...message, title } : message)),
  );
}

// Files go first: on a full phone, that makes the room that saving the list needs.
export async function deleteMessage(recordings, { fileName }) {
  const accountId = currentAccountId();
  await recordings.remove(accountId, fileName);
  await saveLocal(MESSAGES, (messages) => without(messages, fileName), accountId);
}

export async function deleteAllMessages(recordings) {
  const accountId = currentAccountId();
  await recordings.removeAll(accountId);
  await saveLocal(MESSAGES, [], accountId);
}

/** The newest recording that no message refers to, or null. A restart during preview leaves one. */
export async function findUnsavedRecording(recordings) {
  const storedRecordings = await recordings.listRecordings(currentAccountId());
  const savedFileNames = readLocal(MESSAGES).map(({ fileName }) => fileName);
  const unsavedRecordings = storedRecordings.filter(
    ({ fileName }) => !savedFileNames.includes(fileName),
  );
  return unsavedRecordings.sort(newestFirst)[0] ?? null;
}

function newestFirst(one, other) {
  return Date.parse(other.createdAt) - Date.parse(one.createdAt);
}

function without(messages, fileName) {
  return messages.filter((message) => message.fileName !== fileName);
}
