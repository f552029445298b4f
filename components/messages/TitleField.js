import { t } from "../../locales";
import { Field } from "../ui";

export function TitleField(props) {
  return <Field enterKeyHint="done" label={t("messages.name.label")} {...props} />;
}
