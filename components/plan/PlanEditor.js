import { EditPage } from "../settings";
import { Button, ConfirmSheet } from "../ui";

/** `editor` comes from usePlanEditor. `removalLabels`, `{body, label, title}`, adds a Remove button. */
export function PlanEditor({ children, editor, removalLabels, subtitle, title }) {
  const { dialog, openDialog } = editor.removal;
  return (
    <EditPage editor={editor} subtitle={subtitle} title={title}>
      {children}
      {removalLabels ? (
        <Button label={removalLabels.label} onPress={openDialog} variant="quiet" />
      ) : null}
      {removalLabels && dialog ? <ConfirmSheet danger {...removalLabels} {...dialog} /> : null}
    </EditPage>
  );
}
