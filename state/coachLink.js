import { createCoachSocket } from "../api/coachSocket";
import { accountStore, currentAccountId } from "./accountStore";
import { endExchange } from "./coachExchanges";
import { refreshHistory } from "./coachHistory";
import { changeChat, chatStore, liveTextStore } from "./coachStore";
import { readToken } from "./credentials";

const LOST_ACCESS = ["no_entitlement", "unauthorized"];

let openScreens = 0;

const socket = createCoachSocket({
  getToken: () => readToken(currentAccountId()),

  onDrop(hadOpened) {
    abandonReply();
    chatStore.setState({ unreachable: !hadOpened });
    if (openScreens === 0) socket.close();
    // A refused handshake hides its status. This call shows it, and leads to Sign-in or the Paywall.
    else refreshHistory();
  },

  onFrame(frame) {
    const { historyFault, liveId } = chatStore.getState();
    if (!liveId) return;
    if (frame.type === "delta") {
      liveTextStore.setState((text) => text + frame.text);
    } else if (frame.type === "done" || frame.type === "error") {
      endReply(frame);
      if (historyFault || LOST_ACCESS.includes(frame.code)) refreshHistory();
      sendNext();
    }
  },

  onOpen() {
    chatStore.setState({ unreachable: false });
    if (chatStore.getState().historyFault) refreshHistory();
    sendNext();
  },
});

accountStore.subscribe(({ owner }, previous) => {
  if (owner !== previous.owner) socket.close();
});

/** Keeps the chat connected until the result is called, and then until its reply has ended. */
export function attendChat() {
  openScreens += 1;
  reconnectChat();
  return () => {
    openScreens -= 1;
    sendNext();
  };
}

export async function reconnectChat() {
  if (openScreens === 0) return;
  socket.wake();
  await refreshHistory();
}

/** Runs `task` while nothing is being sent or answered. */
export async function whileDisconnected(task) {
  socket.close();
  abandonReply();
  try {
    await task();
  } finally {
    if (openScreens > 0) socket.wake();
  }
}

/** The server answers one message at a time, and counts an id once however often it is sent. */
export function sendNext() {
  const { exchanges, liveId } = chatStore.getState();
  if (liveId) return;
  const next = exchanges.find(({ status }) => status === "queued");
  if (!next) {
    if (openScreens === 0) socket.close();
  } else if (socket.send({ id: next.id, text: next.text, type: "user" })) {
    chatStore.setState({ liveId: next.id });
  }
}

function endReply(frame) {
  changeChat(({ exchanges, liveId, remaining }) => ({
    exchanges: exchanges.map((exchange) =>
      exchange.id === liveId ? endExchange(exchange, liveTextStore.getState(), frame) : exchange,
    ),
    liveId: null,
    remaining: frame.remaining ?? remaining,
  }));
  liveTextStore.setState("");
}

// Words that came are kept. A message that got none stays queued, and goes again by itself.
function abandonReply() {
  if (liveTextStore.getState()) endReply({ code: "interrupted" });
  else chatStore.setState({ liveId: null });
}
