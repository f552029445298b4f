import { useState } from "react";
import { t } from "../../locales";
import { Button, ErrorText, Sheet, TimePicker } from "../ui";

export function TimeSheet({ initial, name, onClose, save }) {
  const [time, setTime] = useState(initial);
  return (
    <Sheet onClose={onClose} title={t(`reminders.${name}.time`)}>
      <TimePicker onChange={setTime} value={time} />
      <ErrorText>{save.error}</ErrorText>
      <Button busy={save.busy} label={t("common.save")} onPress={() => save.run(time)} />
    </Sheet>
  );
}
