import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../locales";
import { Button, Confirm, ErrorText, Field, Notice, PageHeader, Screen, Sheet } from "../ui";
import { MessagePlayer } from "./MessagePlayer";

export function PreviewPage({
  discardDialog,
  onBack,
  onRetry,
  recording,
  saveAction,
  titleFieldProps,
}) {
  const [hasPlaybackError, setHasPlaybackError] = useState(false);

  return (
    <Screen
      footer={
        <>
          <ErrorText>{saveAction.error}</ErrorText>
          <Button
            busy={saveAction.busy}
            disabled={!recording.fileUri || hasPlaybackError}
            label={t("messages.preview.save")}
            onPress={saveAction.run}
          />
          <Button label={t("messages.preview.retry")} onPress={onRetry} variant="quiet" />
        </>
      }
    >
      <PageHeader back onBack={onBack} title={t("messages.preview.title")} />
      {recording.interrupted && !hasPlaybackError ? (
        <Notice {...t("messages.preview.interrupted")} />
      ) : null}
      <View style={styles.player}>
        <MessagePlayer
          active={!discardDialog}
          message={recording}
          onError={() => setHasPlaybackError(true)}
        />
      </View>
      <Field {...titleFieldProps} />
      {discardDialog ? (
        <Sheet onClose={discardDialog.onCancel} title={t("messages.discard.title")}>
          <Confirm
            body={t("messages.discard.body")}
            danger
            label={t("messages.discard.action")}
            {...discardDialog}
          />
        </Sheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, justifyContent: "center" },
});
