import Mic from "lucide-react-native/icons/mic";

import { t } from "../../locales";
import { Button, ErrorText, Sheet, Text } from "../ui";

/** Explains that the permission for `deniedSensor`, "camera" or "microphone", was denied. */
export function PermissionSheet({ deniedSensor, onAudioOnly, onClose, openSettingsAction }) {
  const { body, title } = t(`messages.permissionDenied.${deniedSensor}`);
  const canRecordAudio = deniedSensor === "camera";
  return (
    <Sheet onClose={onClose} title={title}>
      <Text tone="secondary">{body}</Text>
      <ErrorText>{openSettingsAction.error}</ErrorText>
      {canRecordAudio ? (
        <Button icon={Mic} label={t("messages.permissionDenied.audioOnly")} onPress={onAudioOnly} />
      ) : null}
      <Button
        label={t("messages.permissionDenied.openSettings")}
        onPress={openSettingsAction.run}
        variant={canRecordAudio ? "outline" : "primary"}
      />
    </Sheet>
  );
}
