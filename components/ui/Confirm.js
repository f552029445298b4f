import { t } from "../../locales";
import { Button } from "./Button";
import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

/** The inside of a Sheet that asks before acting. `action` comes from useAction. */
export function Confirm({ action, body, cancelLabel, children, danger, label, onCancel }) {
  return (
    <>
      <Text tone="secondary">{body}</Text>
      {children}
      <ErrorText>{action.error}</ErrorText>
      <Button
        busy={action.busy}
        label={label}
        onPress={action.run}
        variant={danger ? "danger" : "primary"}
      />
      <Button label={cancelLabel ?? t("common.cancel")} onPress={onCancel} variant="quiet" />
    </>
  );
}
