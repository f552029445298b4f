import { Redirect, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { MilestoneExplanation } from "../../../components/health";
import { PageHeader, Screen, StateMessage } from "../../../components/ui";
import { useMilestones } from "../../../hooks/useMilestones";
import { t } from "../../../locales";
import { formatLongDuration } from "../../../utils/format";
import { milestoneWords } from "../../../utils/milestoneWords";

export default function MilestoneScreen() {
  const { id } = useLocalSearchParams();
  const { milestones, products } = useMilestones();
  const milestone = milestones.find((candidate) => candidate.id === id);
  if (!milestone) return <Redirect href="/journey?view=health" />;

  const { time, title } = milestoneWords(id, products);
  return (
    <Screen>
      <PageHeader back eyebrow={time} title={title} />
      {milestone.unlocked ? (
        <MilestoneExplanation id={id} products={products} reachedAt={milestone.reachedAt} />
      ) : (
        <StateMessage
          body={t("journey.health.lockedBody", { left: formatLongDuration(milestone.minutesLeft) })}
          icon={Lock}
          title={t("journey.health.lockedTitle")}
        />
      )}
    </Screen>
  );
}
