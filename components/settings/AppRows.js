import { t } from "../../locales";
import { ErrorText, Row, RowGroup, SwitchRow } from "../ui";
import { LinkRow } from "./LinkRow";

export function AppRows({ appearance, country, haptics, lock, openDialog, reminderSummary }) {
  return (
    <>
      <RowGroup title={t("settings.groups.app")}>
        <LinkRow
          label={t("settings.notifications")}
          href="/settings/notifications"
          value={reminderSummary}
        />
        <Row
          label={t("settings.appearance.title")}
          onPress={() => openDialog("appearance")}
          value={t(`settings.appearance.names.${appearance.value}`)}
        />
        <LinkRow
          label={t("common.helplines")}
          href="/helplines"
          value={t(`helplines.countries.${country}`)}
        />
        <SwitchRow label={t("settings.haptics")} on={haptics.value} onChange={haptics.save.run} />
        <SwitchRow
          detail={t(lock.paused ? "lock.paused" : "lock.switchDetail")}
          label={t("lock.switch")}
          on={lock.enabled}
          onChange={lock.save.run}
        />
      </RowGroup>
      <ErrorText>{lock.save.error ?? haptics.save.error}</ErrorText>
    </>
  );
}
