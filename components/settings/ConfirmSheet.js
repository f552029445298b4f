import { Confirm, Sheet } from "../ui";

export function ConfirmSheet({ title, ...props }) {
  return (
    <Sheet onClose={props.onCancel} title={title}>
      <Confirm {...props} />
    </Sheet>
  );
}
