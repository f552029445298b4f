import { t } from "../../locales";
import { Button, Confirm, ErrorText, PageHeader, Screen, Sheet } from "../ui";

/** `editor` comes from usePlanEditor. `removalLabels`, `{body, label, title}`, adds a Remove button. */
export function PlanEditor({ children, editor, removalLabels, subtitle, title }) {
  const { dialog, discardAction, onChangeDialog, removeAction, saveAction } = editor;
  return (
    <Screen
      footer={
        <>
          <ErrorText>{saveAction.error}</ErrorText>
          <Button busy={saveAction.busy} label={t("common.save")} onPress={saveAction.run} />
        </>
      }
    >
      <PageHeader back subtitle={subtitle} title={title} />
      {children}
      {removalLabels ? (
        <Button
          label={removalLabels.label}
          onPress={() => onChangeDialog("remove")}
          variant="quiet"
        />
      ) : null}
      {dialog === "remove" && removalLabels ? (
        <ConfirmSheet
          action={removeAction}
          onCancel={() => onChangeDialog(null)}
          {...removalLabels}
        />
      ) : null}
      {dialog === "discard" ? (
        <ConfirmSheet
          action={discardAction}
          onCancel={() => onChangeDialog(null)}
          {...t("plan.discard")}
        />
      ) : null}
    </Screen>
  );
}

function ConfirmSheet({ title, ...confirmProps }) {
  return (
    <Sheet onClose={confirmProps.onCancel} title={title}>
      <Confirm danger {...confirmProps} />
    </Sheet>
  );
}
