import { t } from "../../locales";
import { ActionButton } from "./ActionButton";
import { Button } from "./Button";
import { Text } from "./Text";

/** The inside of a Sheet that asks before acting. `action` comes from useAction. */
export function Confirm({ action, body, cancelLabel, children, danger, label, onCancel }) {
  return (
    <>
      <Text tone="secondary">{body}</Text>
      {children}
      <ActionButton
        action={action}
        label={label}

        variant={danger ? "danger" : "primary"}
      />
      <Button label={cancelLabel ?? t("common.cancel")} onPress={onCancel} variant="quiet" />
    </>
  );
}
