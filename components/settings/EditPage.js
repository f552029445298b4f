import { t } from "../../locales";
import { Button, ErrorText, PageHeader, Screen } from "../ui";
import { ConfirmSheet } from "./ConfirmSheet";

/** A page that changes part of the profile. `edit` comes from useProfileEdit. */
export function EditPage({
  children,
  edit: { cancelDiscard, confirmingDiscard, discard, save },
  subtitle,
  title,
}) {
  return (
    <Screen
      footer={
        <>
          <ErrorText>{save.error}</ErrorText>
          <Button busy={save.busy} label={t("common.save")} onPress={save.run} />
        </>
      }
    >
      <PageHeader back subtitle={subtitle} title={title} />
      {children}
      {confirmingDiscard ? (
        <ConfirmSheet
          action={discard}
          body={t("settings.unsaved.body")}
          cancelLabel={t("settings.unsaved.cancel")}
          danger
          label={t("settings.unsaved.discard")}
          onCancel={cancelDiscard}
          title={t("settings.unsaved.title")}
        />
      ) : null}
    </Screen>
  );
}
