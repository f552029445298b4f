import { Redirect } from "expo-router";
import { MedicinesNote } from "../../../components/quit";
import { QuitChangeSheet } from "../../../components/settings";
import { ActionButton, DayPicker, PageHeader, Screen } from "../../../components/ui";
import { useQuitChange } from "../../../hooks/useQuitChange";
import { t } from "../../../locales";
import { formatDate } from "../../../utils/format";

export default function QuitChangeScreen() {
  const { confirmation, picker, quitAt, requestChange, today } = useQuitChange();
  if (!quitAt) return <Redirect href="/start" />;

  const label =
    picker.value === today
      ? t("settings.quitDate.useToday")
      : t("settings.quitDate.use", { date: formatDate(picker.value, "date") });
  return (
    <Screen footer={<ActionButton action={requestChange} label={label} />}>
      <PageHeader
        back
        subtitle={t("settings.quitDate.current", { date: formatDate(quitAt, "date") })}
        title={t("quit.when")}
      />
      <DayPicker {...picker} />
      <MedicinesNote />
      {confirmation ? <QuitChangeSheet {...confirmation} /> : null}
    </Screen>
  );
}
