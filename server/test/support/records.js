import { randomUUID } from "node:crypto";
import { QUESTIONS } from "@leeward/rules/questions";
import { DAY_MS } from "@leeward/rules/time";

export const ANSWERS = Object.fromEntries(QUESTIONS.map(({ id, options }) => [id, options[1].id]));

export function isoDaysAgo(days) {
  return new Date(Date.now() - days * DAY_MS).toISOString();
}

export function aSlip(fields) {
  return { at: isoDaysAgo(1), id: randomUUID(), note: "After dinner", ...fields };
}

export function aRitual(fields) {
  return { date: "2027-01-10", id: randomUUID(), ...fields };
}

export function anAttempt(fields) {
  return {
    endedAt: "2026-01-10T08:04:00.000Z",
    id: randomUUID(),
    startedAt: "2026-01-10T08:00:00.000Z",
    ...fields,
  };
}

export function aCrisis(fields) {
  return anAttempt({ outcome: "resisted", stepsReached: 3, trigger: "coffee", ...fields });
}

export function aTestResult(fields) {
  return { answers: ANSWERS, id: randomUUID(), ...fields };
}

export function aPost(fields) {
  return { anonymous: true, id: randomUUID(), text: "One more day done.", ...fields };
}

/** Writes a post and has it approved, which leaves it at version 2. */
export async function publish(author, moderator, fields) {
  const post = await author.post("/posts", aPost(fields));
  await moderator.post("/mod/queue", { decision: "approve", postId: post.id, version: 1 });
  return post;
}

export function report(member, post, reason = "spam") {
  return member.post(`/posts/${post.id}/report`, { reason });
}

export function idsOf(records) {
  return records.map(({ id }) => id);
}
