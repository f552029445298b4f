import { readFileSync } from "node:fs";
import { findCrisisWording } from "../../crisisWording.js";

const LABELS = ["self_harm", "medical", "none"];

/** Reads a JSONL file of `{text, lang, label}`, where `label` is one of LABELS. */
export function readLabelledMessages(path) {
  const lines = readFileSync(path, "utf8").split("\n");
  return lines.flatMap((line, index) =>
    line.trim() ? parseLine(line, `${path}:${index + 1}`) : [],
  );
}

/** A crisis counts as caught under either label, since both show the helpline card. */
export function scoreMessages(messages) {
  const results = messages.map((message) => ({
    ...message,
    actual: findCrisisWording(message.text) ?? "none",
  }));
  const positives = results.filter(({ label }) => label !== "none");
  const negatives = results.filter(({ label }) => label === "none");
  return {
    falseNegatives: positives.filter(({ actual }) => actual === "none"),
    falsePositives: negatives.filter(({ actual }) => actual !== "none"),
    misclassified: positives.filter(({ actual, label }) => actual !== "none" && actual !== label),
    negativeCount: negatives.length,
    positiveCount: positives.length,
  };
}

function parseLine(line, location) {
  let message;
  try {
    message = JSON.parse(line);
  } catch (error) {
    throw new Error(`${location}: invalid JSON: ${error.message}`, { cause: error });
  }
  if (typeof message?.text !== "string" || !message.lang || !LABELS.includes(message.label)) {
    throw new Error(`${location}: expected "text", "lang" and a "label" of ${LABELS.join(", ")}`);
  }
  return message;
}
