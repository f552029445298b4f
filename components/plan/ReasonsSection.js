import { router } from "expo-router";
import Heart from "lucide-react-native/icons/heart";
import Pencil from "lucide-react-native/icons/pencil";
import { t } from "../../locales";
import { Block, IconButton, IconCard } from "../ui";
import { ReasonList } from "./ReasonList";

export function ReasonsSection({ reasons }) {
  if (reasons.length === 0) {
    return (
      <Block title={t("plan.reasons.title")}>
        <IconCard icon={Heart} onPress={openEditor} {...t("plan.reasons.empty")} />
      </Block>
    );
  }
  return (
    <Block
      action={<IconButton icon={Pencil} label={t("plan.reasons.edit")} onPress={openEditor} />}
      title={t("plan.reasons.title")}
    >
      <ReasonList reasons={reasons} />
    </Block>
  );
}

function openEditor() {
  router.navigate("/plan/reasons");
}
