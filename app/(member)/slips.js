import {
  DeleteSlipSheet,
  DiscardNoteSheet,
  NoteField,
  NoteHelplines,
  SlipConfirmation,
  SlipList,
  SlipTimePicker,
} from "../../components/slips";
import { Button, ErrorText, PageHeader, Screen } from "../../components/ui";
import { useSlipForm } from "../../hooks/useSlipForm";
import { useSlipList } from "../../hooks/useSlipList";
import { t } from "../../locales";
import { goBack } from "../../utils/navigation";

export default function SlipsScreen() {
  const { confirmation, discard, field, helplines, save, time } = useSlipForm();
  const { deletion, list } = useSlipList();
  return (
    <>
      <Screen
        footer={
          <>
            <ErrorText>{save.error}</ErrorText>
            {confirmation ? (
              <Button label={t("common.done")} onPress={goBack} />
            ) : (
              <Button busy={save.busy} label={t("slips.log")} onPress={save.run} />
            )}
          </>
        }
        // A new key resets the scroll offset, which reveals the confirmation or the helplines.
        key={`${Boolean(confirmation)} ${helplines.need}`}
      >
        <PageHeader back subtitle={t("slips.subtitle")} title={t("slips.title")} />
        <NoteHelplines {...helplines} />
        {confirmation ? (
          <SlipConfirmation {...confirmation} />
        ) : (
          <>
            <SlipTimePicker {...time} />
            <NoteField {...field} />
          </>
        )}
        <SlipList {...list} />
      </Screen>
      {deletion ? <DeleteSlipSheet {...deletion} /> : null}
      {discard ? <DiscardNoteSheet {...discard} /> : null}
    </>
  );
}
