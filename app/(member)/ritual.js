import { ReminderOffer } from "../../components/reminders";
import { CheckIn, Commitment, HardDayNotice, LessonLinks, WeekDots } from "../../components/ritual";
import { PageHeader, Pill, Screen } from "../../components/ui";
import { useRitual } from "../../hooks/useRitual";
import { t } from "../../locales";

export default function RitualScreen() {
  const { checkIn, commitment, hardDay, lessons, reminderOffer, streak, week } = useRitual();
  return (
    <Screen>
      <PageHeader
        action={<Pill label={t("ritual.streak", { count: streak })} />}
        back
        title={t("ritual.title")}
      />
      <WeekDots {...week} />
      <Commitment {...commitment} />
      <CheckIn {...checkIn} />
      {hardDay ? <HardDayNotice /> : null}
      {reminderOffer ? <ReminderOffer {...reminderOffer} /> : null}
      <LessonLinks {...lessons} />
    </Screen>
  );
}
