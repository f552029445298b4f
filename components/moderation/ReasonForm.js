import { TEXT_LIMITS } from "@leeward/rules/limits";
import { useState } from "react";
import { t } from "../../locales";
import { getTextError } from "../../utils/textError";
import { Button, Chip, Field, OptionGroup } from "../ui";

/** Submits a preset reason or `customReason`. Selecting a preset does not overwrite `customReason`. */
export function ReasonForm({ customReason, onCustomReasonChange, submit, submitLabel }) {
  const [presetReason, setPresetReason] = useState(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reason = presetReason ?? customReason;
  const textError = getTextError(reason, TEXT_LIMITS.decisionReason);
  const options = [
    ...t("moderation.presets"),
    { label: t("moderation.customReason"), reason: null },
  ];

  function changeText(text) {
    setPresetReason(null);
    onCustomReasonChange(text);
  }

  function submitReason() {
    setHasSubmitted(true);
    if (!textError) submit.run(reason);
  }

  return (
    <>
      <OptionGroup label={t("moderation.presetsLabel")} wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            onPress={() => setPresetReason(option.reason)}
            selected={option.reason === presetReason}
          />
        ))}
      </OptionGroup>
      <Field
        error={hasSubmitted ? (textError ?? submit.error) : null}
        label={t("moderation.reasonLabel")}
        limit={TEXT_LIMITS.decisionReason}
        multiline
        onChangeText={changeText}
        value={reason}
      />
      <Button busy={submit.busy} label={submitLabel} onPress={submitReason} />
    </>
  );
}
