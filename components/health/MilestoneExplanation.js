import BookOpen from "lucide-react-native/icons/book-open";
import Check from "lucide-react-native/icons/check";
import { getMilestoneExplanation } from "../../content/milestones";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Prose } from "../prose";
import { Inline, Notice, Pill, Text } from "../ui";

export function MilestoneExplanation({ id, products, reachedAt }) {
  const { body, sources } = getMilestoneExplanation(id, products);
  const day = formatDate(reachedAt, "date");
  return (
    <>
      <Inline>
        <Pill icon={Check} label={t("journey.health.reachedOn", { day })} />
      </Inline>
      <Prose>{body}</Prose>
      <Notice body={sources.join("\n")} icon={BookOpen} title={t("journey.health.sources")} />
      <Text tone="faint" variant="label">
        {t("journey.health.disclaimer")}
      </Text>
    </>
  );
}
