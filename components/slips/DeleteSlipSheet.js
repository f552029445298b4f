import { t } from "../../locales";
import { ConfirmSheet } from "../ui";
import { formatSlipTime } from "./formatSlipTime";

export function DeleteSlipSheet({ target: slip, ...dialog }) {
  return (
    <ConfirmSheet
      body={t("slips.deletion.body", { dateTime: formatSlipTime(slip) })}
      danger
      label={t("common.delete")}
      title={t("slips.deletion.title")}
      {...dialog}
    />
  );
}
