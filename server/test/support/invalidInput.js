import fc from "fast-check";
import { encodeCursor } from "../../http/paging.js";
import { PRIVATE_TEXT } from "./privateData.js";

const MAX_URL_PART_LENGTH = 4000;
const NIL_ID = "00000000-0000-0000-0000-000000000000";

const EDGE_STRINGS = ["", " ", "\0", "\ud800", "%", "..", "__proto__", "'; select 1; --", NIL_ID];
const EDGE_TEXTS = [
  `${PRIVATE_TEXT}\0`,
  `${PRIVATE_TEXT}\r\n    at ${PRIVATE_TEXT}`,
  `${PRIVATE_TEXT}@example.com`,
  PRIVATE_TEXT.repeat(300),
  "🌊".repeat(20_000),
];
const EDGE_DAYS = ["0000-01-01", "2027-02-30", "9999-12-31"];
const EDGE_INSTANTS = ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "infinity"];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 1e308, 5e-324];
const EDGE_OBJECTS = [
  [],
  [null],
  {},
  { length: 1e9 },
  { toString: 1 },
  JSON.parse('{"__proto__": {"staff": true}}'),
];
const EDGE_VALUES = [
  ...EDGE_STRINGS,
  ...EDGE_TEXTS,
  ...EDGE_DAYS,
  ...EDGE_INSTANTS,
  ...EDGE_NUMBERS,
  ...EDGE_OBJECTS,
  null,
  true,
];

const INVALID_HEADERS = [
  { authorization: `Bearer ${PRIVATE_TEXT}` },
  { authorization: "Bearer" },
  { authorization: "Basic \xff" },
  { connection: "upgrade", upgrade: "h2c" },
  { "content-encoding": "gzip" },
  { "content-type": "text/plain" },
  { "content-type": "application/json; charset=utf-7" },
  { "content-type": "application/json; charset=x" },
  { "content-type": ";" },
  { "x-forwarded-for": PRIVATE_TEXT },
  { "x-forwarded-for": ":::::::::::1" },
  { "x-forwarded-for": "1:2:3:4:5:6:7:8:9::" },
  { "x-forwarded-for": "," },
];

// One valid sort key for each cursor format: history, posts and the queue, and coach messages.
const CURSOR_KEYS = [
  1,
  { at: "2027-01-10T08:00:00.000Z", canWait: true, id: NIL_ID },
  { exchange: 1, role: "user" },
];

const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 4 },
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
);

export const bytesArbitrary = fc
  .oneof(
    fc.uint8Array(),
    fc.constantFrom(`{"text": "${PRIVATE_TEXT}`, "[".repeat(20_000) + "]".repeat(20_000)),
  )
  .map((content) => Buffer.from(content));

const urlPartArbitrary = fc
  .oneof(
    valueArbitrary.map((value) => encodeURIComponent(JSON.stringify(value).replaceAll('"', ""))),
    fc.constantFrom("%", "%00", "%ff", "a&cursor=b&list=c"),
  )
  .map(truncateUrlPart);

const cursorArbitrary = fc
  .oneof(...CURSOR_KEYS.map(createMutatedArbitrary))
  .map((key) => truncateUrlPart(encodeCursor(key)));

/** Generates copies of `validValue` with one property, at any depth, replaced or omitted. */
export function createMutatedArbitrary(validValue) {
  return createMutationArbitrary(validValue).map((mutate) => mutate(validValue));
}

/**
 * Generates functions that take a valid `{body, path}` for `route` and return the `body`, `headers`
 * or `path` to send instead. `validBody` gives the shape of the bodies to mutate.
 */
export function createRequestMutationArbitrary(route, validBody) {
  const arbitraries = [fc.constantFrom(...INVALID_HEADERS).map((headers) => () => ({ headers }))];
  if (route.body) {
    const jsonMutation = createMutationArbitrary(validBody).map((mutate) => (request) => ({
      body: mutate(request.body),
    }));
    arbitraries.push({ arbitrary: jsonMutation, weight: 8 });
    arbitraries.push(bytesArbitrary.map((body) => () => ({ body })));
  }
  if (route.params) {
    const pathArbitrary = urlPartArbitrary.map((part) => route.path.replace(/:\w+/, part));
    arbitraries.push(pathArbitrary.map((path) => () => ({ path })));
  }
  if (route.query) {
    const queryMutation = fc
      .oneof(urlPartArbitrary, { arbitrary: cursorArbitrary, weight: 2 })
      .map((cursor) => (request) => ({ path: `${request.path}?cursor=${cursor}` }));
    arbitraries.push({ arbitrary: queryMutation, weight: 3 });
  }
  return fc.oneof(...arbitraries);
}

/** Generates functions that mutate one property of a value that has the shape of `example`. */
function createMutationArbitrary(example) {
  // A value of the expected type passes more of the validation, so it is generated more often.
  const sameTypeValues = EDGE_VALUES.filter((value) => typeof value === typeof example);
  const replacement = fc
    .oneof({ arbitrary: fc.constantFrom(...sameTypeValues), weight: 3 }, valueArbitrary)
    .map((value) => () => value);
  const hasProperties = example instanceof Object && Object.keys(example).length > 0;
  if (!hasProperties) return replacement;

  const omission = fc.constant(() => undefined);
  const propertyMutations = Object.entries(example).map(([key, property]) =>
    fc
      .oneof({ arbitrary: createMutationArbitrary(property), weight: 9 }, omission)
      .map((mutate) => (value) => replaceProperty(value, key, mutate(value[key]))),
  );
  const propertyMutation = { arbitrary: fc.oneof(...propertyMutations), weight: 9 };
  return fc.oneof(replacement, propertyMutation);
}

function replaceProperty(objectOrArray, key, value) {
  return Object.assign(structuredClone(objectOrArray), { [key]: value });
}

function truncateUrlPart(text) {
  return text.slice(0, MAX_URL_PART_LENGTH);
}
