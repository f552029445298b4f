import { cleanText } from "@leeward/rules/text";
import { useState } from "react";
import { getTextError } from "../utils/textError";

/**
 * A text of at most `limit` characters. Unless `isOptional` is true, empty text is an error, which
 * is displayed only after `validate()`.
 */
export function useTextField(initialText, limit, { isOptional = false } = {}) {
  const [originalText, setOriginalText] = useState(initialText);
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const value = cleanText(text);
  const isEmpty = value === "";
  const error = isEmpty && isOptional ? null : getTextError(text, limit);

  return {
    fieldProps: {
      error: isEmpty && !isValidated ? null : error,
      limit,
      onChangeText: setText,
      value: text,
    },
    isDirty: value !== originalText,
    reset(nextText = "") {
      setOriginalText(nextText);
      setText(nextText);
      setIsValidated(false);
    },
    validate() {
      setIsValidated(true);
      return error === null;
    },
    value,
  };
}
