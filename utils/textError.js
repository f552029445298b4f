import { findTextFault } from "@leeward/rules/text";
import { t } from "../locales";

/** The field's error message if `text` is empty or longer than `limit`, otherwise null. */
export function getTextError(text, limit) {
  const errorCode = findTextFault(text, limit);
  return errorCode && t(`common.field.${errorCode}`, { limit });
}
