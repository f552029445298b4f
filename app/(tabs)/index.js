import {
  Counters,
  CrisisButton,
  Greeting,
  Ring,
  SetAsideNotice,
  TodayCards,
} from "../../components/home";
import { HomeNotices } from "../../components/notices";
import { Divider, Screen } from "../../components/ui";
import { useHome } from "../../hooks/useHome";
import { useHomeNotices } from "../../hooks/useHomeNotices";
import { useSecondsSince } from "../../hooks/useSecondsSince";
import { t } from "../../locales";

export default function HomeScreen() {
  const { messageCount, nextMilestone, partOfDay, profile, progress, ritualDay, setAside } =
    useHome();
  const notices = useHomeNotices(progress);
  return (
    <Screen footer={<CrisisButton />} tabbed>
      <Greeting partOfDay={partOfDay} today={ritualDay.today} />
      <Divider />
      <Ring progress={progress} stopwatch={<Stopwatch since={progress.since} />} />
      <Counters profile={profile} progress={progress} />
      <Divider />
      <SetAsideNotice {...setAside} />
      <HomeNotices {...notices} />
      <TodayCards
        countdownMinutes={progress.countdownMinutes}
        messageCount={messageCount}
        nextMilestone={nextMilestone}
        products={profile.products}
        ritualDay={ritualDay}
      />
    </Screen>
  );
}

// Apart from the screen, so that a second's tick redraws these few characters alone.
function Stopwatch({ since }) {
  const seconds = useSecondsSince(since);
  return t("home.ring.minutesSeconds", {
    minutes: Math.floor(seconds / 60),
    seconds: seconds % 60,
  });
}
