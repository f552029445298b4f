import { createStore } from "zustand";
import { shallow } from "zustand/shallow";
import { accountStore } from "./accountStore";
import { isUnsent } from "./coachExchanges";
import { defineLocal, readLocal, saveLocal } from "./local";

// Only what the server does not have is kept on the phone.
const keptDraft = defineLocal("coachDraft", "");
const keptUnsent = defineLocal("coachUnsent", []);

export const chatStore = createStore(() => chatOf(readLocal(keptUnsent)));

// Stores of their own, so that a keystroke redraws only the composer and a word only its bubble.
export const draftStore = createStore(() => readLocal(keptDraft));
export const liveTextStore = createStore(() => "");

function chatOf(exchanges) {
  return {
    // Replaced with the chat, so that a page asked for before a clearing can be told apart.
    edition: Symbol("chat"),
    exchanges,
    historyFault: null,
    liveId: null,
    loaded: false,
    older: null,
    remaining: null,
    storageFault: null,
    unreachable: false,
  };
}

accountStore.subscribe((state, previousState) => {
  if (state.owner !== previousState.owner) loadAccountChat();
});

/** Replaces the in-memory chat with the current account's persisted draft and unsent messages. */
function loadAccountChat() {
  chatStore.setState(chatOf(readLocal(keptUnsent)));
  draftStore.setState(readLocal(keptDraft));
  liveTextStore.setState("");
}

export function emptyChat() {
  chatStore.setState(({ remaining }) => ({ ...chatOf([]), loaded: true, remaining }));
  return keep(keptUnsent, []);
}

export function setDraft(text) {
  draftStore.setState(text);
  keep(keptDraft, text);
}

/** Applies `change(chat)`, and stores the unsent messages if it touched them. */
export function changeChat(change) {
  const before = chatStore.getState().exchanges.filter(isUnsent);
  chatStore.setState(change);
  const unsent = chatStore.getState().exchanges.filter(isUnsent);
  if (!shallow(before, unsent)) keep(keptUnsent, unsent);
}

// A full disk is shown, but never stands between someone and their coach.
async function keep(local, value) {
  const { edition } = chatStore.getState();
  const fault = await saveLocal(local, value).then(
    () => null,
    (error) => error,
  );
  const chat = chatStore.getState();
  if (chat.edition === edition && chat.storageFault?.code !== fault?.code) {
    chatStore.setState({ storageFault: fault });
  }
}
