import { t } from "../../locales";
import { Field } from "../ui";

export function NoteField(props) {
  return (
    <Field
      label={t("slips.note.label")}
      multiline
      placeholder={t("slips.note.placeholder")}
      // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
      scrollEnabled={false}
      {...props}
    />
  );
}
