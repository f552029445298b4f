import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { ClearChatDialog } from "../../../components/coach";
import { LinkRow } from "../../../components/settings";
import {
  ConfirmSheet,
  ErrorText,
  Icon,
  Notice,
  PageHeader,
  Row,
  RowGroup,
  Screen,
} from "../../../components/ui";
import { useAccountData } from "../../../hooks/useAccountData";
import { t } from "../../../locales";

export default function AccountDataScreen() {
  const { chatCleared, chatDeletion, exportData, recordingCount, recordingDeletion } =
    useAccountData();
  return (
    <Screen>
      <PageHeader back title={t("settings.data.title")} />
      <Notice
        body={t("settings.data.summary")}
        icon={ShieldCheck}
        title={t("settings.data.summaryTitle")}
      />
      <RowGroup>
        <LinkRow href="/privacy" label={t("settings.data.policyLink")} />
      </RowGroup>
      <RowGroup title={t("settings.data.exportTitle")}>
        <Row
          aria-busy={exportData.busy}
          detail={t(exportData.busy ? "settings.data.exporting" : "settings.data.exportDetail")}
          label={t("settings.data.export")}
          onPress={exportData.run}
          trailing={<Icon glyph={Share} size={18} tone="faint" />}
        />
      </RowGroup>
      <ErrorText>{exportData.error}</ErrorText>
      <RowGroup title={t("settings.data.removeTitle")}>
        <Row
          detail={t(chatCleared ? "settings.data.chatCleared" : "settings.data.clearChatDetail")}
          label={t("settings.data.clearChat")}
          onPress={chatDeletion.openDialog}
          tone="danger"
          trailing={null}
        />
        <Row
          detail={t("settings.data.recordings", { count: recordingCount })}
          label={t("settings.data.deleteRecordings")}
          onPress={recordingDeletion.openDialog}
          tone="danger"
          trailing={null}
        />
      </RowGroup>
      {chatDeletion.dialog ? <ClearChatDialog {...chatDeletion.dialog} /> : null}
      {recordingDeletion.dialog ? (
        <ConfirmSheet
          body={t("settings.data.recordingsBody")}
          danger
          label={t("settings.data.recordingsConfirm")}
          title={t("settings.data.recordingsTitle")}
          {...recordingDeletion.dialog}
        />
      ) : null}
    </Screen>
  );
}
