import { t } from "../../locales";
import { Confirm, Sheet } from "../ui";
import { formatSlipTime } from "./formatSlipTime";

export function DeleteSlipSheet({ action, onClose, slip }) {
  return (
    <Sheet onClose={onClose} title={t("slips.deletion.title")}>
      <Confirm
        action={action}
        body={t("slips.deletion.body", { dateTime: formatSlipTime(slip) })}
        danger
        label={t("common.delete")}
        onCancel={onClose}
      />
    </Sheet>
  );
}
