import { EARLIEST_DAY } from "@leeward/rules/limits";
import { cleanText, findTextFault } from "@leeward/rules/text";
import { z } from "zod";
import { ApiError } from "./errors.js";

const LATEST_DAY = "2199-12-31";
const TOO_EARLY = `must not be before ${EARLIEST_DAY}`;
const TOO_LATE = `must not be after ${LATEST_DAY}`;
// The earliest day begins first in the zone that is furthest east.
const EARLIEST_INSTANT = new Date(`${EARLIEST_DAY}T00:00+14:00`);

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const oneToFive = z.int().min(1).max(5);

export const day = z.iso
  .date()
  .refine((value) => value >= EARLIEST_DAY, TOO_EARLY)
  .refine((value) => value <= LATEST_DAY, TOO_LATE);

export const openEndedInstant = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value))
  .pipe(z.date().min(EARLIEST_INSTANT, TOO_EARLY));

export const instant = openEndedInstant.pipe(z.date().max(new Date(LATEST_DAY), TOO_LATE));

/** Phones' clocks drift, so a time in the future becomes now rather than lose the write. */
export const pastInstant = openEndedInstant.transform((at) => new Date(Math.min(at, Date.now())));

/** A stretch of time. If the phone's clock was set back meanwhile, it ends where it began. */
export function period(fields) {
  return z.object({ ...fields, endedAt: instant, startedAt: instant }).transform((value) => ({
    ...value,
    endedAt: new Date(Math.max(value.startedAt, value.endedAt)),
  }));
}

export function requiredText(limit) {
  return textUpTo(limit).refine(Boolean, "must not be empty");
}

/** Blank text is stored as null. */
export function nullableText(limit) {
  return textUpTo(limit)
    .transform((text) => text || null)
    .nullable();
}

/** A string as `parse` reads it; `parse` gives null or throws for one that it cannot read. */
export function parsedBy(parse, message) {
  return z.string().transform((text, context) => {
    const value = tryParsing(parse, text);
    if (value === null) context.addIssue(message);
    return value ?? z.NEVER;
  });
}

export function readInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ message, path }] = error.issues;
  throw new ApiError("invalid_input", { message: `${path.join(".") || "body"}: ${message}` });
}

function textUpTo(limit) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => findTextFault(text, limit) !== "tooLong",
      `must be at most ${limit} characters`,
    );
}

function tryParsing(parse, text) {
  try {
    return parse(text);
  } catch {
    return null;
  }
}
