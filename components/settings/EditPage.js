import { t } from "../../locales";
import { ActionButton, ConfirmSheet, PageHeader, Screen } from "../ui";

/** A form with a Save button. `editor` comes from useProfileEditor or usePlanEditor. */
export function EditPage({ children, editor: { discardDialog, saveAction }, subtitle, title }) {
  return (
    <Screen footer={<ActionButton action={saveAction} label={t("common.save")} />}>
      <PageHeader back subtitle={subtitle} title={title} />
      {children}
      {discardDialog ? <ConfirmSheet danger {...t("settings.unsaved")} {...discardDialog} /> : null}
    </Screen>
  );
}
