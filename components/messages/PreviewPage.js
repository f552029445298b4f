import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { ActionButton, Button, ConfirmSheet, Notice, PageHeader, Screen } from "../ui";
import { MessagePlayer } from "./MessagePlayer";
import { TitleField } from "./TitleField";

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
          <ActionButton
            action={saveAction}
            disabled={!recording.fileUri || hasPlaybackError}
            label={t("messages.preview.save")}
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
      <TitleField {...titleFieldProps} />
      {discardDialog ? <ConfirmSheet danger {...t("messages.discard")} {...discardDialog} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, justifyContent: "center" },
});
