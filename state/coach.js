import { findCrisisWording } from "@leeward/rules/crisisWording";
import { cleanText } from "@leeward/rules/text";
import { randomUUID } from "expo-crypto";
import { sendNext, whileDisconnected } from "./coachLink";
import { changeChat, chatStore, draftStore, emptyChat, setDraft } from "./coachStore";
import { callServer } from "./server";

/** Queues a message. The helpline card is decided here, with no network. */
export function sendMessage(rawText) {
  const text = cleanText(rawText);
  queueLast({ crisis: findCrisisWording(text), id: randomUUID(), reply: "", text });
}

/** An interrupted reply is answered again in its place. A refused message goes to the end. */
export function resendMessage(id) {
  const exchange = findExchange(id);
  if (!exchange.interrupted) return queueLast(exchange);
  changeChat(({ exchanges }) => ({
    exchanges: exchanges.map((other) => (other.id === id ? { ...other, status: "queued" } : other)),
  }));
  sendNext();
}

/** Moves an unsent message back to the composer, after whatever is already typed there. */
export function takeBackMessage(id) {
  const exchange = findExchange(id);
  if (!exchange) return;
  setDraft([draftStore.getState(), exchange.text].filter(Boolean).join("\n"));
  changeChat(({ exchanges }) => ({ exchanges: exchanges.filter((other) => other.id !== id) }));
}

/** The server goes first, so if this rejects, nothing was cleared. It needs no subscription. */
export function clearChat() {
  return whileDisconnected(async () => {
    await callServer("DELETE", "/coach/messages");
    await emptyChat();
  });
}

function findExchange(id) {
  return chatStore.getState().exchanges.find((exchange) => exchange.id === id);
}

function queueLast(exchange) {
  const createdAt = new Date().toISOString();
  changeChat(({ exchanges }) => ({
    exchanges: [
      ...exchanges.filter(({ id }) => id !== exchange.id),
      { ...exchange, createdAt, interrupted: false, status: "queued" },
    ],
  }));
  sendNext();
}
