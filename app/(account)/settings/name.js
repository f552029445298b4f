import { EditPage } from "../../../components/settings";
import { Field } from "../../../components/ui";
import { useNameForm } from "../../../hooks/useProfileForms";
import { t } from "../../../locales";

export default function DisplayNameScreen() {
  const { edit, input } = useNameForm();
  return (
    <EditPage edit={edit} subtitle={t("settings.name.subtitle")} title={t("settings.name.title")}>
      <Field
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
        hint={t("settings.name.hint")}
        label={t("settings.name.title")}
        onSubmitEditing={() => edit.save.run()}
        {...input}
      />
    </EditPage>
  );
}
