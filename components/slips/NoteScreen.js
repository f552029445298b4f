import { Screen } from "../ui";
import { NoteHelplines } from "./NoteHelplines";

/**
 * A Screen with a slip note. When `helplines.need` is set, the helplines appear at the top and
 * `footer` moves to the end of the content, so that a double tap on it cannot dismiss them.
 */
export function NoteScreen({ children, footer, helplines }) {
  if (!helplines.need) return <Screen footer={footer}>{children}</Screen>;
  return (
    // A new key resets the scroll offset.
    <Screen key={helplines.need}>
      <NoteHelplines {...helplines} />
      {children}
      {footer}
    </Screen>
  );
}
