import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { t } from "../../locales";
import { milestoneWords } from "../../utils/milestoneWords";
import { Button, Notice } from "../ui";

export function MilestoneNotice({ id, onDismiss, products }) {
  const { time, title } = milestoneWords(id, products);

  function openMilestone() {
    router.navigate(`/milestone/${id}`);
    onDismiss();
  }

  return (
    <Notice
      body={t("journey.notices.milestone.body", { title: title.toLowerCase() })}
      icon={Sparkles}
      title={t("journey.notices.milestone.title", { time })}
    >
      <Button
        compact
        label={t("journey.notices.milestone.open")}
        onPress={openMilestone}
        variant="outline"
      />
      <Button compact label={t("common.gotIt")} onPress={onDismiss} variant="quiet" />
    </Notice>
  );
}
