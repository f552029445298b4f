export const REMINDER_KINDS = ["morning", "evening", "milestone", "headsUp"];

const IOS_PENDING_LIMIT = 64;

/** iOS silently drops what is past its limit, so each kind keeps to an equal share of it. */
export const REMINDERS_PER_KIND = Math.floor(IOS_PENDING_LIMIT / REMINDER_KINDS.length);
