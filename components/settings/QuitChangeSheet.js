import { MINUTE_MS } from "@leeward/rules/time";
import { t } from "../../locales";
import { formatDate, formatLongDuration } from "../../utils/format";
import { ConfirmSheet, Option, OptionGroup } from "../ui";

/** `endedAttempt` is the attempt that the new quit date would end, or null. */
export function QuitChangeSheet({
  day,
  endedAttempt,
  isCorrection,
  onClose,
  onCorrectionChange,
  saveChange,
  today,
}) {
  return (
    <ConfirmSheet
      action={saveChange}
      body={`${describeEffect(day, today)} ${t("settings.quitDate.historyNote")}`}
      label={t("settings.quitDate.confirm")}
      onCancel={onClose}
      title={t("settings.quitDate.confirmTitle")}
    >
      {endedAttempt ? (
        <OptionGroup label={t("settings.quitDate.reason")}>
          <Option
            detail={t("settings.quitDate.restartDetail", {
              duration: formatLongDuration(
                (endedAttempt.endedAt - endedAttempt.startedAt) / MINUTE_MS,
              ),
            })}
            label={t("settings.quitDate.restart")}
            onPress={() => onCorrectionChange(false)}
            selected={!isCorrection}
          />
          <Option
            detail={t("settings.quitDate.correctionDetail")}
            label={t("settings.quitDate.correction")}
            onPress={() => onCorrectionChange(true)}
            selected={isCorrection}
          />
        </OptionGroup>
      ) : null}
    </ConfirmSheet>
  );
}

function describeEffect(day, today) {
  if (day === today) return t("settings.quitDate.effects.today");
  const date = formatDate(day, "date");
  return t(`settings.quitDate.effects.${day < today ? "past" : "future"}`, { date });
}
