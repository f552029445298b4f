import pino from "pino";

/** Log a failure as `{ error }`, which keeps its kind and its stack and drops its message. */
export function createLog(level) {
  return pino({ level, serializers: { error: describeError } });
}

// Messages from the database, the mail server and the model quote addresses and users' text.
function describeError(error) {
  if (!(error instanceof Error)) return undefined;
  return {
    cause: describeError(error.cause),
    code: error.code,
    constraint: error.constraint,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    type: error.constructor.name,
  };
}
