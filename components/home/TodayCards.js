import { isCheckIn } from "@leeward/rules/streak";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Mic from "lucide-react-native/icons/mic";
import PenLine from "lucide-react-native/icons/pen-line";
import Sunrise from "lucide-react-native/icons/sunrise";
import { t } from "../../locales";
import { formatDuration } from "../../utils/format";
import { milestoneWords } from "../../utils/milestoneWords";
import { LinkCard } from "./LinkCard";

export function TodayCards({ countdownMinutes, messageCount, nextMilestone, products, ritualDay }) {
  return (
    <>
      <LinkCard
        detail={describeRitual(ritualDay)}
        href="/ritual"
        icon={Sunrise}
        title={t("home.ritual.title")}
      />
      <LinkCard
        href="/journey?view=health"
        icon={HeartPulse}
        {...describeMilestone(nextMilestone, products, countdownMinutes)}
      />
      <LinkCard
        detail={t("home.message.detail", { count: messageCount })}
        href="/messages"
        icon={Mic}
        title={t("home.message.title")}
      />
      {countdownMinutes > 0 ? null : <LinkCard href="/slips" icon={PenLine} {...t("home.slip")} />}
    </>
  );
}

function describeRitual({ ritual, streak }) {
  const parts = [ritual.committed, isCheckIn(ritual), ritual.lessonId];
  const done = t("home.ritual.done", { done: parts.filter(Boolean).length, total: parts.length });
  return streak > 0 ? `${done} · ${t("home.ritual.streak", { count: streak })}` : done;
}

function describeMilestone(milestone, products, countdownMinutes) {
  if (!milestone) {
    return { detail: t("home.milestone.allDetail"), title: t("home.milestone.allTitle") };
  }
  const { time, title } = milestoneWords(milestone.id, products);
  const left = formatDuration(countdownMinutes + milestone.minutesLeft);
  return {
    detail: t("home.milestone.toGo", { left, time }),
    title: t("home.milestone.next", { title: title.toLowerCase() }),
  };
}
