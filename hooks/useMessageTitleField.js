import { TEXT_LIMITS } from "@leeward/rules/limits";
import { cleanText, findTextFault } from "@leeward/rules/text";
import { useState } from "react";

import { t } from "../locales";

const MAX_TITLE_LENGTH = TEXT_LIMITS.recordingTitle;

/** State and validation of a message's title field. With `defaultTitle`, empty input is valid. */
export function useMessageTitleField(defaultTitle = "") {
  const [value, setValue] = useState("");
  const title = cleanText(value) || defaultTitle;
  const errorCode = findTextFault(title, MAX_TITLE_LENGTH);
  return {
    isValid: !errorCode,
    props: {
      error: errorCode && t(`common.field.${errorCode}`, { limit: MAX_TITLE_LENGTH }),
      label: t("messages.name.label"),
      limit: MAX_TITLE_LENGTH,
      onChangeText: setValue,
      placeholder: defaultTitle,
      returnKeyType: "done",
      value,
    },
    setValue,
    title,
  };
}
