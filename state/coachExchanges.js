/*
 * An exchange is one message with its reply:
 * `{id, text, createdAt, reply, interrupted, crisis, status}`. Its status is "stored" when the
 * server has it, "queued" until its reply ends, or why it got no reply: "cap", "busy" or
 * "unavailable".
 */

const NAMED_REFUSALS = ["busy", "cap"];

export function isUnsent({ status }) {
  return status !== "stored";
}

/**
 * A page of history as exchanges, oldest first. A page can end between a reply and its message,
 * so `older` carries that reply to the next page.
 */
export function readPage({ items, next, remaining }, carriedReply = null) {
  const exchanges = [];
  let reply = carriedReply;
  for (const message of items) {
    if (message.role === "user") exchanges.unshift(storedExchange(message, reply));
    reply = message.role === "user" ? null : message;
  }
  return { exchanges, older: next && { cursor: next, reply }, remaining };
}

function storedExchange({ createdAt, id, text }, reply) {
  return {
    createdAt,
    crisis: reply?.crisis ?? null,
    id,
    interrupted: reply?.interrupted ?? true,
    reply: reply?.text ?? "",
    status: "stored",
    text,
  };
}

/**
 * The chat with the newest page laid over it. `whenAsked` is the exchanges as they stood when that
 * page was requested, so that one which has moved on since is not put back.
 */
export function mergeNewestPage(chat, page, whenAsked) {
  const unanswered = page.exchanges.filter(({ reply }) => !reply).map(({ id }) => id);
  const joinsAt = chat.exchanges.findIndex(
    (exchange) => exchange.id === page.exchanges[0]?.id && !isUnsent(exchange),
  );
  const keepsEarlier = chat.loaded && Boolean(page.older) && joinsAt > 0;

  const kept = chat.exchanges.filter(
    (exchange, index) =>
      (keepsEarlier && index < joinsAt) ||
      isUnsent(exchange) ||
      !whenAsked.includes(exchange) ||
      // The server stores a partial reply only once it notices that the socket has gone.
      unanswered.includes(exchange.id),
  );
  return { exchanges: combine(kept, page), older: keepsEarlier ? chat.older : page.older };
}

export function mergeOlderPage(chat, page) {
  return { exchanges: combine(chat.exchanges, page), older: page.older };
}

// A new message stays last, however far behind the phone's clock is.
function combine(kept, page) {
  const keptIds = new Set(kept.map(({ id }) => id));
  const all = [...page.exchanges.filter(({ id }) => !keptIds.has(id)), ...kept];
  return [...all.filter((exchange) => !isNew(exchange)).sort(byAge), ...all.filter(isNew)];
}

function isNew({ interrupted, status }) {
  return status === "queued" && !interrupted;
}

function byAge(first, second) {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** The exchange once `frame` has ended its reply, of which `text` had come. */
export function endExchange(exchange, text, { code, kind, type }) {
  const crisis = kind ?? exchange.crisis;
  const reply = text.trim();
  if (!reply) {
    return { ...exchange, crisis, status: NAMED_REFUSALS.includes(code) ? code : "unavailable" };
  }
  const isWhole = type === "done" || code === "crisis";
  return { ...exchange, crisis, interrupted: !isWhole, reply, status: "stored" };
}
