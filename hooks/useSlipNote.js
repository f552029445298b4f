import { findCrisisWording } from "@leeward/rules/crisisWording";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { cleanText, findTextFault } from "@leeward/rules/text";
import { useState } from "react";
import { Keyboard } from "react-native";
import { t } from "../locales";
import { ExplainedError } from "../utils/faults";
import { useCrisisWordingIndex } from "./useCrisisWordingIndex";
import { useHelplines } from "./useHelplines";

/** A slip's optional note. `helplines.need` is the crisis wording that `validateNote` last found. */
export function useSlipNote() {
  useCrisisWordingIndex();
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const [crisisWording, setCrisisWording] = useState(null);
  const note = cleanText(text) || null;

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  // Throws if `text` is too long. Crisis wording is set first, so the helplines show regardless.
  function validateNote() {
    const wording = note && findCrisisWording(note);
    const isValid = findTextFault(text, TEXT_LIMITS.slipNote) !== "tooLong";
    Keyboard.dismiss();
    setCrisisWording(wording);
    setError(isValid ? null : t("slips.note.tooLong", { limit: TEXT_LIMITS.slipNote }));
    if (!isValid) throw new ExplainedError(t("slips.note.shorten"));
    return { hasNewCrisisWording: Boolean(wording) && wording !== crisisWording };
  }

  return {
    field: { error, onChangeText: changeText, value: text },
    helplines: { ...useHelplines(), need: crisisWording },
    note,
    validateNote,
  };
}
