import { t } from "../locales";

/** A fault whose message is already a sentence for the user. */
export class ExplainedError extends Error {}

/** The sentence shown for an error. Screens never show codes or technical messages. */
export function describeFault(error) {
  if (error instanceof ExplainedError) return error.message;
  return t(`common.faults.${error?.code}`, { defaultValue: t("common.faults.unknown") });
}

/** For `.catch`: turns any fault into the sentence under `key`. */
export function explainWith(key) {
  return (cause) => {
    throw new ExplainedError(t(key), { cause });
  };
}
