import { toPlainLetters } from "./letters.js";

// Loosest first. docs/crisis-wording.md explains the notation.
const OPERATORS = [
  { kind: "any", separator: /[,\n]\s*/ },
  { kind: "together", separator: " & " },
  { kind: "eitherOrder", separator: " ~ " },
  { kind: "sequence", separator: " " },
  { kind: "any", separator: "|" },
  { kind: "sequence", separator: "_" },
];

const INFIX = /^\*.+\*$/;

const parsed = new Map();

/** Parses one level only, so a phrase costs nothing more until a text holds its first word. */
export function parsePhrase(source) {
  if (!parsed.has(source)) parsed.set(source, parse(source.trim()));
  return parsed.get(source);
}

export function splitList(source) {
  return source.trim().split(OPERATORS[0].separator);
}

function parse(source) {
  for (const { kind, separator } of OPERATORS) {
    const parts = source.split(separator);
    if (parts.length === 1) continue;
    if (kind === "any") return anyOf(parts);
    if (kind === "sequence") return { kind, steps: parts.map(parseStep) };
    if (kind === "together") return { kind, parts };
    return anyOf([`${parts[0]} .. ${parts[1]}`, `${parts[1]} .. ${parts[0]}`]);
  }
  if (INFIX.test(source)) return { kind: "infix", letters: toPlainLetters(source.slice(1, -1)) };
  return source.startsWith("@") ? { kind: "class", name: source.slice(1) } : anyOf([source]);
}

function anyOf(choices) {
  const keys = [];
  const parts = [];
  for (const choice of choices) {
    if (/[ |_@]/.test(choice) || INFIX.test(choice)) parts.push(choice);
    else keys.push(choice.startsWith("=") ? choice : toPlainLetters(choice));
  }
  return { keys, kind: "any", parts };
}

function parseStep(step) {
  if (step === "..") return { role: "shortGap" };
  if (step === "...") return { role: "longGap" };
  if (step.startsWith("!")) return { role: "absent", source: step.slice(1) };
  if (step.endsWith("?")) return { role: "optional", source: step.slice(0, -1) };
  return { role: "required", source: step };
}
