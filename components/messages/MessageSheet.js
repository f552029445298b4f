import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Button, Confirm, ErrorText, Field, Row, RowGroup, Sheet, Text } from "../ui";
import { MessagePlayer } from "./MessagePlayer";

/** `view` is "play", "options", "rename", "discardName" or "delete". */
export function MessageSheet({
  deleteAction,
  message,
  onChangeView,
  onClose,
  renameAction,
  titleFieldProps,
  view,
}) {
  const showsDetails = view === "play" || view === "options";
  return (
    <Sheet onClose={onClose} title={showsDetails ? message.title : t(`messages.${view}.title`)}>
      {showsDetails ? (
        <Text tone="secondary">
          {t("messages.item.recorded", { when: formatDate(message.createdAt, "dateTime") })}
        </Text>
      ) : null}
      {view === "play" ? <MessagePlayer message={message} startAfterSec={0} /> : null}
      {view === "options" ? (
        <RowGroup>
          <Row label={t("messages.rename.action")} onPress={() => onChangeView("rename")} />
          <Row
            label={t("common.delete")}
            onPress={() => onChangeView("delete")}
            tone="danger"
            trailing={null}
          />
        </RowGroup>
      ) : null}
      {view === "rename" ? (
        <>
          <Field
            autoFocus
            onSubmitEditing={renameAction.run}
            selectTextOnFocus
            {...titleFieldProps}
          />
          <ErrorText>{renameAction.error}</ErrorText>
          <Button busy={renameAction.busy} label={t("common.save")} onPress={renameAction.run} />
        </>
      ) : null}
      {view === "discardName" ? (
        <Confirm
          action={{ run: onClose }}
          body={t("messages.discardName.body")}
          cancelLabel={t("messages.discardName.cancel")}
          label={t("messages.discardName.action")}
          onCancel={() => onChangeView("rename")}
        />
      ) : null}
      {view === "delete" ? (
        <Confirm
          action={deleteAction}
          body={t("messages.delete.body", { title: message.title })}
          danger
          label={t("common.delete")}
          onCancel={onClose}
        />
      ) : null}
    </Sheet>
  );
}
