import { Confirm } from "./Confirm";
import { Sheet } from "./Sheet";

export function ConfirmSheet({ title, ...props }) {
  return (
    <Sheet onClose={props.onCancel} title={title}>
      <Confirm {...props} />
    </Sheet>
  );
}
