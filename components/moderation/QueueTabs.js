import { t } from "../../locales";
import { Segmented } from "../ui";

const TABS = ["pending", "reported", "barred"];

export function QueueTabs({ activeTab, counts, onSelect }) {
  const options = TABS.map((value) => {
    const label = t(`moderation.tabs.${value}`);
    const count = counts[value];
    return {
      label: count === undefined ? label : t("moderation.labelWithCount", { count, label }),
      value,
    };
  });
  return <Segmented onChange={onSelect} options={options} value={activeTab} />;
}
