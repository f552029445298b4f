import { MilestoneTimeline } from "../../components/health";
import { PageHeader, Screen } from "../../components/ui";
import { useMilestones } from "../../hooks/useMilestones";
import { t } from "../../locales";

export default function JourneyScreen() {
  return (
    <Screen tabbed>
      <PageHeader title={t("journey.title")} />
      <MilestoneTimeline {...useMilestones()} />
    </Screen>
  );
}
