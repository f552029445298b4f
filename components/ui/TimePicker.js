import { DAY_MINUTES } from "@leeward/rules/time";
import { t } from "../../locales";
import { formatTimeOfDay } from "../../utils/format";
import { Card } from "./Card";
import { Inline } from "./Inline";
import { Stepper } from "./Stepper";
import { Text } from "./Text";

const STEP_MINUTES = 5;

/** Picks an `{hour, minute}`, shown in the phone's own clock style. */
export function TimePicker({ onChange, value }) {
  const minuteOfDay = value.hour * 60 + value.minute;

  function moveTo(target) {
    const wrapped = (target + DAY_MINUTES) % DAY_MINUTES;
    onChange({ hour: Math.floor(wrapped / 60), minute: wrapped % 60 });
  }

  return (
    <Card>
      <Text aria-live="polite" centered variant="title">
        {formatTimeOfDay(value)}
      </Text>
      <Inline centered>
        <Stepper
          label={t("common.pickers.hour")}
          lessLabel={t("common.pickers.earlierHour")}
          moreLabel={t("common.pickers.laterHour")}
          onLess={() => moveTo(minuteOfDay - 60)}
          onMore={() => moveTo(minuteOfDay + 60)}
        />
        <Stepper
          label={t("common.pickers.minutes")}
          lessLabel={t("common.pickers.earlierMinutes")}
          moreLabel={t("common.pickers.laterMinutes")}
          onLess={() => moveTo((Math.ceil(minuteOfDay / STEP_MINUTES) - 1) * STEP_MINUTES)}
          onMore={() => moveTo((Math.floor(minuteOfDay / STEP_MINUTES) + 1) * STEP_MINUTES)}
        />
      </Inline>
    </Card>
  );
}
