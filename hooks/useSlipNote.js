import { findCrisisWording } from "@leeward/rules/crisisWording";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { useState } from "react";
import { Keyboard } from "react-native";
import { t } from "../locales";
import { ExplainedError } from "../utils/faults";
import { useCrisisWordingIndex } from "./useCrisisWordingIndex";
import { useHelplines } from "./useHelplines";
import { useTextField } from "./useTextField";

/** A slip's optional note. `helplines.need` is the crisis wording that `validateNote` last found. */
export function useSlipNote() {
  useCrisisWordingIndex();
  const field = useTextField("", TEXT_LIMITS.slipNote, { isOptional: true });
  const [crisisWording, setCrisisWording] = useState(null);
  const note = field.value || null;

  // Throws if `note` is too long. Crisis wording is set first, so the helplines show regardless.
  function validateNote() {
    const wording = note && findCrisisWording(note);
    Keyboard.dismiss();
    setCrisisWording(wording);
    if (!field.validate()) throw new ExplainedError(t("slips.note.shorten"));
    return { hasNewCrisisWording: Boolean(wording) && wording !== crisisWording };
  }

  return {
    clearNote: field.reset,
    field: field.fieldProps,
    helplines: { ...useHelplines(), need: crisisWording },
    note,
    validateNote,
  };
}
