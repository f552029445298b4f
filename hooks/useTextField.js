import { cleanText, findTextFault } from "@leeward/rules/text";
import { useState } from "react";
import { t } from "../locales";

/** A required text of at most `limit` characters. "Empty" is reported only after `validate()`. */
export function useTextField(initialText, limit) {
  const [originalText] = useState(initialText);
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const errorCode = findTextFault(text, limit);
  const showsError = errorCode === "tooLong" || (errorCode === "empty" && isValidated);
  const value = cleanText(text);

  return {
    clear() {
      setText("");
      setIsValidated(false);
    },
    fieldProps: {
      error: showsError ? t(`common.field.${errorCode}`, { limit }) : null,
      limit,
      onChangeText: setText,
      value: text,
    },
    isDirty: value !== originalText,
    validate() {
      setIsValidated(true);
      return errorCode === null;
    },
    value,
  };
}
