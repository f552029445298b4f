import { TEXT_LIMITS } from "@leeward/rules/limits";
import { t } from "../../locales";
import { Field } from "../ui";

export function NoteField(props) {
  return (
    <Field
      label={t("slips.note.label")}
      limit={TEXT_LIMITS.slipNote}
      multiline
      placeholder={t("slips.note.placeholder")}
      // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
      scrollEnabled={false}
      {...props}
    />
  );
}
