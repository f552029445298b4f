import { ConfirmSheet, EditPage } from "../settings";
import { Button } from "../ui";

/** `editor` comes from usePlanEditor. `removalLabels`, `{body, label, title}`, adds a Remove button. */
export function PlanEditor({ children, editor, removalLabels, subtitle, title }) {
  const { dialog, discardAction, onCloseDialog, onRequestRemoval, removeAction, saveAction } =
    editor;
  const edit = {
    cancelDiscard: onCloseDialog,
    confirmingDiscard: dialog === "discard",
    discard: discardAction,
    save: saveAction,
  };
  return (
    <EditPage edit={edit} subtitle={subtitle} title={title}>
      {children}
      {removalLabels ? (
        <Button label={removalLabels.label} onPress={onRequestRemoval} variant="quiet" />
      ) : null}
      {removalLabels && dialog === "remove" ? (
        <ConfirmSheet action={removeAction} danger onCancel={onCloseDialog} {...removalLabels} />
      ) : null}
    </EditPage>
  );
}
