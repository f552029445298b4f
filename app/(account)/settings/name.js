import { EditPage } from "../../../components/settings";
import { Field } from "../../../components/ui";
import { useNameForm } from "../../../hooks/useProfileForms";
import { t } from "../../../locales";

export default function DisplayNameScreen() {
  const { editor, fieldProps } = useNameForm();
  return (
    <EditPage
      editor={editor}
      subtitle={t("settings.name.subtitle")}
      title={t("settings.name.title")}
    >
      <Field
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
        hint={t("settings.name.hint")}
        label={t("settings.name.title")}
        onSubmitEditing={() => editor.saveAction.run()}
        {...fieldProps}
      />
    </EditPage>
  );
}
