import { t } from "../../locales";
import { Block, Chip, DayPicker, ErrorText, OptionGroup, Text, TimePicker } from "../ui";

export function SlipTimePicker({
  firstDay,
  isBeforeQuit,
  isFuture,
  onChange,
  onSelectEarlier,
  today,
  value,
}) {
  return (
    <Block title={t("slips.time.title")}>
      <OptionGroup label={t("slips.time.title")} wrap>
        <Chip label={t("slips.time.now")} onPress={() => onChange(null)} selected={!value} />
        <Chip label={t("slips.time.earlier")} onPress={onSelectEarlier} selected={Boolean(value)} />
      </OptionGroup>
      {value ? (
        <>
          <DayPicker
            firstDay={firstDay}
            lastDay={today}
            onChange={(day) => onChange({ ...value, day })}
            value={value.day}
          />
          <TimePicker onChange={(time) => onChange({ ...value, time })} value={value.time} />
        </>
      ) : null}
      <ErrorText>{isFuture && t("slips.time.future")}</ErrorText>
      {isBeforeQuit ? (
        <Text tone="faint" variant="label">
          {t("slips.time.beforeQuit")}
        </Text>
      ) : null}
    </Block>
  );
}
