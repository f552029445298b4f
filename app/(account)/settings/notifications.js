import { PermissionNotice, ReminderSwitches, TimeSheet } from "../../../components/reminders";
import { ErrorText, Notice, PageHeader, Screen } from "../../../components/ui";
import { useReminderChoices } from "../../../hooks/useReminderChoices";
import { t } from "../../../locales";

export default function RemindersScreen() {
  const { choices, error, paused, permission, timeSheet, unblock } = useReminderChoices();
  return (
    <Screen footer={error ? <ErrorText>{error}</ErrorText> : null}>
      <PageHeader back subtitle={t("reminders.subtitle")} title={t("reminders.title")} />
      {paused ? <Notice body={t("reminders.paused")} /> : null}
      <PermissionNotice permission={permission} unblock={unblock} />
      <ReminderSwitches {...choices} />
      {timeSheet ? <TimeSheet {...timeSheet} /> : null}
    </Screen>
  );
}
