import {
  DeleteSlipSheet,
  NoteField,
  NoteScreen,
  SlipConfirmation,
  SlipList,
  SlipTimePicker,
} from "../../components/slips";
import { Button, ConfirmSheet, PageHeader } from "../../components/ui";
import { useSlipForm } from "../../hooks/useSlipForm";
import { useSlipList } from "../../hooks/useSlipList";
import { t } from "../../locales";
import { goBack } from "../../utils/navigation";

export default function SlipsScreen() {
  const { confirmation, discardDialog, field, helplines, save, time } = useSlipForm();
  const { deletionDialog, list } = useSlipList();
  return (
    <>
      <NoteScreen
        buttons={
          confirmation ? (
            <Button label={t("common.done")} onPress={goBack} />
          ) : (
            <Button busy={save.busy} label={t("slips.log")} onPress={save.run} />
          )
        }
        error={save.error}
        header={
          <PageHeader
            back
            subtitle={confirmation || helplines.need ? null : t("slips.subtitle")}
            title={t(confirmation ? "slips.logged.title" : "slips.title")}
          />
        }
        helplines={helplines}
        // A new key resets the scroll offset, which reveals the confirmation.
        key={confirmation ? "confirmation" : "form"}
      >
        {confirmation ? (
          <SlipConfirmation {...confirmation} />
        ) : (
          <>
            <SlipTimePicker {...time} />
            <NoteField {...field} />
          </>
        )}
        <SlipList {...list} />
      </NoteScreen>
      {deletionDialog ? <DeleteSlipSheet {...deletionDialog} /> : null}
      {discardDialog ? <ConfirmSheet danger {...t("slips.discard")} {...discardDialog} /> : null}
    </>
  );
}
