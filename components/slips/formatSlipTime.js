import { t } from "../../locales";
import { formatDate } from "../../utils/format";

export function formatSlipTime({ at }) {
  return t("slips.list.dateTime", { date: formatDate(at, "date"), time: formatDate(at, "time") });
}
