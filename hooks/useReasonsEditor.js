import { MAX_QUIT_REASONS, TEXT_LIMITS } from "@leeward/rules/limits";
import { useState } from "react";
import { shallow } from "zustand/shallow";
import { t } from "../locales";
import { readSynced } from "../state/synced";
import { ExplainedError } from "../utils/faults";
import { usePlanEditor } from "./usePlanEditor";
import { useTextField } from "./useTextField";

export function useReasonsEditor() {
  const [savedReasons] = useState(() => readSynced("plan").reasons);
  const [options, setOptions] = useState(() => createOptions(savedReasons));
  const field = useTextField("", TEXT_LIMITS.quitReason);

  // Text left in the field is saved too, without a tap on Add.
  function getChanges() {
    if (field.isDirty && !field.validate()) return null;
    const reasons = listSelectedTexts(
      field.isDirty ? prependOption(options, field.value) : options,
    );
    if (reasons.length > MAX_QUIT_REASONS) {
      throw new ExplainedError(t("plan.reasons.tooMany", { limit: MAX_QUIT_REASONS }));
    }
    return { reasons };
  }

  const editor = usePlanEditor({
    getChanges,
    isDirty: field.isDirty || !shallow(listSelectedTexts(options), savedReasons),
  });

  function addReason() {
    if (!field.validate()) return;
    setOptions(prependOption(options, field.value));
    field.reset();
  }

  function toggleReason(text) {
    editor.saveAction.clearError();
    setOptions(
      options.map((option) =>
        option.text === text ? { isSelected: !option.isSelected, text } : option,
      ),
    );
  }

  return {
    editor,
    fieldProps: field.fieldProps,
    onAdd: addReason,
    onToggle: toggleReason,
    options,
  };
}

function createOptions(savedReasons) {
  const texts = new Set([...savedReasons, ...t("plan.reasons.suggestions")]);
  return [...texts].map((text) => ({ isSelected: savedReasons.includes(text), text }));
}

function prependOption(options, text) {
  const otherOptions = options.filter((option) => option.text.toLowerCase() !== text.toLowerCase());
  return [{ isSelected: true, text }, ...otherOptions];
}

function listSelectedTexts(options) {
  return options.filter(({ isSelected }) => isSelected).map(({ text }) => text);
}
