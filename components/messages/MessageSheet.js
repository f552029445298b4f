import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { ActionButton, Confirm, Row, RowGroup, Sheet, Text } from "../ui";
import { MessagePlayer } from "./MessagePlayer";
import { TitleField } from "./TitleField";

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
          <TitleField
            autoFocus
            onSubmitEditing={renameAction.run}
            selectTextOnFocus
            {...titleFieldProps}
          />
          <ActionButton action={renameAction} label={t("common.save")} />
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
