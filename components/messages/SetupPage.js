import Lock from "lucide-react-native/icons/lock";
import Mic from "lucide-react-native/icons/mic";
import Video from "lucide-react-native/icons/video";
import { t } from "../../locales";
import { ActionButton, Notice, PageHeader, Screen, Segmented } from "../ui";
import { PermissionSheet } from "./PermissionSheet";
import { Prompts } from "./Prompts";

const KINDS = ["video", "audio"];

export function SetupPage({ isFirstMessage, onBack, recorder }) {
  const { kind, permissions, selectKind, startAction } = recorder;
  return (
    <Screen
      footer={
        <ActionButton
          action={startAction}
          icon={kind === "video" ? Video : Mic}
          label={t(`messages.record.start.${kind}`)}
        />
      }
    >
      <PageHeader
        back
        onBack={onBack}
        subtitle={t("messages.record.subtitle")}
        title={t("messages.record.title")}
      />
      <Segmented
        onChange={selectKind}
        options={KINDS.map((value) => ({ label: t(`messages.kinds.${value}`), value }))}
        value={kind}
      />
      {isFirstMessage ? <Notice icon={Lock} {...t("messages.record.firstTime")} /> : null}
      <Prompts />
      {permissions.deniedSensor ? (
        <PermissionSheet
          deniedSensor={permissions.deniedSensor}
          onAudioOnly={() => selectKind("audio")}
          onClose={permissions.clearDenial}
          openSettingsAction={permissions.openSettingsAction}
        />
      ) : null}
    </Screen>
  );
}
