import { t } from "../../locales";
import { HelplineButton } from "../helplines";
import { NoteField, NoteScreen } from "../slips";
import { ActionButton, Button, Inline, Mark, PageHeader } from "../ui";
import { RetainedProgress } from "./RetainedProgress";

export function SlippedOutcome({ field, helplines, onDiscardNote, save, summary, undo }) {
  return (
    <NoteScreen
      buttons={
        <>
          <Button busy={save.busy} label={t("common.done")} onPress={save.run} />
          {save.error ? (
            <Button
              label={t("crisis.slipped.discardNote")}
              onPress={onDiscardNote}
              variant="quiet"
            />
          ) : null}
        </>
      }
      error={save.error}
      header={
        <Inline spread>
          <Mark size={44} />
          <HelplineButton />
        </Inline>
      }
      helplines={helplines}
    >
      <PageHeader
        eyebrow={t("slips.logged.title")}
        subtitle={t(summary.isBeforeQuit ? "slips.logged.beforeQuit" : "crisis.slipped.body")}
        title={t("crisis.slipped.title")}
      />
      <RetainedProgress {...summary} />
      <NoteField {...field} />
      <ActionButton action={undo} label={t("crisis.slipped.undo")} variant="quiet" />
    </NoteScreen>
  );
}
