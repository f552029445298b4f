import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { t } from "../../locales";
import { Button, Notice } from "../ui";

export function SetAsideNotice({ items, onDismiss }) {
  if (items.length === 0) return null;
  const sentences = [...new Set(items.map(({ kind }) => kind))].map((kind) =>
    kind === "unreadable"
      ? t("home.setAside.unreadable")
      : t("home.setAside.refused", { what: t(`home.setAside.kinds.${kind}`) }),
  );
  return (
    <Notice
      body={sentences.join("\n")}
      icon={CloudAlert}
      title={t("home.setAside.title")}
      tone="warning"
    >
      <Button compact label={t("common.gotIt")} onPress={onDismiss} variant="outline" />
    </Notice>
  );
}
