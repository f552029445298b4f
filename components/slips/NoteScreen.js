import { t } from "../../locales";
import { CrisisWordingHelplines } from "../helplines";
import { ErrorText, Screen } from "../ui";

/**
 * A Screen with a slip note. When `helplines.need` is set, the helplines appear under `header` and
 * `buttons` move from the footer to the end of the content, so a double tap cannot close the page.
 */
export function NoteScreen({ buttons, children, error, header, helplines }) {
  return (
    <Screen
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          {helplines.need ? null : buttons}
        </>
      }
      // A new key resets the scroll offset, which reveals the helplines.
      key={helplines.need}
    >
      {header}
      {helplines.need ? (
        <CrisisWordingHelplines {...t(`slips.helplines.${helplines.need}`)} {...helplines} />
      ) : null}
      {children}
      {helplines.need ? buttons : null}
    </Screen>
  );
}
