import { t } from "../../locales";
import { formatTimeOfDay } from "../../utils/format";
import { Row, RowGroup, SwitchRow } from "../ui";

export function ReminderSwitches({ headsUpTime, onEditTime, onSwitch, switches, times }) {
  function switchProps(name) {
    return {
      detail: t(`reminders.${name}.detail`),
      label: t(`reminders.${name}.label`),
      on: switches[name],
      onChange: (on) => onSwitch(name, on),
    };
  }

  function timeProps(name) {
    return {
      label: t(`reminders.${name}.time`),
      onPress: () => onEditTime(name),
      value: formatTimeOfDay(times[name]),
    };
  }

  return (
    <>
      <RowGroup title={t("reminders.groups.ritual")}>
        <SwitchRow {...switchProps("morning")} />
        {switches.morning ? <Row {...timeProps("morning")} /> : null}
        <SwitchRow {...switchProps("evening")} />
        {switches.evening ? <Row {...timeProps("evening")} /> : null}
      </RowGroup>
      <RowGroup title={t("reminders.groups.journey")}>
        <SwitchRow {...switchProps("milestone")} />
        <SwitchRow
          {...switchProps("headsUp")}
          {...(headsUpTime && {
            detail: t("reminders.headsUp.detailAt", { time: formatTimeOfDay(headsUpTime) }),
          })}
        />
      </RowGroup>
      <RowGroup title={t("reminders.groups.community")}>
        <SwitchRow {...switchProps("posts")} />
      </RowGroup>
    </>
  );
}
