import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";
import { MilestoneTimeline } from "../../components/health";
import { PlanView } from "../../components/plan";
import { ProgressView } from "../../components/progress";
import { PageHeader, Screen, Segmented } from "../../components/ui";
import { useMilestones } from "../../hooks/useMilestones";
import { usePlanView } from "../../hooks/usePlanView";
import { useProgressView } from "../../hooks/useProgressView";
import { t } from "../../locales";

const VIEWS = ["health", "progress", "plan"];

export default function JourneyScreen() {
  const params = useLocalSearchParams();
  const view = VIEWS.includes(params.view) ? params.view : "health";
  const scrollRef = useRef(null);

  // A link can change `view` while this screen is mounted and scrolled down.
  useEffect(() => {
    scrollRef.current.scrollTo({ animated: false, y: 0 });
  }, [view]);

  return (
    <Screen scrollRef={scrollRef} tabbed>
      <PageHeader title={t("journey.title")} />
      <Segmented
        onChange={(value) => router.setParams({ view: value })}
        options={VIEWS.map((value) => ({ label: t(`journey.views.${value}`), value }))}
        value={view}
      />
      {view === "health" ? <HealthContainer /> : null}
      {view === "progress" ? <ProgressContainer /> : null}
      {view === "plan" ? <PlanContainer /> : null}
    </Screen>
  );
}

// One container per view, so that only the selected view loads its modules and runs its hook.
function HealthContainer() {
  return <MilestoneTimeline {...useMilestones()} />;
}

function ProgressContainer() {
  return <ProgressView {...useProgressView()} />;
}

function PlanContainer() {
  return <PlanView {...usePlanView()} />;
}
