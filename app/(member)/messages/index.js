import Mic from "lucide-react-native/icons/mic";

import { MessageItem, MessageSheet } from "../../../components/messages";
import { Button, Notice, PageHeader, Screen, StateMessage, Text } from "../../../components/ui";
import { useMessageList } from "../../../hooks/useMessageList";
import { t } from "../../../locales";

export default function MessagesScreen() {
  const { messages, openPreview, openRecorder, openSheet, sheetProps, unsavedRecording } =
    useMessageList();

  return (
    <Screen footer={<Button icon={Mic} label={t("messages.new")} onPress={openRecorder} />}>
      <PageHeader back subtitle={t("messages.subtitle")} title={t("messages.title")} />
      {unsavedRecording ? (
        <Notice body={t("messages.unsaved.body")} title={t("messages.unsaved.title")}>
          <Button
            compact
            label={t("messages.unsaved.action")}
            onPress={() => openPreview(unsavedRecording)}
            variant="sage"
          />
        </Notice>
      ) : null}
      {messages.map((message, index) => (
        <MessageItem isNewest={index === 0} key={message.id} message={message} onOpen={openSheet} />
      ))}
      {messages.length === 0 ? (
        <StateMessage icon={Mic} {...t("messages.empty")} />
      ) : (
        <Text centered tone="faint" variant="label">
          {t("messages.private")}
        </Text>
      )}
      {sheetProps ? <MessageSheet {...sheetProps} /> : null}
    </Screen>
  );
}
