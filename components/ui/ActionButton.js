import { Button } from "./Button";
import { ErrorText } from "./ErrorText";

/** A Button that runs `action`, from useAction, with the action's error above it. */
export function ActionButton({ action, ...buttonProps }) {
  return (
    <>
      <ErrorText>{action.error}</ErrorText>
      <Button busy={action.busy} onPress={action.run} {...buttonProps} />
    </>
  );
}
