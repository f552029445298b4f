import { mergeNewestPage, mergeOlderPage, readPage } from "./coachExchanges";
import { changeChat, chatStore } from "./coachStore";
import { callServer } from "./server";

let newestRequest = null;

/** Fetches the newest page. A fault is left in the chat's `historyFault`. */
export async function refreshHistory() {
  const { edition, exchanges } = chatStore.getState();
  const request = callServer("GET", "/coach/messages").then(readPage);
  newestRequest = request;

  const [{ reason: fault, value: page }] = await Promise.allSettled([request]);
  if (request !== newestRequest || edition !== chatStore.getState().edition) return;
  changeChat((chat) =>
    fault
      ? { historyFault: fault }
      : {
          ...mergeNewestPage(chat, page, exchanges),
          historyFault: null,
          loaded: true,
          remaining: page.remaining,
        },
  );
}

export async function fetchOlderHistory() {
  const { older } = chatStore.getState();
  if (!older) return;
  const path = `/coach/messages?cursor=${encodeURIComponent(older.cursor)}`;
  const page = readPage(await callServer("GET", path), older.reply);
  changeChat((chat) => (chat.older?.cursor === older.cursor ? mergeOlderPage(chat, page) : chat));
}
